import { getUtcDate } from '../contracts/access.js';

// A user's today is at most one day behind the UTC date, also after a change of time zone.
const RETAINED_DAY_COUNT = 2;

/** Records that the recipient's alerts were mailed. An account deleted in the meantime is skipped. */
export function recordMailedAlerts(pool, { user_id, alerts }) {
  const rows = alerts.map(({ notice_id, date, published_at, severity, change }) => ({
    notice_id,
    date,
    published_at,
    severity,
    is_lifted: change === 'lifted',
  }));
  return pool.query(
    `INSERT INTO mailed_alerts (user_id, notice_id, date, published_at, severity, is_lifted)
     SELECT users.id, notice_id, date, published_at, severity, is_lifted
     FROM users, json_populate_recordset(NULL::mailed_alerts, $2) WHERE users.id = $1
     ON CONFLICT (user_id, notice_id, date) DO UPDATE
     SET published_at = excluded.published_at, severity = excluded.severity, is_lifted = excluded.is_lifted`,
    [user_id, JSON.stringify(rows)],
  );
}

/** Holds back the user's alerts until `retryAt`. */
export function recordBackoff(pool, userId, retryAt) {
  return pool.query(
    `INSERT INTO alert_email_backoffs (user_id, retry_at) SELECT id, $2 FROM users WHERE id = $1
     ON CONFLICT (user_id) DO UPDATE SET retry_at = excluded.retry_at`,
    [userId, retryAt],
  );
}

/** Deletes the rows that can no longer affect a pass. */
export async function deleteExpiredState(pool, now) {
  await pool.query('DELETE FROM mailed_alerts WHERE date < $1', [getUtcDate(now, -RETAINED_DAY_COUNT)]);
  await pool.query('DELETE FROM alert_email_backoffs WHERE retry_at <= $1', [now]);
}
