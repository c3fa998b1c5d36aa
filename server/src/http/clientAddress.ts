import type { Context as HonoContext } from 'hono';
import type { AppEnv } from './router.js';

/** Each trusted proxy appends one X-Forwarded-For entry; earlier entries are client-controlled. */
export function getClientAddress(c: HonoContext<AppEnv>): string {
  const forwardedAddresses = c.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, c.env.incoming?.socket.remoteAddress];
  return addresses.at(-1 - c.var.publicContext.trustedProxyCount)?.trim() ?? 'unknown';
}
