import { and, arrayContains, eq, ne } from 'drizzle-orm';
import type { Context, CurrentUser } from '../../context.js';
import { users, type Role } from '../../db/schema/accounts.js';
import { organizations } from '../../db/schema/organization.js';
import { ApiError } from '../../http/errors.js';
import { isPrivilegedRole } from '../../http/permissions.js';

/** Without this, `account.manage` could create or take over an account with wider permissions. */
export function canManageRoles(currentUser: CurrentUser, roles: Role[]): boolean {
  return !roles.some(isPrivilegedRole) || currentUser.permissions.has('permission.manage');
}

export function assertCanManageRoles(currentUser: CurrentUser, roles: Role[]): void {
  if (!canManageRoles(currentUser, roles)) {
    throw new ApiError(
      'privileged_account',
      `Managing an account with roles=${roles.join(',')} requires permission.manage`,
    );
  }
}

/** Call in the transaction that deactivates `user` or removes their admin role. */
export async function assertNotLastAdmin(
  { db }: Context,
  user: { id: string; orgId: string; roles: Role[] },
): Promise<void> {
  if (!user.roles.includes('admin')) return;
  // Serializes two admins who remove each other.
  await db.select().from(organizations).where(eq(organizations.id, user.orgId)).for('no key update');
  const otherAdminCount = await db.$count(
    users,
    and(
      eq(users.orgId, user.orgId),
      eq(users.active, true),
      arrayContains(users.roles, ['admin']),
      ne(users.id, user.id),
    ),
  );
  if (otherAdminCount === 0) throw new ApiError('last_admin', `userId=${user.id} is the last active admin`);
}
