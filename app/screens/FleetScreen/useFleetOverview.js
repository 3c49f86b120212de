import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { getFleetOverview } from '../../domain/fleet/overview.js';
import { useDays } from '../../hooks/useDays.js';
import { useRelevantZones } from '../../hooks/useRelevantZones.js';
import { useSortedVehicles } from '../../hooks/useSortedVehicles.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

/** Returns `getFleetOverview` with its `vehicles`. The screen stays mounted, so it is recomputed only in view. */
export const useFleetOverview = () => {
  const vehicles = useSortedVehicles();
  const relevantZones = useRelevantZones();
  const verdictLookup = useVerdictLookup();
  const { today } = useDays();
  const isFocused = useIsFocused();

  const latestInputs = useMemo(
    () => ({ vehicles, zones: [...relevantZones.values()].map(({ zone }) => zone), verdictLookup, today }),
    [vehicles, relevantZones, verdictLookup, today],
  );
  const [inputs, setInputs] = useState(latestInputs);
  if (isFocused && inputs !== latestInputs) setInputs(latestInputs);

  return useMemo(() => ({ vehicles: inputs.vehicles, ...getFleetOverview(inputs) }), [inputs]);
};
