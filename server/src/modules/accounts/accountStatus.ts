import { eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { endUserAuthSessions } from '../auth/authSessions.js';
import { deleteSignInCodes } from '../auth/signInCodes.js';
import { assertCanManageRoles, assertNotLastAdmin } from './accountGuards.js';
import { getUserForUpdate } from './userQueries.js';

export function deactivateUser(context: UserContext, id: string) {
  return runInTransaction(context, async (context) => {
    const user = await getUserForUpdate(context, id);
    assertCanManageRoles(context.currentUser, user.roles);
    if (!user.active) return user;

    await assertNotLastAdmin(context, user);
    await context.db.update(users).set({ active: false }).where(eq(users.id, id));
    await endUserAuthSessions(context, id);
    await deleteSignInCodes(context, id);
    await recordAuditEntry(context, { action: 'account.deactivated', subjectId: id });
    return { ...user, active: false };
  });
}

export function reactivateUser(context: UserContext, id: string) {
  return runInTransaction(context, async (context) => {
    const user = await getUserForUpdate(context, id);
    assertCanManageRoles(context.currentUser, user.roles);
    if (user.active) return user;

    await context.db.update(users).set({ active: true }).where(eq(users.id, id));
    await recordAuditEntry(context, { action: 'account.reactivated', subjectId: id });
    return { ...user, active: true };
  });
}
