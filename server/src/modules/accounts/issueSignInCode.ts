import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { recordAuditEntry, recordSystemAuditEntry } from '../audit/recordAuditEntry.js';
import { endUserAuthSessions } from '../auth/authSessions.js';
import { buildAccountKey, findActiveAccount } from '../auth/findAccount.js';
import { mailSignInCodeJob } from '../auth/mailSignInCodeJob.js';
import type { AccountReference } from '../auth/schemas.js';
import { calculateCodeExpiry, createSignInCode } from '../auth/signInCodes.js';
import { assertCanManageRoles } from './accountGuards.js';
import { getUserForUpdate } from './userQueries.js';

export function issueSignInCode(context: UserContext, userId: string) {
  return runInTransaction(context, async (context) => {
    const user = await getUserForUpdate(context, userId);
    assertCanManageRoles(context.currentUser, user.roles);
    if (!user.active) throw new ApiError('user_inactive', `userId=${userId} is deactivated`);

    const isInvitation = user.lastSignInAt === null;
    const isMailed = user.email !== null && context.mailer !== null;
    if (isMailed) {
      await mailSignInCodeJob.enqueue(context, { userId, isInvitation });
      await recordAuditEntry(context, { action: 'account.code_mailed', subjectId: userId });
    }
    // A displayed code lets its issuer sign in as the user, so an account in use gets mail only.
    if (isMailed && !isInvitation)
      return { code: null, expiresAt: calculateCodeExpiry(context.now, isInvitation), isMailed };

    const signInCode = await createSignInCode(context, user, { kind: 'displayed', isInvitation });
    await endUserAuthSessions(context, userId, context.currentUser.authSessionId);
    await recordAuditEntry(context, { action: 'account.code_displayed', subjectId: userId });
    return { ...signInCode, isMailed };
  });
}

export function issueAdminCode(context: Context, reference: AccountReference) {
  return runInTransaction(context, async (context) => {
    const admin = await findActiveAccount(context, reference);
    if (!admin?.roles.includes('admin')) {
      throw new ApiError(
        'not_found',
        `No active admin with identifier=${reference.identifier} in orgCode=${reference.orgCode}`,
      );
    }
    await endUserAuthSessions(context, admin.id);
    await context.rateLimiters.accountFailures.delete(buildAccountKey(reference));
    await recordSystemAuditEntry(context, admin.orgId, {
      action: 'account.code_displayed',
      subjectId: admin.id,
    });
    return createSignInCode(context, admin, { kind: 'displayed', isInvitation: false });
  });
}
