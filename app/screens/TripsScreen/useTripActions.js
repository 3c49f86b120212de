import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useRecordDeletion } from '../../hooks/useRecordDeletion.js';

export const useTripActions = (trip) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveRecord } = useEdits();
  const confirmAndDelete = useRecordDeletion('trips');
  const runEdit = useEditRunner();

  return {
    openResult: () => navigation.navigate('CheckResult', { tripId: trip.id }),
    editTrip: () => navigation.navigate('Check', { tripId: trip.id }),
    repeatTrip: () => navigation.navigate('Check', { tripId: trip.id, isRepeat: true }),
    assignVehicle: (vehicleId) =>
      runEdit(() => saveRecord('trips', { ...trip, vehicle_id: vehicleId }), t('trips.saved')),
    deleteTrip: () =>
      confirmAndDelete(trip.id, {
        title: t('trips.deleteTitle'),
        message: t('trips.deleteMessage', { name: trip.name }),
        successMessage: t('trips.deleted'),
      }),
  };
};
