import { useTranslation } from 'react-i18next';

import OpenMapButton from '../../components/alerts/OpenMapButton.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import { useDataStore } from '../../hooks/useDataStore.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useAreNoticesKnown } from '../../hooks/useAreNoticesKnown.js';
import { useDays } from '../../hooks/useDays.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useRelevantZones } from '../../hooks/useRelevantZones.js';

/** Says that tomorrow has no alert, and how much the data knows. Without `isFullScreen` it is a card. */
const NoRestrictions = ({ isFullScreen = false }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { tomorrow } = useDays();
  const isTomorrowKnown = useAreNoticesKnown(tomorrow);
  const hasWatchedZones = useRecords('watched_zones').length > 0;
  const hasRelevantZones = useRelevantZones().size > 0;
  const time = formatDateTime(useDataStore((state) => state.lastSyncedAt));

  const icon = isTomorrowKnown ? 'notifications-outline' : 'time-outline';
  const title = t('alerts.empty.title');
  const message = t(isTomorrowKnown ? 'alerts.empty.known' : 'alerts.empty.notKnownYet', { time });

  if (!isFullScreen) {
    return (
      <RowGroup>
        <ListRow icon={icon} title={title} subtitle={message} />
      </RowGroup>
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={hasRelevantZones ? message : t('alerts.empty.nothingWatched')}
    >
      {!hasWatchedZones && <OpenMapButton />}
    </EmptyState>
  );
};

export default NoRestrictions;
