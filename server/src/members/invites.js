import { checkPassword } from '../auth/checkPassword.js';
import { hashNewPassword } from '../auth/passwords.js';
import { generateCode, hashCode } from '../auth/secrets.js';
import { createSession } from '../auth/sessions.js';
import { createUser, findUserByEmail } from '../auth/users.js';
import { withSyncTransaction } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { removeMembers } from './members.js';

export const INVITE_LIFETIME_DAYS = 14;

/** Stores an invite and returns `{ id, code }`. One with an `email` replaces earlier invites to that address. */
export async function createInvite(
  client,
  { orgId, role, email = null, invitedBy = null, code = generateCode() },
) {
  await removeMembers(client, "status = 'invited' AND org_id = $1 AND invited_email = $2", [orgId, email]);
  const { rows } = await client.query(
    `INSERT INTO members (org_id, role, status, invited_email, invited_by, invite_code_hash, expires_at)
     VALUES ($1, $2, 'invited', $3, $4, $5, now() + make_interval(days => $6)) RETURNING id`,
    [orgId, role, email, invitedBy, hashCode(code), INVITE_LIFETIME_DAYS],
  );
  return { id: rows[0].id, code };
}

async function getOpenInvite(database, code) {
  const { rows } = await database.query(
    'SELECT id, invited_email FROM members WHERE invite_code_hash = $1 AND expires_at > now()',
    [hashCode(code)],
  );
  if (rows.length === 0) throw new HttpError('invalid_code', { field: 'code' });
  return rows[0];
}

/**
 * Makes `email` a member and returns a session token. An existing account must prove its password;
 * a new one is created with `password` and `settings`. A refusal leaves the invite open.
 */
export async function acceptInvite({ pool, rateLimits }, { code, email, password, settings, ip }) {
  const invite = await getOpenInvite(pool, code);
  if (invite.invited_email && invite.invited_email !== email) {
    throw new HttpError('invite_email_mismatch', { field: 'email' });
  }
  const existingUser = await findUserByEmail(pool, email);
  if (existingUser) await checkPassword(rateLimits, { user: existingUser, email, password, ip });
  const passwordHash = existingUser ? null : await hashNewPassword(password);

  return withSyncTransaction(pool, async (client) => {
    // Read again under the lock: the invite may have been used or revoked during the hashing.
    await getOpenInvite(client, code);
    const columns = {
      email,
      password_hash: passwordHash,
      email_verified_at: invite.invited_email && new Date(),
    };
    const user = existingUser ?? (await createUser(client, columns, settings));
    await client.query(
      `UPDATE members SET status = 'active', user_id = $2, invite_code_hash = NULL, expires_at = NULL
       WHERE id = $1`,
      [invite.id, user.id],
    );
    return createSession(client, user.id);
  });
}
