import { withSyncTransaction } from '../database/transactions.js';
import { readCatalogue } from './readCatalogue.js';
import { storeCatalogue } from './storeCatalogue.js';

/**
 * Loads the catalogue in `directory` (default: the shipped one) in one transaction. An invalid
 * catalogue throws a `ContentError` and changes nothing.
 * @returns {Promise<{ zoneCount: number, countryCount: number, changedCount: number, removedZoneSlugs: string[] }>}
 */
export async function loadContent({ pool, directory }) {
  const catalogue = await readCatalogue(directory);
  const changes = await withSyncTransaction(pool, (client) => storeCatalogue(client, catalogue));
  const countries = new Set(catalogue.zones.map((zone) => zone.country));
  return { zoneCount: catalogue.zones.length, countryCount: countries.size, ...changes };
}
