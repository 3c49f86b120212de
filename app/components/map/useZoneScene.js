import { useMemo } from 'react';
import { createZoneScene } from '../../domain/map/zoneScene.js';
import { useRecords } from '../../hooks/useRecords.js';

/** The cached zones that are in force on `date`, limited to `zoneIds` and `zoneTypes` where given. */
export const useZoneScene = ({ date, zoneIds, zoneTypes }) => {
  const zones = useRecords('zones');
  const notices = useRecords('notices');
  return useMemo(() => {
    const isShown = (zone) =>
      (zoneIds?.includes(zone.id) ?? true) && (zoneTypes?.includes(zone.type) ?? true);
    return createZoneScene({ zones: zones.filter(isShown), notices, date });
  }, [zones, notices, date, zoneIds, zoneTypes]);
};
