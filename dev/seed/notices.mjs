import { createStableId, getZoneId } from '../../server/src/content/stableId.js';
import { createNotice as insertNotice } from '../../server/test/support/builders.js';
import { getLocalDate } from './localDate.mjs';

const HOUR_MS = 3_600_000;

const SAMPLE_NOTICES = [
  { zone: 'fr-paris', template: 'fr-paris-episode', hoursAgo: 1 },
  { zone: 'it-turin', template: 'it-turin-orange', dayOffset: 0, dayCount: 2, hoursAgo: 20 },
  { zone: 'fr-lille', template: 'fr-episode-critair-3', hoursAgo: 2 },
  { zone: 'fr-lyon', template: 'fr-episode-critair-2', hoursAgo: 5, isLifted: true },
  {
    zone: 'at-a12',
    hoursAgo: 3,
    kind: 'daily_rule',
    severity: 'restriction',
    affected_classes: ['truck'],
    time_window: '05:00–10:00',
    summary: 'Truck metering at Kufstein: at most 300 trucks an hour may enter Tyrol. Expect queues.',
  },
  {
    zone: 'ch-geneva',
    hoursAgo: 4,
    kind: 'weather_restriction',
    severity: 'info',
    summary: 'Fine dust levels are rising. No traffic restriction has been ordered so far.',
  },
  {
    zone: 'be-brussels',
    dayOffset: 0,
    hoursAgo: 22,
    kind: 'weather_restriction',
    severity: 'restriction',
    summary: 'Pollution peak. The speed limit is 50 km/h in the region and 90 km/h on the ring road.',
  },
];

/**
 * Inserts a notice for the zone with the slug `zone` (or `zone_id`). By default it is a ban on all
 * classes for tomorrow; `dayOffset: 0` is today. Other fields are the notice's columns.
 */
export function createNotice({ pool, zone, dayOffset = 1, ...fields }) {
  return insertNotice(pool, {
    zone_id: zone && getZoneId(zone),
    effective_date: getLocalDate(dayOffset),
    ...fields,
  });
}

async function readDefaultFields(database, zoneSlug, templateId) {
  const { rows } = await database.query(
    `SELECT kind, severity, summary, coalesce(source_authority, authority) AS source_authority,
       coalesce(affected_classes, '{}') AS affected_classes, vehicle_filters, time_window
     FROM zones LEFT JOIN notice_templates ON notice_templates.id = $2 WHERE slug = $1`,
    [zoneSlug, templateId],
  );
  return rows[0];
}

/** Replaces the sample notices, and any notice in their way, with ones dated from today. */
export async function seedNotices(database) {
  for (const {
    zone,
    template,
    dayOffset = 1,
    dayCount = 1,
    hoursAgo,
    isLifted,
    ...overrides
  } of SAMPLE_NOTICES) {
    const fields = { ...(await readDefaultFields(database, zone, template)), ...overrides };
    const id = createStableId('sample-notice', zone);
    await database.query(
      'DELETE FROM notices WHERE id = $1 OR (zone_id, effective_date, kind) = ($2, $3, $4)',
      [id, getZoneId(zone), getLocalDate(dayOffset), fields.kind],
    );
    await createNotice({
      pool: database,
      id,
      zone,
      dayOffset,
      ...fields,
      effective_until: dayCount > 1 ? getLocalDate(dayOffset + dayCount - 1) : null,
      published_at: new Date(Date.now() - hoursAgo * HOUR_MS),
      lifted_at: isLifted ? new Date() : null,
    });
  }
}
