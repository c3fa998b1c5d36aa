import { and, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { permissionKey, permissions, role as roleEnum, type Role } from '../../db/schema/accounts.js';
import { ApiError } from '../../http/errors.js';
import { buildSinglePage } from '../../http/pagination.js';
import { isAllowed, type PermissionOverride } from '../../http/permissions.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';

export async function listPermissions({ db, currentUser }: UserContext) {
  const overrides = await db.select().from(permissions).where(eq(permissions.orgId, currentUser.orgId));
  return buildSinglePage(
    roleEnum.enumValues.flatMap((role) =>
      permissionKey.enumValues.map((key) => {
        const allowed = isAllowed(role, key, overrides);
        return { role, key, allowed, isDefault: allowed === isAllowed(role, key, []) };
      }),
    ),
  );
}

export function setPermission(
  context: UserContext,
  { role, key, allowed }: PermissionOverride,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    if (role === 'admin' && key === 'permission.manage' && !allowed)
      throw new ApiError('permission_required', 'role=admin cannot lose permission.manage');
    await context.db
      .insert(permissions)
      .values({ orgId: context.currentUser.orgId, role, key, allowed })
      .onConflictDoUpdate({
        target: [permissions.orgId, permissions.role, permissions.key],
        set: { allowed },
      });
    await recordAuditEntry(context, {
      action: allowed ? 'permission.granted' : 'permission.removed',
      subjectId: context.currentUser.orgId,
      changes: listFieldChanges({}, { role, permission: key }),
    });
  });
}

export function resetPermissions(context: UserContext, role: Role): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { orgId } = context.currentUser;
    await context.db.delete(permissions).where(and(eq(permissions.orgId, orgId), eq(permissions.role, role)));
    await recordAuditEntry(context, {
      action: 'permission.reset',
      subjectId: orgId,
      changes: listFieldChanges({}, { role }),
    });
  });
}
