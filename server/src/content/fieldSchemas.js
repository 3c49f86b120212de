import { z } from 'zod';

export const VEHICLE_CLASSES = ['truck', 'bus', 'coach', 'van', 'car'];
const FUELS = ['diesel', 'petrol', 'electric', 'hybrid', 'gas', 'hydrogen'];

/** An empty list would match nothing, which switches a restriction off. */
export const createListSchema = (itemSchema) =>
  z.array(itemSchema).min(1, 'must not be an empty list; omit the field to set no condition');

export const textSchema = z
  .string()
  .trim()
  .min(1, 'must not be empty')
  .max(1000)
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower case with hyphens');
export const dateSchema = z.iso.date('must be a calendar date in the form YYYY-MM-DD');
export const urlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
export const countrySchema = z.string().regex(/^[A-Z]{2}$/, 'must be a two-letter ISO country code');
export const euroStandardSchema = z.int().min(1).max(7);
export const weightSchema = z.number().positive().max(60, 'must be in tonnes, at most 60');
export const vehicleClassesSchema = createListSchema(z.enum(VEHICLE_CLASSES));
export const fuelsSchema = createListSchema(z.enum(FUELS));

/** Returns a refinement that reports `endField` when it is before `startField`. */
export const createDateOrderCheck = (startField, endField) => (record, context) => {
  if (record[startField] && record[endField] && record[endField] < record[startField]) {
    const message = `${record[endField]} is before ${startField} ${record[startField]}`;
    context.addIssue({ code: 'custom', path: [endField], message });
  }
};

const isRangeEmpty = (lower, upper) => lower !== undefined && upper !== undefined && lower >= upper;

const vehicleFilterSchema = z
  .strictObject({
    class_in: vehicleClassesSchema,
    fuel_in: fuelsSchema,
    euro_standard_lt: euroStandardSchema,
    gross_weight_t_gt: weightSchema,
    gross_weight_t_lte: weightSchema,
    first_registered_on_gte: dateSchema,
    first_registered_on_lt: dateSchema,
    plate_country_not_in: createListSchema(countrySchema),
  })
  .partial()
  .refine((filter) => Object.keys(filter).length > 0, 'must have at least one condition')
  .refine((filter) => !isRangeEmpty(filter.gross_weight_t_gt, filter.gross_weight_t_lte), {
    path: ['gross_weight_t_lte'],
    error: 'must be greater than gross_weight_t_gt, or no vehicle matches',
  })
  .refine((filter) => !isRangeEmpty(filter.first_registered_on_gte, filter.first_registered_on_lt), {
    path: ['first_registered_on_lt'],
    error: 'must be after first_registered_on_gte, or no vehicle matches',
  });

export const vehicleFiltersSchema = createListSchema(vehicleFilterSchema);

const hasBusWithoutCoach = (classes = []) => classes.includes('bus') && !classes.includes('coach');

/**
 * Returns a refinement over a class list and a filter list. Authorities write "bus" for both classes,
 * so a restriction that omits `coach` must confirm it with `excludes_coaches`.
 */
export const createCoachCheck = (classesField, filtersField) => (record, context) => {
  if (record.excludes_coaches) return;
  const message = 'lists bus without coach; add coach, or set excludes_coaches to true';
  const filterClasses = record[filtersField]?.flatMap((filter) => filter.class_in ?? []);
  if (hasBusWithoutCoach(record[classesField])) {
    context.addIssue({ code: 'custom', path: [classesField], message });
  }
  if (hasBusWithoutCoach(filterClasses)) context.addIssue({ code: 'custom', path: [filtersField], message });
};

/** The fields that a notice template supplies and a notice may override. */
export const noticeFields = {
  kind: z.enum(['daily_rule', 'temporary_ban', 'weather_restriction']),
  severity: z.enum(['info', 'restriction', 'ban']),
  summary: textSchema,
  source_authority: textSchema.optional(),
  affected_classes: z.array(z.enum(VEHICLE_CLASSES)).optional(),
  vehicle_filters: vehicleFiltersSchema.optional(),
  time_window: textSchema.optional(),
  excludes_coaches: z.boolean().optional(),
};

/** Parse options that report the rejected value, and name a missing field as such. */
export const PARSE_OPTIONS = {
  error: ({ code, input, keys, values }) => {
    if (input === undefined) return 'is required';
    if (code === 'invalid_value') return `${JSON.stringify(input)} is not one of ${values.join(', ')}`;
    if (code === 'unrecognized_keys') return `unknown field ${keys.join(', ')}; correct or remove it`;
    return undefined;
  },
};
