import { and, eq, sql } from 'drizzle-orm';
import type { CurrentUser, UserContext } from '../../context.js';
import { users, type PermissionKey } from '../../db/schema/accounts.js';
import { ApiError, requireFound } from '../../http/errors.js';
import { buildScopeCondition } from '../../http/scope.js';

/** Admits the record's owner and whoever `hr.view` lets read it. A user of another organization gives 404. */
export async function requireRecordAccess({ db, currentUser }: UserContext, userId: string) {
  const isInScope = (key: PermissionKey) => sql<boolean>`${buildScopeCondition(currentUser, key, users.id)}`;
  const [row] = await db
    .select({ canViewAll: isInScope('hr.view'), canEditAll: isInScope('hr.edit') })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orgId, currentUser.orgId)));
  const access = requireFound(row, 'User', userId);
  if (!access.canViewAll && userId !== currentUser.id)
    throw new ApiError('forbidden', `Permission hr.view does not reach userId=${userId}`);
  return access;
}

/** For record changes that also create accounts or change team memberships. */
export function assertCanManageAccounts({ permissions }: CurrentUser): void {
  const hasFullAccess =
    permissions.get('hr.view') === 'organization' && permissions.get('hr.edit') === 'organization';
  if (!hasFullAccess || !permissions.has('account.manage'))
    throw new ApiError(
      'forbidden',
      'Missing permission: account.manage and organization-wide hr.view and hr.edit',
    );
}
