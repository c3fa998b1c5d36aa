import type { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from '../../http/errors.js';
import { computeSha256 } from '../../utils/digest.js';
import type { AccountReference } from './schemas.js';

/** Derived from the typed identifier, so unknown accounts are throttled like existing ones. */
export function buildAccountKey({ orgCode, identifier }: AccountReference): string {
  return computeSha256(JSON.stringify([orgCode, identifier]));
}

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
