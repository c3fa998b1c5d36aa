import { createMiddleware } from 'hono/factory';
import type { CurrentUser } from '../context.js';
import type { PermissionKey } from '../db/schema/accounts.js';
import { authenticateRequest } from './authentication.js';
import { ApiError } from './errors.js';
import type { AppEnv } from './router.js';

const SECURITY = [{ bearerAuth: [] }];

function assertAnyPermission(currentUser: CurrentUser, keys: PermissionKey[]): void {
  if (!keys.some((key) => currentUser.permissions.has(key))) {
    throw new ApiError('forbidden', `Missing permission: ${keys.join(' or ')}`);
  }
}

/** Route options that admit an active user with any of `keys`, and record that in the OpenAPI file. */
export function requirePermission(...keys: PermissionKey[]) {
  const middleware = createMiddleware<AppEnv>(async (c, next) => {
    const context = c.var.publicContext;
    const { currentUser, isActive, endedAt } = await authenticateRequest(
      context,
      ['access'],
      c.req.header('authorization'),
    );
    if (!isActive) throw new ApiError('account_not_active', 'Account is not active');
    if (endedAt) throw new ApiError('unauthorized', `Auth session ended at ${endedAt.toISOString()}`);
    if (keys.length > 0) assertAnyPermission(currentUser, keys);
    c.set('context', { currentUser, ...context });
    await next();
  });
  return { middleware, security: SECURITY, 'x-permissions': keys };
}

export function requireSignIn() {
  return requirePermission();
}

/** A queue still uploads after sign-out, deactivation or the loss of the permission. `evaluateEvent` then decides what counts. */
export function requireEventSyncToken() {
  const keys: PermissionKey[] = ['attendance.record'];
  const middleware = createMiddleware<AppEnv>(async (c, next) => {
    const context = c.var.publicContext;
    const { currentUser, endedAt, tokenAudience } = await authenticateRequest(
      context,
      ['event_sync', 'access'],
      c.req.header('authorization'),
    );
    if (tokenAudience !== 'event_sync') assertAnyPermission(currentUser, keys);
    c.set('context', { currentUser, ...context });
    c.set('authSessionEndedAt', endedAt);
    await next();
  });
  return { middleware, security: SECURITY, 'x-permissions': keys };
}
