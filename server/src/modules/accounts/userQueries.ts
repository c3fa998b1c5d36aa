import { or, and, arrayContains, eq, isNull, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import { queryBuilder } from '../../db/connection.js';
import { buildSearchCondition } from '../../db/queries.js';
import { teamMembers, users } from '../../db/schema/accounts.js';
import { credentials } from '../../db/schema/auth.js';
import { ApiError, requireFound } from '../../http/errors.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import type { UserQuery } from './schemas.js';

const userColumns = {
  id: users.id,
  orgId: users.orgId,
  displayName: users.displayName,
  username: users.username,
  email: users.email,
  roles: users.roles,
  active: users.active,
  lastSignInAt: credentials.lastSignInAt,
  teamIds: sql<
    string[]
  >`array(select ${teamMembers.teamId} from ${teamMembers} where ${teamMembers.userId} = ${users.id} order by 1)`,
};

const managerMemberships = alias(teamMembers, 'manager_memberships');
const managers = alias(users, 'managers');

/** Active employees in no team with an active manager, whom only an admin can schedule or approve. */
export const UNMANAGED_EMPLOYEE_CONDITION = and(
  eq(users.active, true),
  arrayContains(users.roles, ['employee']),
  notExists(
    queryBuilder
      .select({ teamId: teamMembers.teamId })
      .from(teamMembers)
      .innerJoin(managerMemberships, eq(managerMemberships.teamId, teamMembers.teamId))
      .innerJoin(managers, eq(managers.id, managerMemberships.userId))
      .where(
        and(
          eq(teamMembers.userId, users.id),
          eq(managerMemberships.isManager, true),
          eq(managers.active, true),
        ),
      ),
  ),
);

const STATUS_CONDITIONS = {
  active: eq(users.active, true),
  pending_sign_in: and(eq(users.active, true), isNull(credentials.userId)),
  unmanaged: UNMANAGED_EMPLOYEE_CONDITION,
  deactivated: eq(users.active, false),
};

/** Throws 403 unless the user is the current one, or within the scope of their `account.manage` or `hr.edit`. */
export async function getUser({ db, currentUser }: UserContext, id: string) {
  const scopeCondition = or(
    eq(users.id, currentUser.id),
    buildScopeCondition(currentUser, 'account.manage', users.id),
    buildScopeCondition(currentUser, 'hr.edit', users.id),
  );
  const [row] = await db
    .select({ user: userColumns, isInScope: sql<boolean>`${scopeCondition}` })
    .from(users)
    .leftJoin(credentials, eq(credentials.userId, users.id))
    .where(and(eq(users.id, id), eq(users.orgId, currentUser.orgId)));
  const { user, isInScope } = requireFound(row, 'User', id);
  if (!isInScope) throw new ApiError('forbidden', `No permission reaches userId=${id}`);
  return user;
}

/** Locks the row first, so that checks on the result hold until the transaction ends. */
export async function getUserForUpdate(context: UserContext, id: string) {
  await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.orgId, context.currentUser.orgId)))
    .for('no key update');
  return getUser(context, id);
}

export async function listUsers(
  { db, currentUser }: UserContext,
  { search, status, role, teamId, cursor, limit }: UserQuery,
) {
  const rows = await db
    .select({ user: userColumns, normalizedName: users.normalizedName })
    .from(users)
    .leftJoin(credentials, eq(credentials.userId, users.id))
    .where(
      and(
        eq(users.orgId, currentUser.orgId),
        buildScopeCondition(currentUser, 'account.manage', users.id),
        status && STATUS_CONDITIONS[status],
        role && arrayContains(users.roles, [role]),
        teamId
          ? sql`${users.id} in (select ${teamMembers.userId} from ${teamMembers} where ${teamMembers.teamId} = ${teamId})`
          : undefined,
        buildSearchCondition(
          sql`concat_ws(' ', ${users.normalizedName}, ${users.username}, ${users.email})`,
          search,
        ),
        buildCursorCondition([users.normalizedName, users.id], cursor),
      ),
    )
    .orderBy(users.normalizedName, users.id)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => [row.normalizedName, row.user.id]);
  return { ...page, items: page.items.map((row) => row.user) };
}
