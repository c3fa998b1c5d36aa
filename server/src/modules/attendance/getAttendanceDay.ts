import { and, eq, ne } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { correctionRequests } from '../../db/schema/attendance.js';
import { attendanceExceptions, timesheets } from '../../db/schema/timesheets.js';
import { requireUserInScope } from '../../http/scope.js';
import type { LocalDate } from '../../utils/time.js';
import { selectTimesheets } from '../timesheets/listTimesheets.js';
import { loadAttendanceWindow } from '../timesheets/loadAttendanceWindow.js';
import { getPolicyDate } from '../timesheets/policyCalendar.js';
import { buildReviewCondition } from '../timesheets/reviewScope.js';
import { selectCorrectionRequests } from './correctionRequests.js';
import { selectExceptions } from './exceptionQueries.js';
import { listDayEvents } from './listDayEvents.js';

export async function getAttendanceDay(
  context: UserContext,
  { userId, date }: { userId: string; date: LocalDate },
) {
  const { db, currentUser } = context;
  const canReview =
    (await db.$count(users, and(eq(users.id, userId), await buildReviewCondition(context, users.id)))) > 0;
  const user =
    userId === currentUser.id
      ? currentUser
      : await requireUserInScope(context, canReview ? 'attendance.correct' : 'attendance.view', userId);
  const matchDay = (table: { userId: PgColumn; date: PgColumn }) =>
    and(eq(table.userId, userId), eq(table.date, date));
  const window = await loadAttendanceWindow(context, user, new Date(date));
  const [timesheet] = await selectTimesheets(context, matchDay(timesheets));
  return {
    userId,
    date,
    canReview,
    displayName: user.displayName,
    isLocked: window.lockedDates.has(date),
    timesheet: timesheet ?? null,
    shifts: window.shifts.filter((shift) => getPolicyDate(window.policies, shift.start) === date),
    events: await listDayEvents(context, window, date),
    exceptions: await selectExceptions(
      context,
      and(matchDay(attendanceExceptions), ne(attendanceExceptions.status, 'resolved')),
    ),
    correctionRequests: await selectCorrectionRequests(context, matchDay(correctionRequests)),
  };
}
