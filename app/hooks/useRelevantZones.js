import { useMemo } from 'react';

import { findRelevantZones } from '../domain/alerts/relevance.js';
import { useAccess } from './useAccess.js';
import { useContract } from './useContract.js';
import { useDays } from './useDays.js';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';
import { useZoneIndex } from './useZoneIndex.js';

/**
 * Returns the zones that the user gets alerts for, as `findRelevantZones` does; none without the feature
 * or while `isEnabled` is false.
 */
export const useRelevantZones = ({ isEnabled = true } = {}) => {
  const hasAlerts = useAccess().hasFeature('alerts') && isEnabled;
  const watchedZones = useRecords('watched_zones');
  const trips = useRecords('trips');
  const zoneIndex = useZoneIndex();
  const contract = useContract();
  const { settings } = useSettings();
  const { today } = useDays();
  return useMemo(
    () =>
      hasAlerts
        ? findRelevantZones({ watchedZones, trips, zoneIndex, contract, settings, today })
        : new Map(),
    [hasAlerts, watchedZones, trips, zoneIndex, contract, settings, today],
  );
};
