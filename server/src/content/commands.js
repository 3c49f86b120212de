import { resolveCallerPath } from '../admin/resolveCallerPath.js';
import { loadGazetteer } from '../geocode/loadGazetteer.js';
import { loadContent } from './loadContent.js';

/** Adds `load-content` to the commander `program`. */
export function registerContentCommands(program, { pool }) {
  program
    .command('load-content')
    .description('Load the zone catalogue and the gazetteer. Zones that the catalogue lacks are removed.')
    .argument('[directory]', 'catalogue directory (default: server/content)', resolveCallerPath)
    .action(async (directory) => {
      const { zoneCount, countryCount, changedCount, removedZoneSlugs } = await loadContent({
        pool,
        directory,
      });
      console.log(`Zones: ${zoneCount}. Countries: ${countryCount}. Records changed: ${changedCount}.`);
      if (removedZoneSlugs.length > 0) console.log(`Zones removed: ${removedZoneSlugs.join(', ')}`);
      await loadGazetteer({ pool });
      console.log('The gazetteer is up to date.');
    });
}
