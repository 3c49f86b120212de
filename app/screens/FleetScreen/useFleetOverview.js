import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { getFleetOverview } from '../../domain/fleet/overview.js';
import { getFleetZones } from '../../domain/fleet/zoneAccess.js';
import { useDays } from '../../hooks/useDays.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSortedVehicles } from '../../hooks/useSortedVehicles.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import { useZoneIndex } from '../../hooks/useZoneIndex.js';

/** Returns `getFleetOverview` with its `vehicles`. The screen stays mounted, so it is recomputed only in view. */
export const useFleetOverview = () => {
  const vehicles = useSortedVehicles();
  const watchedZones = useRecords('watched_zones');
  const trips = useRecords('trips');
  const zoneIndex = useZoneIndex();
  const verdictLookup = useVerdictLookup();
  const { today } = useDays();
  const isFocused = useIsFocused();

  const latestInputs = useMemo(
    () => ({ vehicles, watchedZones, trips, zoneIndex, verdictLookup, today }),
    [vehicles, watchedZones, trips, zoneIndex, verdictLookup, today],
  );
  const [inputs, setInputs] = useState(latestInputs);
  if (isFocused && inputs !== latestInputs) setInputs(latestInputs);

  return useMemo(
    () => ({ vehicles: inputs.vehicles, ...getFleetOverview({ ...inputs, zones: getFleetZones(inputs) }) }),
    [inputs],
  );
};
