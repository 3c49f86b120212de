import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue } from '../../src/content/readCatalogue.js';
import { buildSquareGeometry } from '../support/builders.js';
import { buildRule, buildScheme, buildZone, writeCatalogue } from './catalogueFixture.js';

const withZone = (fields) => ({ zones: [buildZone(fields)] });
const withRule = (fields) => withZone({ rules: [buildRule(fields)] });
const withFilter = (filter) => withRule({ vehicle_filters: [filter] });
const withExemption = (fields) => withZone({ exemptions: [{ id: 'vans', description: 'Vans.', ...fields }] });

/** Each case: description, catalogue, and the start of the message after the file and the record. */
const ZONE_CASES = [
  ['an empty class list', withRule({ vehicle_classes: [] }), 'rules[diesel].vehicle_classes: must not be'],
  ['an empty fuel list', withRule({ fuels_allowed: [] }), 'rules[diesel].fuels_allowed: must not be'],
  ['an empty filter list', withRule({ vehicle_filters: [] }), 'rules[diesel].vehicle_filters: must not be'],
  ['an empty weekday list', withRule({ active_weekdays: [] }), 'rules[diesel].active_weekdays: must not be'],
  ['an empty month list', withRule({ active_months: [] }), 'rules[diesel].active_months: must not be'],
  ['a filter without conditions', withFilter({}), 'rules[diesel].vehicle_filters[0]: must have'],
  [
    'a weight range that matches nothing',
    withFilter({ gross_weight_t_gt: 12, gross_weight_t_lte: 3.5 }),
    'rules[diesel].vehicle_filters[0].gross_weight_t_lte: must be greater',
  ],
  [
    'a weight in kilograms',
    withRule({ max_weight_t: 7500 }),
    'rules[diesel].max_weight_t: must be in tonnes',
  ],
  ['an unknown class', withRule({ vehicle_classes: ['lorry'] }), 'rules[diesel].vehicle_classes[0]: "lorry"'],
  ['bus without coach', withRule({ vehicle_classes: ['bus'] }), 'rules[diesel].vehicle_classes: lists bus'],
  [
    'a filter on bus without coach',
    withFilter({ class_in: ['bus'] }),
    'rules[diesel].vehicle_filters: lists',
  ],
  ['a misspelt field', withRule({ max_weight: 12 }), 'rules[diesel]: unknown field max_weight'],
  ['a rule without a limit', withRule({ min_euro_standard: undefined }), 'rules[diesel].is_informational'],
  [
    'reversed rule dates',
    withRule({ valid_from: '2028-01-01', valid_to: '2027-01-01' }),
    'rules[diesel].valid_to: 2027-01-01 is before valid_from 2028-01-01',
  ],
  ['reversed zone dates', withZone({ valid_from: '2028-01-01', valid_to: '2027-01-01' }), 'valid_to: 2027'],
  ['a date that does not exist', withZone({ valid_from: '2027-02-30' }), 'valid_from: must be a calendar'],
  ['a zone with neither rules nor daily notices', withZone({ rules: [] }), 'rules: a zone with neither'],
  [
    'a zone whose only rule is informational',
    withRule({ min_euro_standard: undefined, is_informational: true }),
    'rules: a zone with neither',
  ],
  ['a zone without a source', withZone({ source_url: undefined }), 'source_url: is required'],
  ['a source that is not a web address', withZone({ source_url: 'tel:123' }), 'source_url: must be an http'],
  [
    'a credential without a scheme',
    withZone({ required_credential: 'badge' }),
    'credential_scheme_ids: must',
  ],
  [
    'an unknown scheme',
    withZone({ required_credential: 'badge', credential_scheme_ids: ['de-badge'] }),
    'credential_scheme_ids: unknown scheme "de-badge"',
  ],
  [
    'a scheme of another kind',
    {
      credential_schemes: [buildScheme()],
      ...withZone({ required_credential: 'vignette', credential_scheme_ids: ['de-badge'] }),
    },
    'credential_scheme_ids: "de-badge" is a badge, not a vignette',
  ],
  ['an unknown rule set', withZone({ rule_sets: ['de-lez'] }), 'rule_sets: unknown rule set "de-lez"'],
  ['a repeated slug', { zones: [buildZone(), buildZone()] }, 'slug: is used twice'],
  ['a repeated rule id', withZone({ rules: [buildRule(), buildRule()] }), 'rules[diesel].id: is used twice'],
  [
    'an exemption from every rule',
    withExemption({ applies_to_classes: ['van'] }),
    'exemptions[vans].rule_ids',
  ],
  [
    'an exemption from an unknown rule',
    withExemption({ applies_to_classes: ['van'], rule_ids: ['petrol'] }),
    'exemptions[vans].rule_ids: unknown rule "petrol"',
  ],
  ['a missing outline', withZone({ outline: 'de-bonn' }), 'outline: outlines/de-bonn.geojson: the file does'],
  [
    'swapped coordinates',
    { geometry: buildSquareGeometry({ lng: 52, lat: 13 }) },
    'outline: outlines/de-berlin.geojson: position [52,13] has swapped coordinates',
  ],
  [
    'coordinates out of range',
    { geometry: buildSquareGeometry({ lng: 390000, lat: 5820000 }) },
    'outline: outlines/de-berlin.geojson: position [390000,5820000] is outside',
  ],
];

for (const [description, catalogue, expectedMessage] of ZONE_CASES) {
  test(`${description} is refused with the file, record and field`, async (testContext) => {
    const expectedStart = `de.yaml: zones[de-berlin]: ${expectedMessage}`;
    await assert.rejects(readCatalogue(await writeCatalogue(testContext, catalogue)), ({ message }) => {
      assert.equal(message.slice(0, expectedStart.length), expectedStart);
      return true;
    });
  });
}

test('bus without coach is accepted when the rule states it', async (testContext) => {
  const catalogue = withRule({ vehicle_classes: ['bus'], excludes_coaches: true });
  const { rules } = await readCatalogue(await writeCatalogue(testContext, catalogue));
  assert.deepEqual(rules[0].vehicle_classes, ['bus']);
});

test('a zone with daily notices needs no rules', async (testContext) => {
  const catalogue = withZone({ rules: [], has_daily_notices: true });
  const { zones } = await readCatalogue(await writeCatalogue(testContext, catalogue));
  assert.equal(zones.length, 1);
});

test('a YAML syntax error is reported with the file and the line', async (testContext) => {
  const directory = await writeCatalogue(testContext, { files: { 'fr.yaml': 'country: FR\ncountry: BE\n' } });
  await assert.rejects(readCatalogue(directory), /fr\.yaml: .* line 2/);
});

test('a directory without country files is refused instead of removing every zone', async (testContext) => {
  const directory = await writeCatalogue(testContext);
  await assert.rejects(readCatalogue(`${directory}/outlines`), /contains no \.yaml file/);
});

test('a template for an unknown zone is refused', async (testContext) => {
  const template = { id: 'smog', zones: ['de-bonn'], kind: 'daily_rule', severity: 'ban', summary: 'Smog.' };
  const directory = await writeCatalogue(testContext, { notice_templates: [template] });
  await assert.rejects(readCatalogue(directory), /notice_templates\[smog\]: zones: unknown zone "de-bonn"/);
});
