import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ModalSheet from '../../components/ModalSheet.jsx';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { withStoredZoneIds } from '../../domain/trips/tripZones.js';
import { useAlertPermission } from '../../hooks/useAlertPermission.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useZoneIndex } from '../../hooks/useZoneIndex.js';
import TripNameForm from './TripNameForm.jsx';

/** Asks for the trip's name, saves `trip` for `vehicleId` as new or over `savedTrip`, and opens Trips. */
const SaveTripButton = ({ trip, savedTrip, name, vehicleId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zoneIndex = useZoneIndex();
  const { saveRecord, createId } = useEdits();
  const { requestPermissionOnce } = useAlertPermission();
  const { showToast } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // One id for all attempts, so that a second press cannot create a second trip.
  const [newTripId] = useState(createId);
  const title = t(savedTrip ? 'trips.saveChanges' : 'trips.save');

  const saveTrip = async (newName) => {
    const fields = { ...withStoredZoneIds(trip, zoneIndex), name: newName, vehicle_id: vehicleId };
    await saveRecord('trips', { id: newTripId, ...savedTrip, ...fields });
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
          <TripNameForm name={name} onSave={saveTrip} />
        </ModalSheet>
      )}
    </>
  );
};

export default SaveTripButton;
