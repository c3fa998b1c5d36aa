import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Context, CurrentUser } from '../context.js';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { permissions, users } from '../db/schema/accounts.js';
import { authSessions } from '../db/schema/auth.js';
import { overtimePolicies } from '../db/schema/timesheets.js';
import { ApiError } from './errors.js';
import { resolvePermissions, type PermissionOverride } from './permissions.js';
import { verifyToken, type TokenAudience } from './tokens.js';

const selectAuthSession = definePreparedQuery('select_auth_session', (db) => {
  const timezoneQuery = db
    .select({ timezone: overtimePolicies.timezone })
    .from(overtimePolicies)
    .where(
      and(eq(overtimePolicies.orgId, users.orgId), lte(overtimePolicies.effectiveAt, sql.placeholder('now'))),
    )
    .orderBy(desc(overtimePolicies.effectiveFrom))
    .limit(1);
  return db
    .select({
      user: { id: users.id, orgId: users.orgId, displayName: users.displayName, roles: users.roles },
      isActive: users.active,
      endedAt: authSessions.endedAt,
      timezone: sql<string>`${timezoneQuery}`,
      overrides: sql<
        PermissionOverride[] | null
      >`(select json_agg(${permissions}) from ${permissions} where ${permissions.orgId} = ${users.orgId})`,
    })
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(eq(authSessions.id, sql.placeholder('authSessionId')));
});

/** Reads status, roles and permissions from the database, so a change applies to the next request. */
export async function authenticateRequest(
  context: Context,
  audience: TokenAudience[],
  authorizationHeader = '',
) {
  const { db, now } = context;
  const { authSessionId, aud } = await verifyToken(
    context,
    audience,
    authorizationHeader.replace(/^Bearer /i, ''),
  );
  const [row] = await selectAuthSession(db, { authSessionId, now });
  if (!row) throw new ApiError('unauthorized', `Unknown authSessionId=${authSessionId}`);

  const currentUser: CurrentUser = {
    authSessionId,
    timezone: row.timezone,
    permissions: resolvePermissions(row.user.roles, row.overrides ?? []),
    ...row.user,
  };
  return { currentUser, isActive: row.isActive, endedAt: row.endedAt, tokenAudience: aud };
}
