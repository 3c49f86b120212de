import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Column from '../../components/Column.jsx';
import ResultFootNotes from '../../components/verdict/ResultFootNotes.jsx';
import FootNote from '../../components/FootNote.jsx';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import { useAreNoticesKnown } from '../../hooks/useAreNoticesKnown.js';
import { useDays } from '../../hooks/useDays.js';
import { useRecords } from '../../hooks/useRecords.js';

const AlertsFooter = ({ hasAlertsTomorrow = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tomorrow } = useDays();
  const isTomorrowKnown = useAreNoticesKnown(tomorrow);
  const count = useRecords('watched_zones').length;
  return (
    <Column>
      {count > 0 && (
        <RowGroup>
          <ListRow
            icon="eye-outline"
            title={t('alerts.watchlist.title')}
            subtitle={t('alerts.watchlist.count', { count })}
            onPress={() => navigation.navigate('Watchlist')}
          />
        </RowGroup>
      )}
      {hasAlertsTomorrow && !isTomorrowKnown && (
        <FootNote icon="hourglass-outline" text={t('alerts.moreMayCome')} />
      )}
      <ResultFootNotes />
    </Column>
  );
};

export default AlertsFooter;
