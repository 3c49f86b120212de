import { HttpError } from '../http/HttpError.js';
import { verifyPassword } from './passwords.js';

/**
 * Throws `invalid_credentials` unless `user` exists and has `password`. The attempt is counted before
 * it is checked, so that parallel guesses cannot pass the limit; a success clears the count.
 */
export async function checkPassword(rateLimits, { user, email, password, ip }) {
  const counters = [
    [rateLimits.passwordFailuresPerEmailAndIp, `${email} ${ip}`],
    [rateLimits.passwordFailuresPerEmail, email],
  ];
  for (const [rateLimit, key] of counters) await rateLimit.consume(key);
  if (!(await verifyPassword(user?.password_hash, password))) throw new HttpError('invalid_credentials');
  for (const [rateLimit, key] of counters) await rateLimit.reset(key);
}
