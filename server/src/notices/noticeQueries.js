/** Returns the zones by slug and the notice templates by id. */
export async function readNoticeReferences(database) {
  const zones = await database.query(
    'SELECT id, slug, authority, valid_from, valid_to FROM zones WHERE deleted_at IS NULL',
  );
  const templates = await database.query('SELECT * FROM notice_templates');
  return {
    zonesBySlug: new Map(zones.rows.map((zone) => [zone.slug, zone])),
    templatesById: new Map(templates.rows.map((template) => [template.id, template])),
  };
}

/** Returns the stored notices that have the zone, date and kind of one of `notices`. */
export async function findStoredNotices(database, notices) {
  const { rows } = await database.query(
    `SELECT * FROM notices WHERE deleted_at IS NULL AND (zone_id, effective_date, kind) IN
       (SELECT zone_id, effective_date, kind FROM jsonb_populate_recordset(NULL::notices, $1))`,
    [JSON.stringify(notices)],
  );
  return rows;
}

/** Inserts or replaces `notices`. A replaced notice gets a later `published_at` and is no longer lifted. */
export async function upsertNotices(database, notices) {
  if (notices.length === 0) return [];
  const columns = Object.keys(notices[0]);
  const { rows } = await database.query(
    `INSERT INTO notices (${columns}, published_at)
     SELECT ${columns}, clock_timestamp() FROM jsonb_populate_recordset(NULL::notices, $1)
     ON CONFLICT (zone_id, effective_date, kind) DO UPDATE SET
       (${columns}) = (${columns.map((column) => `EXCLUDED.${column}`)}),
       published_at = greatest(EXCLUDED.published_at, notices.published_at + interval '1 millisecond'),
       lifted_at = NULL,
       deleted_at = NULL
     RETURNING *`,
    [JSON.stringify(notices)],
  );
  return rows;
}

/** Lifts the notice and returns it with `zone_slug`, or undefined. A second call keeps the first time. */
export async function markNoticeLifted(database, noticeId) {
  const { rows } = await database.query(
    `UPDATE notices SET lifted_at = coalesce(lifted_at, clock_timestamp()) FROM zones
     WHERE notices.id = $1 AND notices.deleted_at IS NULL AND zones.id = notices.zone_id
     RETURNING notices.*, zones.slug AS zone_slug`,
    [noticeId],
  );
  return rows[0];
}

/** Returns the notices whose last day is `fromDate` or later, each with `zone_slug`. */
export async function listNotices(database, { fromDate }) {
  const { rows } = await database.query(
    `SELECT notices.*, zones.slug AS zone_slug FROM notices JOIN zones ON zones.id = notices.zone_id
     WHERE notices.deleted_at IS NULL AND coalesce(effective_until, effective_date) >= $1
     ORDER BY effective_date, zones.slug, kind`,
    [fromDate],
  );
  return rows;
}
