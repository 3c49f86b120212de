import { addDays } from '../dates.js';
import { getAccessLosses } from './accessLosses.js';
import { getCredentialTasks } from './credentialTasks.js';
import { getZoneAccess } from './zoneAccess.js';

/**
 * Computes everything on the Fleet screen, for those of `zones` that have not been abolished.
 * Zones where tomorrow's ban stops vehicles come first, then those that the fewest may enter.
 * @returns {{ zoneSummaries: { zone: object, today: object, tomorrow: object }[],
 *   credentialTasks: import('./credentialTasks.js').CredentialTask[],
 *   accessLosses: import('./accessLosses.js').AccessLoss[] }}
 */
export const getFleetOverview = ({ vehicles, zones: relevantZones, verdictLookup, today }) => {
  const zones = relevantZones.filter((zone) => !zone.valid_to || zone.valid_to >= today);
  const tomorrow = addDays(today, 1);
  const zoneSummaries = zones
    .map((zone) => ({
      zone,
      today: getZoneAccess({ vehicles, zoneId: zone.id, date: today, verdictLookup }),
      tomorrow: getZoneAccess({ vehicles, zoneId: zone.id, date: tomorrow, verdictLookup }),
    }))
    .sort(
      (first, second) =>
        second.tomorrow.counts.blocked - first.tomorrow.counts.blocked ||
        first.tomorrow.counts.allowed - second.tomorrow.counts.allowed ||
        first.zone.name.localeCompare(second.zone.name),
    );
  const zoneAccesses = zoneSummaries.flatMap((summary) => [summary.today, summary.tomorrow]);

  return {
    zoneSummaries,
    credentialTasks: getCredentialTasks({ vehicles, zoneAccesses, verdictLookup, today }),
    accessLosses: getAccessLosses({ vehicles, zones, verdictLookup, today }),
  };
};
