import { VEHICLE_CLASSES } from './fieldSchemas.js';
import { createStableId, getZoneId } from './stableId.js';

/** Returns the rule with the fields of `scope` applied. A scope's classes narrow those of the rule. */
function applyScope(rule, scope) {
  const vehicleClasses = VEHICLE_CLASSES.filter((vehicleClass) =>
    [rule, scope].every(({ vehicle_classes }) => vehicle_classes?.includes(vehicleClass) ?? true),
  );
  return { ...rule, ...scope, vehicle_classes: vehicleClasses };
}

const toRuleColumns = (rule) => ({
  vehicle_classes: rule.vehicle_classes,
  min_euro_standard: rule.min_euro_standard ?? 0,
  fuels_allowed: rule.fuels_allowed ?? null,
  max_weight_t: rule.max_weight_t ?? null,
  time_window: rule.time_window ?? null,
  text_summary: rule.text_summary,
  vehicle_filters: rule.vehicle_filters ?? null,
  valid_from: rule.valid_from ?? null,
  valid_to: rule.valid_to ?? null,
  active_weekdays: rule.active_weekdays ?? null,
  active_months: rule.active_months ?? null,
  requires_manual_check: rule.requires_manual_check ?? false,
  charge_summary: rule.charge_summary ?? null,
});

const toZoneColumns = (zone) => ({
  slug: zone.slug,
  name: zone.name,
  type: zone.type,
  authority: zone.authority ?? null,
  required_credential: zone.required_credential ?? null,
  credential_scheme_ids: zone.credential_scheme_ids ?? [],
  credential_vehicle_filters: zone.credential_vehicle_filters ?? null,
  is_credential_notice_only: zone.is_credential_notice_only ?? false,
  has_daily_notices: zone.has_daily_notices ?? false,
  valid_from: zone.valid_from ?? null,
  valid_to: zone.valid_to ?? null,
  penalty_summary: zone.penalty_summary ?? null,
  source_url: zone.source_url ?? null,
  verified_on: zone.verified_on ?? null,
  evidence: zone.evidence ?? 'recalled',
});

/** Expands one list of rules and exemptions. `namespace` makes its ids unique within the catalogue. */
function expandRuleList({ rules, exemptions }, namespace, scope = {}) {
  const getRuleId = (ruleId) => createStableId('rule', namespace, ruleId);
  return {
    rules: rules
      .map((rule) => ({ id: getRuleId(rule.id), ...toRuleColumns(applyScope(rule, scope)) }))
      .filter((rule) => rule.vehicle_classes.length > 0),
    exemptions: exemptions.map((exemption) => ({
      id: createStableId('exemption', namespace, exemption.id),
      description: exemption.description,
      applies_to_classes: exemption.applies_to_classes,
      vehicle_filters: exemption.vehicle_filters ?? null,
      rule_ids: exemption.rule_ids?.map(getRuleId) ?? null,
    })),
  };
}

/**
 * Resolves the rule sets of a catalogue zone into database rows, without the outline. A zone's own field
 * overrides the defaults of its rule sets, and a later rule set overrides an earlier one.
 * @returns {{ zone: object, rules: object[], exemptions: object[] }}
 */
export function expandZone(zone, ruleSetsById) {
  const zoneId = getZoneId(zone.slug);
  const sharedLists = zone.rule_sets.map(({ id, ...scope }, index) => {
    // A zone may use one rule set several times, with different classes or dates.
    const earlierUseCount = zone.rule_sets.slice(0, index).filter((other) => other.id === id).length;
    return expandRuleList(ruleSetsById.get(id), `${zone.slug}/${id}/${earlierUseCount}`, scope);
  });
  const lists = [...sharedLists, expandRuleList(zone, zone.slug)];
  const collectRows = (listName) =>
    lists.flatMap((list) => list[listName]).map((row, position) => ({ ...row, zone_id: zoneId, position }));
  const defaults = zone.rule_sets.map(({ id }) => ruleSetsById.get(id).zone_defaults);
  return {
    zone: { id: zoneId, country: zone.country, ...toZoneColumns(Object.assign({}, ...defaults, zone)) },
    rules: collectRows('rules'),
    exemptions: collectRows('exemptions'),
  };
}
