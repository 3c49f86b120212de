import { z } from 'zod';
import {
  countrySchema,
  createCoachCheck,
  createDateOrderCheck,
  createListSchema,
  dateSchema,
  euroStandardSchema,
  fuelsSchema,
  idSchema,
  noticeFields,
  textSchema,
  urlSchema,
  VEHICLE_CLASSES,
  vehicleClassesSchema,
  vehicleFiltersSchema,
  weightSchema,
} from './fieldSchemas.js';

// Every object is strict: a misspelt field would otherwise drop a restriction without a message.

const credentialKindSchema = z.enum(['badge', 'vignette', 'registration']);
const checkValidityOrder = createDateOrderCheck('valid_from', 'valid_to');
const checkRuleCoaches = createCoachCheck('vehicle_classes', 'vehicle_filters');
const checkCredentialCoaches = createCoachCheck(null, 'credential_vehicle_filters');

/** The rule fields that a zone may set on every rule of a rule set. */
const ruleScopeFields = z
  .object({
    vehicle_classes: vehicleClassesSchema,
    excludes_coaches: z.boolean(),
    time_window: textSchema,
    valid_from: dateSchema,
    valid_to: dateSchema,
    active_weekdays: createListSchema(z.int().min(1).max(7)),
    active_months: createListSchema(z.int().min(1).max(12)),
    charge_summary: textSchema,
  })
  .partial().shape;

/** Tests whether `rule` can change a verdict. */
export const isRestrictiveRule = (rule) =>
  Boolean(rule.min_euro_standard || rule.fuels_allowed || rule.max_weight_t || rule.requires_manual_check);

const ruleSchema = z
  .strictObject({
    ...ruleScopeFields,
    id: idSchema,
    text_summary: textSchema,
    vehicle_filters: vehicleFiltersSchema.optional(),
    min_euro_standard: euroStandardSchema.optional(),
    fuels_allowed: fuelsSchema.optional(),
    max_weight_t: weightSchema.optional(),
    requires_manual_check: z.boolean().optional(),
    is_informational: z.boolean().default(false),
  })
  .refine((rule) => isRestrictiveRule(rule) !== rule.is_informational, {
    path: ['is_informational'],
    error:
      'must be true exactly when the rule has no min_euro_standard, fuels_allowed, max_weight_t or requires_manual_check',
  })
  .superRefine(checkValidityOrder)
  .superRefine(checkRuleCoaches);

const exemptionSchema = z
  .strictObject({
    id: idSchema,
    description: textSchema,
    applies_to_classes: z.array(z.enum(VEHICLE_CLASSES)).default([]),
    vehicle_filters: vehicleFiltersSchema.optional(),
    rule_ids: createListSchema(idSchema).optional(),
  })
  .refine((exemption) => exemption.applies_to_classes.length === 0 || exemption.rule_ids, {
    path: ['rule_ids'],
    error: 'is required with applies_to_classes, so that a rule added later is not exempted by accident',
  });

/** The zone fields that a rule set may supply. `null` removes a value that a rule set supplied. */
const sharedZoneFields = z
  .object({
    authority: textSchema,
    required_credential: credentialKindSchema.nullable(),
    credential_scheme_ids: z.array(idSchema),
    credential_vehicle_filters: vehicleFiltersSchema.nullable(),
    excludes_coaches: z.boolean(),
    is_credential_notice_only: z.boolean(),
    has_daily_notices: z.boolean(),
    penalty_summary: textSchema.nullable(),
    source_url: urlSchema,
    evidence: z.enum(['source_opened', 'recalled']),
  })
  .partial().shape;

const ruleListFields = {
  rules: z.array(ruleSchema).default([]),
  exemptions: z.array(exemptionSchema).default([]),
};

const ruleSetSchema = z.strictObject({
  ...ruleListFields,
  id: idSchema,
  zone_defaults: z.strictObject(sharedZoneFields).superRefine(checkCredentialCoaches).default({}),
});

const ruleSetReferenceSchema = z.preprocess(
  (reference) => (typeof reference === 'string' ? { id: reference } : reference),
  z
    .strictObject({ ...ruleScopeFields, id: idSchema })
    .superRefine(checkValidityOrder)
    .superRefine(checkRuleCoaches),
);

const zoneSchema = z
  .strictObject({
    ...sharedZoneFields,
    ...ruleListFields,
    slug: idSchema,
    name: textSchema,
    type: z.enum(['city', 'municipal', 'highway']),
    outline: idSchema.optional(),
    valid_from: dateSchema.optional(),
    valid_to: dateSchema.optional(),
    verified_on: dateSchema.optional(),
    rule_sets: z.array(ruleSetReferenceSchema).default([]),
  })
  .superRefine(checkValidityOrder)
  .superRefine(checkCredentialCoaches);

const credentialSchemeSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  kind: credentialKindSchema,
  purchase_url: urlSchema,
  lead_time_days: z.int().min(0).max(365).optional(),
});

const noticeTemplateSchema = z
  .strictObject({ ...noticeFields, id: idSchema, zones: createListSchema(idSchema) })
  .superRefine(createCoachCheck('affected_classes', 'vehicle_filters'));

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);

export const countryFileSchema = z.strictObject({
  country: countrySchema,
  bounds: z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]),
  // Holds YAML anchors for the records below; the loader does not read it.
  vehicle_groups: z.record(z.string(), vehicleFiltersSchema).optional(),
  credential_schemes: z.array(credentialSchemeSchema).default([]),
  rule_sets: z.array(ruleSetSchema).default([]),
  notice_templates: z.array(noticeTemplateSchema).default([]),
  zones: z.array(zoneSchema).min(1),
});
