import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { checkExpandedZone } from './checkExpandedZone.js';
import { checkReferences, createProblem } from './checkReferences.js';
import { throwIfProblems } from './ContentError.js';
import { expandZone } from './expandZone.js';
import { readCountryFiles } from './readCountryFiles.js';
import { readShippedOutline } from './readShippedOutline.js';
import { getZoneId } from './stableId.js';

const CATALOGUE_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));
const LIST_NAMES = ['credential_schemes', 'rule_sets', 'notice_templates', 'zones'];

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** Concatenates each top-level list over all files. Every record gets its file's name, country and bounds. */
const concatenateLists = (countryFiles) =>
  Object.fromEntries(
    LIST_NAMES.map((listName) => [
      listName,
      countryFiles.flatMap(({ file, country, bounds, [listName]: records }) =>
        records.map((record) => ({ ...record, file, country, bounds })),
      ),
    ]),
  );

const toSchemeRow = ({ id, name, kind, country, purchase_url, lead_time_days = null }) => ({
  id,
  name,
  kind,
  country,
  purchase_url,
  lead_time_days,
});

const toTemplateRow = (template) => ({
  id: template.id,
  zone_ids: template.zones.map(getZoneId),
  kind: template.kind,
  severity: template.severity,
  summary: template.summary,
  source_authority: template.source_authority ?? null,
  affected_classes: template.affected_classes ?? [],
  vehicle_filters: template.vehicle_filters ?? null,
  time_window: template.time_window ?? null,
});

/**
 * Reads and validates the catalogue in `directory`, and returns its database rows.
 * @returns {Promise<Record<'credentialSchemes' | 'zones' | 'rules' | 'exemptions' | 'noticeTemplates', object[]>>}
 * @throws {import('./ContentError.js').ContentError}
 */
export async function readCatalogue(directory = CATALOGUE_DIRECTORY) {
  const lists = concatenateLists(await readCountryFiles(directory));
  throwIfProblems(checkReferences(lists));

  const ruleSetsById = indexById(lists.rule_sets);
  const schemesById = indexById(lists.credential_schemes);
  const rows = { zones: [], rules: [], exemptions: [] };
  const problems = [];
  for (const zone of lists.zones) {
    const expanded = expandZone(zone, ruleSetsById);
    for (const [field, message] of checkExpandedZone(expanded, schemesById)) {
      problems.push(createProblem('zones', zone, field, message));
    }
    const outlineFile = `outlines/${zone.outline ?? zone.slug}.geojson`;
    const { outline, problem } = await readShippedOutline(path.join(directory, outlineFile), zone.bounds);
    if (problem) problems.push(createProblem('zones', zone, 'outline', `${outlineFile}: ${problem}`));
    rows.zones.push({ ...expanded.zone, ...outline });
    rows.rules.push(...expanded.rules);
    rows.exemptions.push(...expanded.exemptions);
  }
  throwIfProblems(problems);

  return {
    ...rows,
    credentialSchemes: lists.credential_schemes.map(toSchemeRow),
    noticeTemplates: lists.notice_templates.map(toTemplateRow),
  };
}
