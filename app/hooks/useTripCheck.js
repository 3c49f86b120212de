import { useMemo } from 'react';

import { checkTrip } from '../domain/trips/tripCheck.js';
import { useDays } from './useDays.js';
import { useRecord } from './useRecord.js';
import { useVerdictLookup } from './useVerdictLookup.js';
import { useZoneIndex } from './useZoneIndex.js';

/** Returns `checkTrip` on the current data, for the trip's vehicle or `vehicleId`, and that vehicle or null. */
export const useTripCheck = (trip, vehicleId = trip.vehicle_id) => {
  const vehicle = useRecord('vehicles', vehicleId);
  const zoneIndex = useZoneIndex();
  const verdictLookup = useVerdictLookup();
  const { today } = useDays();
  const check = useMemo(
    () => checkTrip({ trip, vehicle, today, zoneIndex, verdictLookup }),
    [trip, vehicle, today, zoneIndex, verdictLookup],
  );
  return { check, vehicle };
};
