import { isDeepStrictEqual } from 'node:util';
import { throwIfProblems } from '../content/ContentError.js';
import { PARSE_OPTIONS } from '../content/fieldSchemas.js';
import { createNoticeRowSchema } from './noticeRowSchema.js';

const REQUIRED_FIELDS = ['kind', 'severity', 'summary'];
/** Editors' own columns. Any other unknown field is refused: it may be a misspelt end date or filter. */
const ANNOTATION_FIELD = /^(comment|note|remark)s?$/;

/** Zone, date and kind identify a notice. */
export const getNoticeKey = (notice) => `${notice.zone_id}/${notice.effective_date}/${notice.kind}`;

const isBlank = (value) => value === null || (typeof value === 'string' && !value.trim());

/** A blank field means "not given", so that the template's value applies. */
const selectGivenFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields ?? {}).filter(([name, value]) => !isBlank(value) && !ANNOTATION_FIELD.test(name)),
  );

function* checkRow(row, zone, template) {
  if (!zone) yield ['zone', `unknown zone "${row.zone}"`];
  if (row.template && !template) yield ['template', `unknown template "${row.template}"`];
  if (!zone || (row.template && !template)) return;

  if (template && !template.zone_ids.includes(zone.id)) {
    yield ['template', `"${template.id}" is not a template of ${zone.slug}`];
  }
  for (const field of REQUIRED_FIELDS) {
    if (!template && !row[field]) yield [field, 'is required without a template'];
  }
  const date = row.effective_date;
  if (date < (zone.valid_from ?? date) || date > (zone.valid_to ?? date)) {
    yield ['zone', `${zone.slug} is not in force on ${date}`];
  }
}

function toNotice(row, zone, template) {
  const fields = { ...template, ...row };
  return {
    zone_id: zone.id,
    effective_date: fields.effective_date,
    effective_until: fields.effective_until ?? null,
    kind: fields.kind,
    severity: fields.severity,
    summary: fields.summary,
    source_authority: fields.source_authority ?? zone.authority,
    affected_classes: fields.affected_classes ?? [],
    vehicle_filters: fields.vehicle_filters ?? null,
    time_window: fields.time_window ?? null,
  };
}

/**
 * Validates `entries` and applies their templates. An exact repeat of a row is dropped.
 * @returns {{ file: string, record: string, zoneSlug: string, notice: object }[]}
 * @throws {import('../content/ContentError.js').ContentError}
 */
export function resolveNotices(entries, { zonesBySlug, templatesById, dateOrder }) {
  const rowSchema = createNoticeRowSchema(dateOrder);
  const resolvedByKey = new Map();
  const problems = [];
  for (const { file, record, fields } of entries) {
    const addProblem = (field, message) => problems.push({ file, record, field, message });
    const { data: row, error } = rowSchema.safeParse(selectGivenFields(fields), PARSE_OPTIONS);
    error?.issues.forEach((issue) => addProblem(issue.path.join('.'), issue.message));
    if (error) continue;

    const zone = zonesBySlug.get(row.zone);
    const template = templatesById.get(row.template);
    const rowProblems = [...checkRow(row, zone, template)];
    rowProblems.forEach(([field, message]) => addProblem(field, message));
    if (rowProblems.length > 0) continue;

    const notice = toNotice(row, zone, template);
    const earlier = resolvedByKey.get(getNoticeKey(notice));
    if (!earlier) {
      resolvedByKey.set(getNoticeKey(notice), { file, record, zoneSlug: zone.slug, notice });
    } else if (!isDeepStrictEqual(earlier.notice, notice)) {
      addProblem(
        'kind',
        `${earlier.record} has the same zone, date and kind; merge them or use another kind`,
      );
    }
  }
  throwIfProblems(problems);
  return [...resolvedByKey.values()];
}
