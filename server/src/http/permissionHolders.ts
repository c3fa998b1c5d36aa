import { and, arrayOverlaps, eq, inArray, or, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../context.js';
import {
  permissions,
  role,
  teamMembers,
  users,
  type PermissionKey,
  type Role,
} from '../db/schema/accounts.js';
import { isPrivilegedRole, resolvePermissions } from './permissions.js';

function buildRoleCondition(roles: Role[]) {
  return roles.length > 0 ? arrayOverlaps(users.roles, roles) : sql`false`;
}

export function selectManagerIds({ db }: Context, userId: string) {
  const teamIds = db
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, userId));
  return db
    .select({ id: teamMembers.userId })
    .from(teamMembers)
    .where(and(inArray(teamMembers.teamId, teamIds), eq(teamMembers.isManager, true)));
}

/** The ids of the active users whose permission `key` reaches `target`. The inverse of `buildScopeCondition`. */
export async function listPermissionHolderIds(
  context: Context,
  key: PermissionKey,
  target: { id: string; orgId: string },
): Promise<string[]> {
  const { db } = context;
  const overrides = await db.select().from(permissions).where(eq(permissions.orgId, target.orgId));
  const grantingRoles = role.enumValues.filter((value) => resolvePermissions([value], overrides).has(key));
  const managerIds = selectManagerIds(context, target.id);
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.orgId, target.orgId),
        eq(users.active, true),
        or(
          buildRoleCondition(grantingRoles.filter(isPrivilegedRole)),
          and(buildRoleCondition(grantingRoles), inArray(users.id, managerIds)),
        ),
      ),
    );
  return rows.map((row) => row.id);
}

/** Nobody reviews their own records while another active user's permission `key` reaches them. */
export async function hasOtherReviewer(context: UserContext, key: PermissionKey): Promise<boolean> {
  const holderIds = await listPermissionHolderIds(context, key, context.currentUser);
  return holderIds.some((id) => id !== context.currentUser.id);
}
