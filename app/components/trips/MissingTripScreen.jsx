import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../Button.jsx';
import EmptyState from '../EmptyState.jsx';
import Screen from '../Screen.jsx';
import ScrollBody from '../ScrollBody.jsx';

/** Replaces a trip's screen when a sync has deleted the trip. */
const MissingTripScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.screen.Trips')}>
      <ScrollBody>
        <EmptyState icon="trash-outline" tone="neutral" title={t('trips.missingTitle')}>
          <Button variant="secondary" title={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
};

export default MissingTripScreen;
