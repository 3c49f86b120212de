import { useMemo } from 'react';
import { compareVerdicts } from '../../domain/verdictStatus.js';
import { getZoneStatus, isZoneInForce } from '../../domain/zoneStatus.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import { useZoneIndex } from '../../hooks/useZoneIndex.js';

/** Returns `{ zone, status, verdict }` for each zone in force that overlaps `zone`, worst verdict first. */
export const useOverlappingZones = ({ zone, vehicle, date }) => {
  const zoneIndex = useZoneIndex();
  const verdictLookup = useVerdictLookup();
  const overlappingZones = useMemo(() => zoneIndex.findOverlappingZones(zone), [zoneIndex, zone]);
  const overlaps = overlappingZones
    .filter((otherZone) => isZoneInForce(otherZone, date))
    .map((otherZone) => ({
      zone: otherZone,
      status: getZoneStatus(verdictLookup.getZoneRecords(otherZone.id).notices, date),
      verdict: vehicle && verdictLookup.getVerdict({ vehicle, zoneId: otherZone.id, date }),
    }));
  return vehicle
    ? overlaps.sort((first, second) => compareVerdicts(first.verdict, second.verdict))
    : overlaps;
};
