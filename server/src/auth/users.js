import { insertRow } from '../database/insertRow.js';

/** Returns the form in which an email address is stored and compared. */
export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/** Returns the user with the normalised `email` and their language, or undefined. */
export async function findUserByEmail(database, email) {
  const { rows } = await database.query(
    'SELECT users.*, language FROM users JOIN user_settings ON user_id = id WHERE email = $1',
    [email],
  );
  return rows[0];
}

/** Creates a user and their settings. `settings` overrides the defaults. */
export async function createUser(database, columns, settings = {}) {
  const user = await insertRow(database, 'users', columns);
  await insertRow(database, 'user_settings', { user_id: user.id, ...settings });
  return user;
}
