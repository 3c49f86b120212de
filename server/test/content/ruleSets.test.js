import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue } from '../../src/content/readCatalogue.js';
import { buildRule, buildZone, writeCatalogue } from './catalogueFixture.js';

const buildRuleSet = (fields) => ({ id: 'de-lez', rules: [buildRule()], ...fields });

/** Reads a catalogue with one zone per entry of `zones`. They have no rules of their own. */
async function readZones(testContext, ruleSet, ...zones) {
  const catalogue = { rule_sets: [ruleSet], zones: zones.map((zone) => buildZone({ rules: [], ...zone })) };
  return readCatalogue(await writeCatalogue(testContext, catalogue));
}

test('each zone gets its own copy of a shared rule', async (testContext) => {
  const zones = ['de-berlin', 'de-bonn'].map((slug) => ({ slug, rule_sets: ['de-lez'] }));
  const catalogue = await readZones(testContext, buildRuleSet(), ...zones);
  assert.deepEqual(
    catalogue.rules.map((rule) => rule.zone_id),
    catalogue.zones.map((zone) => zone.id),
  );
  assert.notEqual(catalogue.rules[0].id, catalogue.rules[1].id);
});

test("a zone's own field overrides the default of its rule set", async (testContext) => {
  const ruleSet = buildRuleSet({ zone_defaults: { authority: 'Bund', penalty_summary: 'Fine of €100.' } });
  const { zones } = await readZones(testContext, ruleSet, { rule_sets: ['de-lez'], authority: 'Berlin' });
  assert.deepEqual([zones[0].authority, zones[0].penalty_summary], ['Berlin', 'Fine of €100.']);
});

test('a zone can use one rule set twice with different classes and hours', async (testContext) => {
  const references = [
    { id: 'de-lez', vehicle_classes: ['truck'] },
    { id: 'de-lez', vehicle_classes: ['car'], time_window: '08:00–20:00' },
  ];
  const { rules } = await readZones(testContext, buildRuleSet(), { rule_sets: references });
  assert.deepEqual(
    rules.map((rule) => [rule.vehicle_classes, rule.time_window]),
    [
      [['truck'], null],
      [['car'], '08:00–20:00'],
    ],
  );
  assert.notEqual(rules[0].id, rules[1].id);
});

test("a zone's class list narrows a shared rule and never widens it", async (testContext) => {
  const ruleSet = buildRuleSet({ rules: [buildRule({ vehicle_classes: ['truck', 'van'] })] });
  const reference = { id: 'de-lez', vehicle_classes: ['van', 'car'] };
  const { rules } = await readZones(testContext, ruleSet, { rule_sets: [reference] });
  assert.deepEqual(rules[0].vehicle_classes, ['van']);
});

test('an exemption covers the rule beside it and not a shared rule with the same id', async (testContext) => {
  const exemption = { id: 'vans', description: 'Vans.', applies_to_classes: ['van'], rule_ids: ['diesel'] };
  const zone = {
    rule_sets: ['de-lez'],
    rules: [buildRule({ min_euro_standard: 6 })],
    exemptions: [exemption],
  };
  const { rules, exemptions } = await readZones(testContext, buildRuleSet(), zone);
  assert.deepEqual(exemptions[0].rule_ids, [rules.find((rule) => rule.min_euro_standard === 6).id]);
});

test('a zone can share the outline of another', async (testContext) => {
  const zones = [buildZone(), buildZone({ slug: 'de-berlin-trucks', outline: 'de-berlin' })];
  const files = { 'outlines/de-berlin-trucks.geojson': 'not read' };
  const catalogue = await readCatalogue(await writeCatalogue(testContext, { zones, files }));
  assert.deepEqual(catalogue.zones[1].geometry, catalogue.zones[0].geometry);
});
