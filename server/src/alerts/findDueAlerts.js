import { DateTime } from 'luxon';
import { getContractAccess, getUtcDate } from '../contracts/access.js';

/**
 * One thing to tell a user about a notice on one day, with the notice's columns.
 * @typedef {object} Alert
 * @property {'new' | 'corrected' | 'lifted'} change
 * @property {string} date The user's today or tomorrow.
 * @property {string} zone_name
 * @property {string[]} trip_names The user's trips through the zone.
 */

const TRIP_RELEVANCE_DAY_COUNT = 7;

// Today's alert time was yesterday, so anything untold about today is late and due at once.
// Comparing wall-clock times sends an alert set inside a daylight saving gap when the gap ends.
const DUE_ALERTS_QUERY = `
  WITH recipients AS (
    SELECT user_id, org_id, role, selected_vehicle_id, clocks.today, alert_time <= clocks.time AS is_past_alert_time
    FROM user_settings
    JOIN json_to_recordset($1) AS clocks (time_zone text, today date, time text) USING (time_zone)
    JOIN members USING (user_id)
    JOIN organisations ON organisations.id = org_id
    WHERE email_alerts_enabled AND members.status = 'active' AND tier <> 'basic'
      AND NOT EXISTS (SELECT FROM alert_email_backoffs backoff WHERE backoff.user_id = members.user_id AND retry_at > $2)
  ),
  current_notices AS (
    SELECT notices.*, zones.name AS zone_name
    FROM notices JOIN zones ON zones.id = zone_id AND zones.deleted_at IS NULL
    WHERE effective_date <= $3::date + 2 AND coalesce(effective_until, effective_date) >= $3::date - 1
       OR notices.id IN (SELECT notice_id FROM mailed_alerts)
  ),
  trip_zones AS (
    SELECT DISTINCT trips.id, org_id, name, date, vehicle_id, created_by, zone_id
    FROM trips LEFT JOIN trip_stops ON trip_id = trips.id, unnest(zone_ids || route_zone_ids) AS zone_id
    WHERE deleted_at IS NULL AND date >= $3::date - 1 - $4::integer AND zone_id IN (SELECT zone_id FROM current_notices)
  ),
  relevant_zones AS (
    SELECT user_id, zone_id, array_remove(array_agg(name ORDER BY date DESC, name), NULL) AS trip_names
    FROM (
      SELECT user_id, zone_id, NULL AS name, NULL AS date FROM watched_zones
      WHERE deleted_at IS NULL AND zone_id IN (SELECT zone_id FROM current_notices)
      UNION ALL
      SELECT user_id, zone_id, name, date FROM recipients JOIN trip_zones USING (org_id)
      WHERE date >= today - $4::integer
        AND (role = 'manager' OR created_by = user_id OR vehicle_id = selected_vehicle_id)
    ) reasons
    GROUP BY user_id, zone_id
  ),
  alerts AS (
    SELECT recipients.user_id, org_id, today, notice.id AS notice_id, day.date, trip_names,
      CASE
        WHEN NOT state.is_in_force THEN CASE WHEN mailed.severity = 'ban' AND NOT mailed.is_lifted THEN 'lifted' END
        WHEN mailed.user_id IS NULL THEN CASE WHEN day.date = today OR is_past_alert_time THEN 'new' END
        WHEN mailed.is_lifted THEN 'new'
        WHEN mailed.published_at <> notice.published_at THEN 'corrected'
      END AS change
    FROM recipients
    JOIN relevant_zones USING (user_id)
    JOIN current_notices notice USING (zone_id)
    CROSS JOIN LATERAL (VALUES (today), (today + 1)) AS day (date)
    CROSS JOIN LATERAL (
      SELECT lifted_at IS NULL AND deleted_at IS NULL
         AND day.date BETWEEN effective_date AND coalesce(effective_until, effective_date) AS is_in_force
    ) state
    LEFT JOIN mailed_alerts mailed ON (mailed.user_id, mailed.notice_id, mailed.date) = (recipients.user_id, notice.id, day.date)
  )
  SELECT alerts.*, email, language, contract_status, contract_ends, past_due_since,
         zone_name, severity, summary, source_authority, affected_classes, time_window,
         vehicle_filters IS NOT NULL AS has_vehicle_filters, effective_date, effective_until, published_at
  FROM alerts
  JOIN current_notices ON current_notices.id = notice_id
  JOIN users ON users.id = user_id
  JOIN user_settings USING (user_id)
  JOIN organisations ON organisations.id = org_id
  WHERE change IS NOT NULL`;

/** The local date and time in every zone in use. Computed here, as PostgreSQL fails on a zone that it lacks. */
async function listLocalClocks(client, now) {
  const { rows } = await client.query('SELECT DISTINCT time_zone FROM user_settings');
  return rows.map(({ time_zone }) => {
    const zonedTime = DateTime.fromJSDate(now, { zone: time_zone });
    const localTime = zonedTime.isValid ? zonedTime : DateTime.fromJSDate(now, { zone: 'utc' });
    return { time_zone, today: localTime.toISODate(), time: localTime.toISOTime().slice(0, 5) };
  });
}

/**
 * Finds everything that should have been mailed by `now` and was not.
 * @returns {Promise<{ user_id: string, email: string, language: string, today: string, alerts: Alert[] }[]>}
 */
export async function findDueAlerts(client, now) {
  const clocks = await listLocalClocks(client, now);
  const utcDate = getUtcDate(now);
  const { rows } = await client.query(DUE_ALERTS_QUERY, [
    JSON.stringify(clocks),
    now,
    utcDate,
    TRIP_RELEVANCE_DAY_COUNT,
  ]);
  const recipients = new Map();
  for (const row of rows) {
    if (getContractAccess(row, utcDate).access === 'locked') continue;
    const { user_id, email, language, today } = row;
    if (!recipients.has(user_id)) recipients.set(user_id, { user_id, email, language, today, alerts: [] });
    recipients.get(user_id).alerts.push(row);
  }
  return [...recipients.values()];
}
