import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';

import { useRecord } from '../../hooks/useRecord.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSelectedVehicle } from '../../hooks/useSelectedVehicle.js';

/**
 * Binds the form's vehicle. Until one is chosen, a new check uses the user's vehicle, or the only one.
 * `triedVehicle` is the `{ id }` last chosen on the result screen.
 */
export const useCheckVehicle = ({ control, isNewCheck, triedVehicle }) => {
  const { field } = useController({ control, name: 'vehicle_id' });
  const vehicles = useRecords('vehicles');
  const chosenVehicle = useRecord('vehicles', field.value);
  const { vehicle: selectedVehicle, selectVehicle } = useSelectedVehicle();
  const defaultVehicle = selectedVehicle ?? (vehicles.length === 1 ? vehicles[0] : null);

  const applyTriedVehicle = useEffectEvent(({ id }) => field.onChange(id));
  useEffect(() => {
    if (triedVehicle) applyTriedVehicle(triedVehicle);
  }, [triedVehicle]);

  const setVehicleId = (vehicleId) => {
    field.onChange(vehicleId);
    // The form holds the choice, so a failure to store it loses only the next check's default.
    if (isNewCheck) selectVehicle(vehicleId).catch(() => {});
  };
  return { vehicle: chosenVehicle ?? (isNewCheck ? defaultVehicle : null), setVehicleId };
};
