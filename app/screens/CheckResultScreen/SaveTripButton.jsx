import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ModalSheet from '../../components/ModalSheet.jsx';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { withStoredZoneIds } from '../../domain/trips/tripZones.js';
import { useAlertPermission } from '../../hooks/useAlertPermission.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useZoneIndex } from '../../hooks/useZoneIndex.js';
import TripNameForm from './TripNameForm.jsx';

/** Asks for the trip's name, saves `trip` for `vehicleId` under `tripId` or a new id, and opens Trips. */
const SaveTripButton = ({ tripId, trip, isSaved, name, vehicleId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zoneIndex = useZoneIndex();
  const { saveRecord, createId } = useEdits();
  const { requestPermissionOnce } = useAlertPermission();
  const { showToast } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // One id for all attempts, so that a second press cannot create a second trip.
  const [newTripId] = useState(createId);
  // Owned here, so that the typed name survives closing the sheet.
  const nameForm = useForm({ defaultValues: { name } });
  const title = t(isSaved ? 'trips.saveChanges' : 'trips.save');

  const saveTrip = async (newName) => {
    await saveRecord('trips', {
      ...withStoredZoneIds(trip, zoneIndex),
      id: tripId ?? newTripId,
      name: newName,
      vehicle_id: vehicleId,
    });
    setIsSheetOpen(false);
    showToast(t('trips.saved'));
    navigation.popTo('Main', { screen: 'Trips' });
    await requestPermissionOnce();
  };

  return (
    <>
      <Button icon="bookmark" title={title} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ModalSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <TripNameForm form={nameForm} onSave={saveTrip} />
        </ModalSheet>
      )}
    </>
  );
};

export default SaveTripButton;
