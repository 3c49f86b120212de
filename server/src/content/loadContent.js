import { withSyncTransaction } from '../database/transactions.js';
import { ContentError } from './ContentError.js';
import { readCatalogue } from './readCatalogue.js';
import { storeCatalogue } from './storeCatalogue.js';

function assertNoZoneRemoved(slugs) {
  if (slugs.length === 0) return;
  const message = `The catalogue lacks ${slugs.length} of the database's zones: ${slugs.join(', ')}. To remove them from phones, pass --remove-zones.`;
  throw new ContentError([{ message }]);
}

/**
 * Loads the catalogue in `directory` (default: the shipped one) in one transaction. An invalid
 * catalogue throws a `ContentError` and changes nothing. So does one that lacks a stored zone,
 * unless `canRemoveZones` is set: to a driver, a missing zone reads as no restriction.
 * @returns {Promise<{ zoneCount: number, countryCount: number, changedCount: number, removedZoneSlugs: string[] }>}
 */
export async function loadContent({ pool, directory, canRemoveZones = false }) {
  const catalogue = await readCatalogue(directory);
  const changes = await withSyncTransaction(pool, async (client) => {
    const result = await storeCatalogue(client, catalogue);
    if (!canRemoveZones) assertNoZoneRemoved(result.removedZoneSlugs);
    return result;
  });
  const countries = new Set(catalogue.zones.map((zone) => zone.country));
  return { zoneCount: catalogue.zones.length, countryCount: countries.size, ...changes };
}
