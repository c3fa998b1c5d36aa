import { or, and, between, eq, gt, gte, min, not, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { correctionRequests } from '../../db/schema/attendance.js';
import { shifts } from '../../db/schema/shifts.js';
import { attendanceExceptions, timesheets, workSessions } from '../../db/schema/timesheets.js';
import { buildScopeCondition } from '../../http/scope.js';
import { addDaysToDate, addMs, getLocalDate, getStartOfDate, type LocalDate } from '../../utils/time.js';
import { MARGIN_MS } from './loadAttendanceWindow.js';
import { buildLockedCondition, loadLockedDates } from './periodLocks.js';
import type { DateRange } from './schemas.js';

const MAX_LISTED_DAY_COUNT = 200;

type DayTable = typeof timesheets | typeof attendanceExceptions | typeof correctionRequests;

/** Today, or an earlier date of the range whose shift or work session is still running. */
async function findFirstRunningDate(
  { db, now, currentUser: { orgId, timezone } }: UserContext,
  from: LocalDate,
): Promise<LocalDate> {
  const today = getLocalDate(now, timezone);
  const sessionRows = await db
    .select({ date: min(workSessions.date) })
    .from(workSessions)
    .where(
      and(
        eq(workSessions.orgId, orgId),
        gte(workSessions.date, from),
        eq(workSessions.status, 'open'),
        gt(workSessions.deadline, now),
      ),
    );
  const shiftRows = await db
    .select({ start: min(shifts.start) })
    .from(shifts)
    .where(
      and(
        eq(shifts.orgId, orgId),
        gte(shifts.start, getStartOfDate(from, timezone)),
        eq(shifts.status, 'published'),
        // Bounds the index scan; a running shift began at most a day ago.
        gt(shifts.start, addMs(now, -MARGIN_MS)),
        gt(shifts.end, now),
      ),
    );
  const dates = [
    getSingleRow(sessionRows).date ?? today,
    getLocalDate(getSingleRow(shiftRows).start ?? now, timezone),
  ];
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest), today);
}

async function listUnresolvedDays({ db, currentUser }: UserContext, { from, to }: DateRange) {
  const isInRange = (table: DayTable) =>
    and(
      eq(table.orgId, currentUser.orgId),
      or(
        buildScopeCondition(currentUser, 'period.lock', table.userId),
        buildScopeCondition(currentUser, 'period.unlock', table.userId),
      ),
      between(table.date, from, to),
      not(buildLockedCondition(table)),
    );
  const isUnapproved = and(isInRange(timesheets), not(timesheets.isApproved));
  const isOpenException = and(isInRange(attendanceExceptions), eq(attendanceExceptions.status, 'open'));
  const isPendingRequest = and(isInRange(correctionRequests), eq(correctionRequests.status, 'pending'));
  const selectDays = (
    table: DayTable,
    cause: 'exception' | 'request' | 'unapproved',
    condition: SQL | undefined,
  ) =>
    db
      .select({ userId: table.userId, date: table.date, cause: sql<string>`${cause}::text`.as('cause') })
      .from(table)
      .where(condition);
  const days = selectDays(attendanceExceptions, 'exception', isOpenException)
    .unionAll(selectDays(correctionRequests, 'request', isPendingRequest))
    .unionAll(selectDays(timesheets, 'unapproved', isUnapproved))
    .as('days');
  const unresolvedDays = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      date: days.date,
      openExceptionCount: sql<number>`count(*) filter (where cause = 'exception')::int`,
      pendingRequestCount: sql<number>`count(*) filter (where cause = 'request')::int`,
    })
    .from(days)
    .innerJoin(users, eq(users.id, days.userId))
    .groupBy(users.id, days.date)
    .orderBy(sql`every(cause = 'unapproved')`, days.date, users.normalizedName)
    .limit(MAX_LISTED_DAY_COUNT);
  return {
    unresolvedDays,
    unapprovedDayCount: await db.$count(timesheets, isUnapproved),
    openExceptionCount: await db.$count(attendanceExceptions, isOpenException),
    pendingRequestCount: await db.$count(correctionRequests, isPendingRequest),
  };
}

export async function getLockChecklist(context: UserContext, { from, to }: DateRange) {
  const lastFinishedDate = addDaysToDate(await findFirstRunningDate(context, from), -1);
  const lockableTo = to < lastFinishedDate ? to : lastFinishedDate;
  const lockedDates = await loadLockedDates(context, context.currentUser.orgId, from);
  return {
    lockableTo: lockableTo >= from ? lockableTo : null,
    lockedDates: [...lockedDates].filter((date) => date <= to).sort(),
    ...(await listUnresolvedDays(context, { from, to: lockableTo })),
  };
}
