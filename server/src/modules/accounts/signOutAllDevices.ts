import { runInTransaction, type UserContext } from '../../context.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { endUserAuthSessions } from '../auth/authSessions.js';
import { assertCanManageRoles } from './accountGuards.js';
import { getUserForUpdate } from './userQueries.js';

export function signOutAllDevices(context: UserContext, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const user = await getUserForUpdate(context, userId);
    assertCanManageRoles(context.currentUser, user.roles);
    await endUserAuthSessions(context, userId);
    await recordAuditEntry(context, { action: 'account.signed_out', subjectId: userId });
  });
}
