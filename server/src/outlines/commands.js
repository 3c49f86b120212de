import { InvalidArgumentError } from 'commander';
import { CommandError } from '../admin/CommandError.js';
import { resolveCallerPath } from '../admin/resolveCallerPath.js';
import { formatReport } from './formatReport.js';
import { DEFAULT_ACCURACY_M, importOutlines } from './importOutlines.js';

/** Parses `3`, `3,7` or `1-22` into feature numbers. */
function parseFeatureNumbers(text) {
  return text.split(',').flatMap((item) => {
    const [, first, last = first] = item.trim().match(/^#?([1-9]\d{0,5})(?:-(\d{1,6}))?$/) ?? [];
    if (!first || Number(last) < Number(first)) {
      throw new InvalidArgumentError('Expected feature numbers from 1, such as 3, 3,7 or 1-22.');
    }
    return Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index);
  });
}

function parseCondition(text) {
  const [, key, value] = text.match(/^([^=]+)=(.*)$/) ?? [];
  if (!key) throw new InvalidArgumentError('Expected property=value, such as tipo=AREA_B.');
  return { key: key.trim(), value: value.trim() };
}

function parseAccuracy(text) {
  if (!/^\d{1,4}$/.test(text)) throw new InvalidArgumentError('Expected whole metres from 0 to 9999.');
  return Number(text);
}

/** Adds `import-outlines` to the commander `program`. */
export function registerOutlineCommands(program, { pool }) {
  program
    .command('import-outlines')
    .description("Replace zones' outlines with those in an authority's WGS84 GeoJSON file.")
    .argument('<file>', 'GeoJSON file', resolveCallerPath)
    .option('--dry-run', 'report the matches and change nothing')
    .option('--zone <slug>', 'give the selected features to this zone instead of matching them')
    .option(
      '--features <numbers>',
      'select features by their number in the report: 3,7 or 1-22',
      parseFeatureNumbers,
    )
    .option('--where <property=value>', 'select features by a property', parseCondition)
    .option('--source <text>', 'publisher and licence, shown in the app (default: the file name)')
    .option('--accuracy <metres>', 'largest error of the edge', parseAccuracy, DEFAULT_ACCURACY_M)
    .action(async (filePath, { dryRun, zone, features, where, source, accuracy }) => {
      const result = await importOutlines({
        pool,
        filePath,
        zoneSlug: zone,
        featureNumbers: features,
        where,
        source: source?.trim() || undefined,
        accuracyMeters: accuracy,
        isDryRun: dryRun,
      });
      console.log(formatReport(result, { isDryRun: dryRun }));
      if (result.outlines.length === 0) {
        throw new CommandError('No feature matches a zone. To choose one yourself, use --zone <slug>.');
      }
    });
}
