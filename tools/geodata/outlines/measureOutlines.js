import { readdir, readFile } from 'node:fs/promises';
import { program } from 'commander';
import { getHausdorffDistance } from './hausdorffDistance.js';

const OUTLINES_DIRECTORY = new URL('../../../server/content/outlines/', import.meta.url);

program
  .description('Prints the two-way edge distance between each approximate outline and its reference outline.')
  .argument('<reference-file>', 'a WGS84 GeoJSON FeatureCollection with a "slug" property on each feature')
  .parse();

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));

const { features: references } = await readJson(program.args[0]);
const fileNames = await readdir(OUTLINES_DIRECTORY);
const measurements = [];
for (const fileName of fileNames) {
  const slug = fileName.replace('.geojson', '');
  const reference = references.find(({ properties }) => properties.slug === slug);
  if (!reference) continue;
  const outline = await readJson(new URL(fileName, OUTLINES_DIRECTORY));
  const distanceMeters = Math.ceil(getHausdorffDistance(outline, reference));
  measurements.push({ slug, distanceMeters, accuracyMeters: outline.properties.outline_accuracy_m });
}

const isUnderstated = ({ distanceMeters, accuracyMeters }) => distanceMeters > accuracyMeters;
console.log('slug\tdistance_m\toutline_accuracy_m\tresult');
for (const measurement of measurements) {
  console.log([...Object.values(measurement), isUnderstated(measurement) ? 'UNDERSTATED' : 'ok'].join('\t'));
}
const understatedCount = measurements.filter(isUnderstated).length;
console.error(
  `Measured ${measurements.length} of ${fileNames.length} outlines; ${understatedCount} understated.`,
);
if (understatedCount > 0) process.exitCode = 1;
