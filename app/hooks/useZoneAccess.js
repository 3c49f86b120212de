import { useMemo } from 'react';
import { getZoneAccess } from '../domain/fleet/zoneAccess.js';
import { useVerdictLookup } from './useVerdictLookup.js';

/** Returns `getZoneAccess` for `vehicles`, or null for a zone that is not in the cache. */
export const useZoneAccess = ({ vehicles, zoneId, date }) => {
  const verdictLookup = useVerdictLookup();
  return useMemo(
    () => (verdictLookup.getZone(zoneId) ? getZoneAccess({ vehicles, zoneId, date, verdictLookup }) : null),
    [vehicles, zoneId, date, verdictLookup],
  );
};
