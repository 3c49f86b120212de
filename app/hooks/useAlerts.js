import { useMemo } from 'react';

import { listAlerts } from '../domain/alerts/alertList.js';
import { useDays } from './useDays.js';
import { useRecords } from './useRecords.js';
import { useRelevantZones } from './useRelevantZones.js';

/** Returns tomorrow's alerts and then today's, each newest first; none while `isEnabled` is false. */
export const useAlerts = ({ isEnabled = true } = {}) => {
  const notices = useRecords('notices');
  const alertReads = useRecords('alert_reads');
  const relevantZones = useRelevantZones({ isEnabled });
  const { today } = useDays();
  return useMemo(
    () => listAlerts({ notices, alertReads, relevantZones, today }),
    [notices, alertReads, relevantZones, today],
  );
};
