import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet.jsx';
import { useAccess } from '../../hooks/useAccess.js';
import { useShareTrip } from '../../hooks/useShareTrip.js';

const TripMenu = ({ trip, check, vehicle, actions, onClose }) => {
  const { t } = useTranslation();
  const { canEdit, canEditTrip } = useAccess();
  const shareTrip = useShareTrip();
  const menuActions = [
    canEditTrip(trip) && { icon: 'create-outline', title: t('trips.edit'), onPress: actions.editTrip },
    canEdit && { icon: 'repeat', title: t('trips.repeatOnAnotherDay'), onPress: actions.repeatTrip },
    { icon: 'share-outline', title: t('trips.share'), onPress: () => shareTrip({ trip, check, vehicle }) },
    canEditTrip(trip) && {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('common.delete'),
      onPress: actions.deleteTrip,
    },
  ];
  return <ActionSheet title={trip.name} actions={menuActions.filter(Boolean)} onClose={onClose} />;
};

export default TripMenu;
