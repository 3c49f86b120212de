// Held at 0.44: the prebuilt binary of 0.45 crashes Node 20, and building it needs a compiler.
import argon2 from 'argon2';
import { HttpError } from '../http/HttpError.js';

const MIN_PASSWORD_LENGTH = 8;

// OWASP's minimum for argon2id. The library's default of 64 MB per hash would triple a server's peak memory.
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards encode the same accented letter in different ways.
const normalizePassword = (password) => password.normalize('NFKC');

/** Returns the argon2id hash of `password`. */
export function hashPassword(password) {
  return argon2.hash(normalizePassword(password), HASH_OPTIONS);
}

/** Checks `password`. Without a `passwordHash` it takes just as long, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

/** Hashes a password that a user has chosen, after checking its length. */
export function hashNewPassword(password) {
  if (password.length < MIN_PASSWORD_LENGTH) throw new HttpError('password_too_short', { field: 'password' });
  return hashPassword(password);
}
