import { and, eq, gte, notExists } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { credentials } from '../../db/schema/auth.js';
import { buildScopeCondition } from '../../http/scope.js';
import { recordAuditEntries } from '../audit/recordAuditEntry.js';
import { mailSignInCodeJob } from '../auth/mailSignInCodeJob.js';
import { createSignInCodes } from '../auth/signInCodes.js';
import { canManageRoles } from './accountGuards.js';

interface InviteeFilter {
  createdSince?: Date;
}

/** The active users who have never signed in, and whom the current user may invite. */
async function listInvitees({ db, currentUser }: UserContext, { createdSince }: InviteeFilter) {
  const rows = await db
    .select()
    .from(users)
    .where(
      and(
        eq(users.orgId, currentUser.orgId),
        buildScopeCondition(currentUser, 'account.manage', users.id),
        eq(users.active, true),
        createdSince && gte(users.createdAt, createdSince),
        notExists(db.select().from(credentials).where(eq(credentials.userId, users.id))),
      ),
    );
  return rows.filter((user) => canManageRoles(currentUser, user.roles));
}

function isMailable({ mailer }: Context, user: { email: string | null }): boolean {
  return mailer !== null && user.email !== null;
}

export async function countInvitees(context: UserContext, filter: InviteeFilter) {
  const invitees = await listInvitees(context, filter);
  return {
    totalCount: invitees.length,
    mailableCount: invitees.filter((user) => isMailable(context, user)).length,
  };
}

export function mailInvitations(context: UserContext, filter: InviteeFilter) {
  return runInTransaction(context, async (context) => {
    const recipients = (await listInvitees(context, filter)).filter((user) => isMailable(context, user));
    await mailSignInCodeJob.enqueue(
      context,
      ...recipients.map(({ id }) => ({ userId: id, isInvitation: true })),
    );
    await recordAuditEntries(
      context,
      recipients.map(({ id }) => ({ action: 'account.code_mailed', subjectId: id })),
    );
    return { mailedCount: recipients.length };
  });
}

export function issueInvitationCodes(
  context: UserContext,
  filter: InviteeFilter & { excludesMailable: boolean },
) {
  return runInTransaction(context, async (context) => {
    const invitees = (await listInvitees(context, filter)).filter(
      (user) => !(filter.excludesMailable && isMailable(context, user)),
    );
    const { codes, expiresAt } = await createSignInCodes(context, sortBy(invitees, ['normalizedName']), {
      kind: 'displayed',
      isInvitation: true,
    });
    await recordAuditEntries(
      context,
      invitees.map(({ id }) => ({ action: 'account.code_displayed', subjectId: id })),
    );
    return {
      expiresAt,
      codes: codes.map(({ user: { displayName, username, email }, code }) => ({
        displayName,
        username,
        email,
        code,
      })),
    };
  });
}
