import { isRestrictiveRule } from './catalogueSchema.js';

function* checkCredential(zone, schemesById) {
  const hasSchemes = zone.credential_scheme_ids.length > 0;
  if (zone.required_credential && !hasSchemes) {
    yield ['credential_scheme_ids', `must list a scheme for the required ${zone.required_credential}`];
  }
  if (!zone.required_credential && (hasSchemes || zone.credential_vehicle_filters)) {
    yield ['required_credential', 'is required with credential_scheme_ids or credential_vehicle_filters'];
  }
  if (zone.is_credential_notice_only && !zone.has_daily_notices) {
    yield ['has_daily_notices', 'must be true with is_credential_notice_only'];
  }
  for (const schemeId of zone.credential_scheme_ids) {
    const scheme = schemesById.get(schemeId);
    if (!scheme) {
      yield ['credential_scheme_ids', `unknown scheme "${schemeId}"`];
    } else if (zone.required_credential && scheme.kind !== zone.required_credential) {
      yield ['credential_scheme_ids', `"${schemeId}" is a ${scheme.kind}, not a ${zone.required_credential}`];
    }
  }
}

/**
 * Makes the checks that need a zone's rule sets applied.
 * @returns {Iterable<[field: string, message: string]>}
 */
export function* checkExpandedZone({ zone, rules }, schemesById) {
  for (const field of ['authority', 'source_url']) {
    if (!zone[field]) yield [field, 'is required, on the zone or in the zone_defaults of a rule set'];
  }
  const hasRestriction = rules.some(isRestrictiveRule) || (rules.length > 0 && zone.required_credential);
  if (!hasRestriction && !zone.has_daily_notices) {
    yield ['rules', 'a zone with neither rules nor has_daily_notices would allow every vehicle'];
  }
  for (const { valid_from, valid_to } of rules) {
    if (valid_from && valid_to && valid_to < valid_from) {
      yield ['rule_sets', `gives a rule a valid_to ${valid_to} before its valid_from ${valid_from}`];
    }
  }
  yield* checkCredential(zone, schemesById);
}
