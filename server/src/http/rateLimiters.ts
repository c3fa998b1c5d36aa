import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';

const WINDOW_SECONDS = 15 * 60;

export function createRateLimiters(pool: pg.Pool) {
  const createLimiter = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  return {
    accountFailures: createLimiter('account_failures', 10),
    // High, because a whole site shares one address.
    addressFailures: createLimiter('address_failures', 500),
    codeRequests: createLimiter('code_requests', 3),
    addressCodeRequests: createLimiter('address_code_requests', 500),
    uploads: createLimiter('uploads', 300),
  };
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;

function createThrottleError(retryDelayMs: number): ApiError {
  return new ApiError('too_many_attempts', `Too many attempts; retry in ${Math.ceil(retryDelayMs / 1000)} s`);
}

/** Call before verifying a credential, so that parallel requests cannot exceed the limit. */
export async function consumeAttempt(limiter: RateLimiterPostgres, key: string): Promise<void> {
  const state = await limiter.penalty(key);
  if (state.consumedPoints > limiter.points) throw createThrottleError(state.msBeforeNext);
}

export async function assertBelowLimit(limiter: RateLimiterPostgres, key: string): Promise<void> {
  const state = await limiter.get(key);
  if (state && state.consumedPoints >= limiter.points) throw createThrottleError(state.msBeforeNext);
}
