import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashText } from '../auth/secrets.js';
import { HttpError } from './HttpError.js';

const MINUTE_S = 60;

/**
 * `points` requests per `duration` seconds. A whole depot signs in from one IP address, so the
 * tight limits are per account. An import of 5,000 vehicles arrives as 5,000 writes.
 */
export const RATE_LIMITS = {
  signInsPerIp: { points: 600, duration: 15 * MINUTE_S },
  passwordFailuresPerEmailAndIp: { points: 10, duration: 15 * MINUTE_S },
  passwordFailuresPerEmail: { points: 50, duration: 60 * MINUTE_S },
  magicLinksPerEmail: { points: 5, duration: 15 * MINUTE_S },
  passwordChangesPerUser: { points: 10, duration: 15 * MINUTE_S },
  invitesPerOrganisation: { points: 500, duration: 24 * 60 * MINUTE_S },
  writesPerUser: { points: 20_000, duration: 10 * MINUTE_S },
  // A sync with no changes is not counted.
  syncPagesPerUser: { points: 3000, duration: 10 * MINUTE_S },
  geocodesPerUser: { points: 1500, duration: 10 * MINUTE_S },
};

// Keys are hashed because they hold email and IP addresses.
const hashKey = (key) => hashText(String(key)).toString('base64url');

function createRateLimit(pool, name, limit) {
  const limiter = new RateLimiterPostgres({
    ...limit,
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

  async function consume(key) {
    try {
      await limiter.consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const headers = { 'Retry-After': Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) };
      throw new HttpError('rate_limited', { headers });
    }
  }
  return { consume, reset: (key) => limiter.delete(hashKey(key)) };
}

/** Returns `{ consume(key), reset(key) }` for each of RATE_LIMITS. `consume` throws `rate_limited`. */
export function createRateLimits(pool) {
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [name, createRateLimit(pool, name, limit)]),
  );
}

/** Returns middleware that counts each request against the signed-in user. */
export function limitPerUser(rateLimit) {
  return async (request, response, next) => {
    await rateLimit.consume(request.account.user_id);
    next();
  };
}
