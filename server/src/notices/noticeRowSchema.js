import { parse } from 'yaml';
import { z } from 'zod';
import { toSnakeCase } from '../admin/csvColumns.js';
import { createCoachCheck, createDateOrderCheck, noticeFields, textSchema } from '../content/fieldSchemas.js';
import { parseNoticeDate } from './parseNoticeDate.js';

/** Wraps `schema` so that a string goes through `convert` first. Every CSV cell is a string. */
const acceptText = (convert, schema) =>
  z.preprocess((value, context) => (typeof value === 'string' ? convert(value, context) : value), schema);

function parseClassList(text) {
  const classes = text
    .toLowerCase()
    .split(/[\s,;|/[\]{}"']+/)
    .filter(Boolean);
  return classes.join() === 'all' ? [] : classes;
}

function parseFilterList(text, context) {
  try {
    return [parse(text)].flat();
  } catch {
    context.addIssue({ code: 'custom', message: 'must be a list such as [{ fuel_in: [diesel] }]' });
    return z.NEVER;
  }
}

const createDateSchema = (dateOrder) =>
  textSchema.transform((text, context) => {
    const { date, problem } = parseNoticeDate(text, dateOrder);
    if (problem) context.addIssue({ code: 'custom', message: problem });
    return date ?? z.NEVER;
  });

/** Returns the schema of one row of a notice file, before its template is applied. */
export function createNoticeRowSchema(dateOrder) {
  const dateSchema = createDateSchema(dateOrder);
  return z
    .strictObject({
      ...noticeFields,
      zone: textSchema.toLowerCase(),
      template: textSchema.toLowerCase().optional(),
      effective_date: dateSchema,
      effective_until: dateSchema.optional(),
      kind: acceptText(toSnakeCase, noticeFields.kind).optional(),
      severity: acceptText(toSnakeCase, noticeFields.severity).optional(),
      summary: noticeFields.summary.optional(),
      affected_classes: acceptText(parseClassList, noticeFields.affected_classes).optional(),
      vehicle_filters: acceptText(parseFilterList, noticeFields.vehicle_filters).optional(),
      excludes_coaches: z.union([z.boolean(), z.stringbool()], 'must be true or false').optional(),
    })
    .superRefine(createDateOrderCheck('effective_date', 'effective_until'))
    .superRefine(createCoachCheck('affected_classes', 'vehicle_filters'));
}
