import { withTransaction } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { generateCode, hashCode } from './secrets.js';
import { createSession, deleteUserSessions } from './sessions.js';

export const MAGIC_CODE_LIFETIME_MINUTES = 15;

/** Returns `{ code, language }` for the user with `email`, or null. Both cases run the same statement. */
export async function createMagicCode(pool, email) {
  const code = generateCode();
  const { rows } = await pool.query(
    `INSERT INTO magic_codes (code_hash, user_id, expires_at)
     SELECT $1, id, now() + make_interval(mins => $3) FROM users WHERE email = $2
     RETURNING (SELECT language FROM user_settings WHERE user_id = magic_codes.user_id)`,
    [hashCode(code), email, MAGIC_CODE_LIFETIME_MINUTES],
  );
  return rows.length > 0 ? { code, language: rows[0].language } : null;
}

/**
 * Anyone with a shareable invite can register any address. When its owner first proves it, whatever
 * password and sessions existed before stop working.
 */
async function verifyEmail(client, userId) {
  const { rowCount } = await client.query(
    'UPDATE users SET email_verified_at = now(), password_hash = NULL WHERE id = $1 AND email_verified_at IS NULL',
    [userId],
  );
  if (rowCount > 0) await deleteUserSessions(client, userId);
}

/** Uses up `code`, together with the user's other codes, and returns a session token. */
export function redeemMagicCode(pool, code) {
  return withTransaction(pool, async (client) => {
    const { rows } = await client.query(
      `DELETE FROM magic_codes
       WHERE user_id = (SELECT user_id FROM magic_codes WHERE code_hash = $1 AND expires_at > now())
       RETURNING user_id, code_hash = $1 AS is_redeemed`,
      [hashCode(code)],
    );
    const userId = rows.find((row) => row.is_redeemed)?.user_id;
    if (!userId) throw new HttpError('invalid_code', { field: 'code' });
    await verifyEmail(client, userId);
    return createSession(client, userId);
  });
}
