import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useEdits } from '../../hooks/useEdits.js';

export const useTripActions = (trip) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveRecord, deleteRecord } = useEdits();
  const { askConfirmation } = useFeedback();
  const runEdit = useEditRunner();

  return {
    openResult: () => navigation.navigate('CheckResult', { tripId: trip.id }),
    editTrip: () => navigation.navigate('Check', { tripId: trip.id }),
    repeatTrip: () => navigation.navigate('Check', { tripId: trip.id, isRepeat: true }),
    assignVehicle: (vehicleId) =>
      runEdit(() => saveRecord('trips', { ...trip, vehicle_id: vehicleId }), t('trips.saved')),
    deleteTrip: async () => {
      const isConfirmed = await askConfirmation({
        icon: 'trash-outline',
        title: t('trips.deleteTitle'),
        message: t('trips.deleteMessage', { name: trip.name }),
        confirmTitle: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await runEdit(() => deleteRecord('trips', trip.id), t('trips.deleted'));
    },
  };
};
