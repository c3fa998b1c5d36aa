import { and, between, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { periodLocks } from '../../db/schema/timesheets.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { listDates } from '../../utils/time.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import { getLockChecklist } from './getLockChecklist.js';
import { raiseOverdueExceptions } from './raiseOverdueExceptions.js';
import { lockUsers } from './recalculateTimesheets.js';
import type { LockInput, UnlockInput } from './schemas.js';

export function lockPeriod(context: UserContext, { from, to, isConfirmed }: LockInput): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { orgId, id: lockedBy } = context.currentUser;
    // Every write to attendance holds its user's lock, so none is in progress after this.
    await lockUsers(context, eq(users.orgId, orgId));
    await raiseOverdueExceptions(context, orgId);

    const { lockableTo, unapprovedDayCount, openExceptionCount, pendingRequestCount } =
      await getLockChecklist(context, {
        from,
        to,
      });
    if (lockableTo !== to)
      throw createFieldError(
        'period_not_finished',
        'to',
        `to=${to} is after the last lockable date ${lockableTo}`,
      );
    if (unapprovedDayCount + openExceptionCount + pendingRequestCount > 0 && !isConfirmed) {
      throw new ApiError(
        'lock_not_confirmed',
        `isConfirmed is required with unapprovedDayCount=${unapprovedDayCount} openExceptionCount=${openExceptionCount} pendingRequestCount=${pendingRequestCount}`,
      );
    }

    await context.db
      .insert(periodLocks)
      .values(listDates(from, to).map((date) => ({ orgId, date, lockedBy, lockedAt: context.now })))
      .onConflictDoNothing();
    const changes = listFieldChanges({}, { from, to, unapprovedDayCount, openExceptionCount });
    await recordAuditEntry(context, { action: 'period.locked', subjectId: orgId, changes });
  });
}

export function unlockPeriod(context: UserContext, input: UnlockInput): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { orgId } = context.currentUser;
    const rows = await context.db
      .delete(periodLocks)
      .where(and(eq(periodLocks.orgId, orgId), between(periodLocks.date, input.from, input.to)))
      .returning();
    if (rows.length > 0)
      await recordAuditEntry(context, {
        action: 'period.unlocked',
        subjectId: orgId,
        changes: listFieldChanges({}, input),
      });
  });
}
