import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction, type Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { hrRecords } from '../../db/schema/hr.js';
import { shifts } from '../../db/schema/shifts.js';
import { workSessions } from '../../db/schema/timesheets.js';
import { ApiError } from '../../http/errors.js';
import { defineJob } from '../../jobs/defineJob.js';
import { listOrganizationDates } from '../../jobs/listOrganizationDates.js';
import { addMs, getStartOfDate, MINUTE_MS, type LocalDate } from '../../utils/time.js';
import { deactivateAccount } from '../accounts/accountStatus.js';
import { recordSystemAuditEntry } from '../audit/recordAuditEntry.js';
import { cancelRunOnTermination } from '../onboarding/runs/runStatus.js';
import { cancelShiftsAfter } from '../shifts/cancelShiftsAfter.js';
import { unassignOpenTickets } from '../tickets/assignTicket.js';
import { ATTENDANCE_LIMITS } from '../timesheets/limits.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';

function listDueUsers({ db }: Context, userCondition: SQL, today: LocalDate) {
  return db
    .select({ id: users.id, orgId: users.orgId, roles: users.roles })
    .from(users)
    .innerJoin(hrRecords, eq(hrRecords.userId, users.id))
    .where(and(userCondition, eq(users.active, true), lt(hrRecords.lastWorkingDate, today)));
}

/** True until the check-out deadline of each shift that started before `dayStart`. */
async function hasUnfinishedShift({ db, now }: Context, userId: string, dayStart: Date): Promise<boolean> {
  const earliestEnd = addMs(now, -ATTENDANCE_LIMITS.checkOutDeadlineMin * MINUTE_MS);
  const isUnfinished = and(
    eq(shifts.status, 'published'),
    lt(shifts.start, dayStart),
    gt(shifts.end, earliestEnd),
  );
  return (await db.$count(shifts, and(eq(shifts.userId, userId), isUnfinished))) > 0;
}

/** True until the deadline of an open work session, scheduled or not, that is dated before `today`. */
async function hasOpenSession({ db, now }: Context, userId: string, today: LocalDate): Promise<boolean> {
  const isOpen = and(
    eq(workSessions.status, 'open'),
    lt(workSessions.date, today),
    gt(workSessions.deadline, now),
  );
  return (await db.$count(workSessions, and(eq(workSessions.userId, userId), isOpen))) > 0;
}

function deactivateDueUser(
  context: Context,
  userId: string,
  today: LocalDate,
  timezone: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    // Read again under the lock, because HR can withdraw the departure concurrently.
    await lockUsers(context, eq(users.id, userId));
    const [user] = await listDueUsers(context, eq(users.id, userId), today);
    // A check-out after deactivation is rejected, so the last day's night shift must end first.
    if (!user || (await hasUnfinishedShift(context, userId, getStartOfDate(today, timezone)))) return;
    if (await hasOpenSession(context, userId, today)) return;
    await deactivateAccount(context, user);
    await unassignOpenTickets(context, user);
    await cancelShiftsAfter(context, user, context.now);
    await cancelRunOnTermination(context, userId);
    await recordSystemAuditEntry(context, user.orgId, { action: 'account.deactivated', subjectId: userId });
  });
}

const deactivateTerminatedUsersJob = defineJob({
  name: 'deactivate_terminated_users',
  // Every time zone's midnight falls on a quarter hour.
  schedule: '*/15 * * * *',
  payloadSchema: z.unknown(),
  async handle(context) {
    for (const { orgId, today, timezone } of await listOrganizationDates(context)) {
      for (const { id: userId } of await listDueUsers(context, eq(users.orgId, orgId), today)) {
        await deactivateDueUser(context, userId, today, timezone).catch((error: unknown) => {
          // A refusal such as last_admin must not block other users. The next run tries again.
          if (!(error instanceof ApiError)) throw error;
          context.logger.warn({ userId, code: error.code }, 'Scheduled deactivation refused');
        });
      }
    }
  },
});

export const EMPLOYMENT_JOBS = [deactivateTerminatedUsersJob];
