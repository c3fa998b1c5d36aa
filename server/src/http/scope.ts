import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { CurrentUser, UserContext } from '../context.js';
import { queryBuilder } from '../db/connection.js';
import { teamMembers, users, type PermissionKey } from '../db/schema/accounts.js';
import { ApiError, requireFound } from './errors.js';

const managerMemberships = alias(teamMembers, 'manager_memberships');

/** Limits `userIdColumn` to the users that `key` reaches. The caller still filters by `orgId`. */
export function buildScopeCondition(
  currentUser: CurrentUser,
  key: PermissionKey,
  userIdColumn: PgColumn,
): SQL {
  const scope = currentUser.permissions.get(key);
  if (!scope) return sql`false`;
  if (scope === 'organization') return sql`true`;
  const managedUserIds = queryBuilder
    .select({ userId: teamMembers.userId })
    .from(teamMembers)
    .innerJoin(managerMemberships, eq(managerMemberships.teamId, teamMembers.teamId))
    .where(and(eq(managerMemberships.userId, currentUser.id), eq(managerMemberships.isManager, true)));
  return inArray(userIdColumn, managedUserIds);
}

export function buildTeamCondition(teamId: string, userIdColumn: PgColumn): SQL {
  return inArray(
    userIdColumn,
    queryBuilder
      .select({ userId: teamMembers.userId })
      .from(teamMembers)
      .where(eq(teamMembers.teamId, teamId)),
  );
}

/** Throws 404 for a user of another organization, and 403 for one that `key` does not reach. */
export async function requireUserInScope(
  { db, currentUser }: UserContext,
  key: PermissionKey,
  userId: string,
) {
  const [row] = await db
    .select({ user: users, isInScope: sql<boolean>`${buildScopeCondition(currentUser, key, users.id)}` })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orgId, currentUser.orgId)));
  const { user, isInScope } = requireFound(row, 'User', userId);
  if (!isInScope) throw new ApiError('forbidden', `Permission ${key} does not reach userId=${userId}`);
  return user;
}
