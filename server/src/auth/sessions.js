import { generateToken, hashText } from './secrets.js';

export const SESSION_LIFETIME = '90 days';

/** Creates a session for `userId` and returns its token. Only the token's hash is stored. */
export async function createSession(database, userId) {
  const token = generateToken();
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, now() + $3::interval)',
    [hashText(token), userId, SESSION_LIFETIME],
  );
  return token;
}

/** Restarts the lifetime of a session, so that a device in daily use stays signed in. */
export async function renewSession(database, tokenHash) {
  await database.query('UPDATE sessions SET expires_at = now() + $2::interval WHERE token_hash = $1', [
    tokenHash,
    SESSION_LIFETIME,
  ]);
}

/** Ends one session. */
export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

/** Ends every session of `userId`, except the one with `retainedTokenHash` if given. */
export async function deleteUserSessions(database, userId, retainedTokenHash = null) {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2', [
    userId,
    retainedTokenHash,
  ]);
}
