import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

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
  };
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;
