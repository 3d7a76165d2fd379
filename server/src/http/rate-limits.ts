import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DatabasePool } from '../database/pool.ts';
import { ApiError } from '../errors/api-error.ts';

/** A fixed window of attempts, counted in PostgreSQL so that it holds across replicas. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

function createLimiter(pool: DatabasePool, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool.pgPool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** A key may hold a password that was typed into the username field, so only its hash is stored. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

/** Counts one attempt for `key`, and throws 429 past `limit`. Call it outside any transaction. */
export async function consumeAttempt(pool: DatabasePool, limit: RateLimit, key: string) {
  try {
    await createLimiter(pool, limit).consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(
      429,
      'RATE_LIMITED',
      `${limit.name} exceeds maxAttempts (${limit.maxAttempts}) in ${limit.windowSeconds} s`,
      { retryAfterSeconds },
    );
  }
}

/** Counts one attempt for `key` without enforcing `limit`. */
export async function recordAttempt(pool: DatabasePool, limit: RateLimit, key: string) {
  await createLimiter(pool, limit).penalty(hashKey(key));
}

export async function isLimitReached(pool: DatabasePool, limit: RateLimit, key: string) {
  const usage = await createLimiter(pool, limit).get(hashKey(key));
  return usage !== null && usage.consumedPoints >= limit.maxAttempts;
}

export async function resetAttempts(pool: DatabasePool, limit: RateLimit, key: string) {
  await createLimiter(pool, limit).delete(hashKey(key));
}
