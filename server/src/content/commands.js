import { resolveCallerPath } from '../admin/resolveCallerPath.js';
import { loadGazetteer } from '../geocode/loadGazetteer.js';
import { loadContent } from './loadContent.js';

/** Adds `load-content` to the commander `program`. */
export function registerContentCommands(program, { pool }) {
  program
    .command('load-content')
    .description('Load the zone catalogue and the gazetteer.')
    .argument('[directory]', 'catalogue directory (default: server/content)', resolveCallerPath)
    .option('--remove-zones', 'remove the zones that the catalogue lacks')
    .action(async (directory, { removeZones }) => {
      const { zoneCount, countryCount, changedCount, removedZoneSlugs } = await loadContent({
        pool,
        directory,
        canRemoveZones: removeZones,
      });
      console.log(`Zones: ${zoneCount}. Countries: ${countryCount}. Records changed: ${changedCount}.`);
      if (removedZoneSlugs.length > 0) console.log(`Zones removed: ${removedZoneSlugs.join(', ')}`);
      await loadGazetteer({ pool });
      console.log('The gazetteer is up to date.');
    });
}
