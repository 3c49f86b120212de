import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { buildSquareGeometry } from '../support/builders.js';

export const buildRule = (fields) => ({
  id: 'diesel',
  min_euro_standard: 4,
  text_summary: 'Euro 4 or newer.',
  ...fields,
});

export const buildZone = (fields) => ({
  slug: 'de-berlin',
  name: 'Berlin',
  type: 'city',
  authority: 'Land Berlin',
  source_url: 'https://example.com/berlin',
  rules: [buildRule()],
  ...fields,
});

export const buildScheme = (fields) => ({
  id: 'de-badge',
  name: 'Green badge',
  kind: 'badge',
  purchase_url: 'https://example.com/badge',
  ...fields,
});

/**
 * Writes `de.yaml` with the lists in `fields`, and one outline per zone, to a directory that is
 * removed when the test ends. `files` adds or replaces files by name.
 */
export async function writeCatalogue(
  testContext,
  { geometry = buildSquareGeometry(), files, ...fields } = {},
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'zoneahead-catalogue-'));
  testContext.after(() => rm(directory, { recursive: true }));
  const countryFile = { country: 'DE', bounds: [5, 47, 16, 56], zones: [buildZone()], ...fields };
  const properties = { outline_source: 'Ring road', outline_accuracy_m: 1000 };
  const outlineText = JSON.stringify({ type: 'Feature', properties, geometry });
  const textsByName = {
    'de.yaml': stringify(countryFile),
    ...Object.fromEntries(countryFile.zones.map(({ slug }) => [`outlines/${slug}.geojson`, outlineText])),
    ...files,
  };
  await mkdir(path.join(directory, 'outlines'));
  for (const [name, text] of Object.entries(textsByName)) await writeFile(path.join(directory, name), text);
  return directory;
}
