import { useMemo } from 'react';
import { groupBy } from '../../domain/groupBy.js';
import { isZoneInForce } from '../../domain/zoneStatus.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Counts the cached zones that are in force today: in all, with an approximate outline, and by country. */
export const useCoverage = () => {
  const { formatCountry, compareTexts } = useFormat();
  const { today } = useDays();
  const cachedZones = useRecords('zones');
  return useMemo(() => {
    const zones = cachedZones.filter((zone) => isZoneInForce(zone, today));
    return {
      zoneCount: zones.length,
      approximateCount: zones.filter((zone) => zone.is_outline_approximate).length,
      countries: [...groupBy(zones, (zone) => zone.country)]
        .map(([code, countryZones]) => ({ code, name: formatCountry(code), zoneCount: countryZones.length }))
        .sort((first, second) => compareTexts(first.name, second.name)),
    };
  }, [cachedZones, today, formatCountry, compareTexts]);
};
