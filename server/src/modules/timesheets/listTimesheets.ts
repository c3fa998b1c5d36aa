import { and, between, eq, exists, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import {
  attendanceExceptions,
  timesheets,
  workSessions,
  type ExceptionKind,
} from '../../db/schema/timesheets.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { buildScopeCondition, requireUserInScope } from '../../http/scope.js';
import { buildLockedCondition } from './periodLocks.js';
import type { Timesheet, TimesheetQuery } from './schemas.js';

export function selectTimesheets({ db, currentUser }: UserContext, condition: SQL | undefined) {
  const matchOpenRows = (table: typeof attendanceExceptions | typeof workSessions) =>
    and(eq(table.userId, timesheets.userId), eq(table.date, timesheets.date), sql`${table.status} = 'open'`);
  const openExceptionKinds = db
    .selectDistinct({ kind: attendanceExceptions.kind })
    .from(attendanceExceptions)
    .where(matchOpenRows(attendanceExceptions));
  const { orgId, isApproved, ...columns } = getTableColumns(timesheets);
  return db
    .select({
      ...columns,
      status: sql<
        Timesheet['status']
      >`case when ${buildLockedCondition(timesheets)} then 'locked' when ${isApproved} then 'approved' else 'open' end`,
      overtimeMin: sql<number>`${timesheets.dailyOvertimeMin} + ${timesheets.weeklyOvertimeMin}`,
      openExceptionKinds: sql<ExceptionKind[]>`array${openExceptionKinds}::text[]`,
      hasOpenSession: exists(
        db.select({ id: workSessions.id }).from(workSessions).where(matchOpenRows(workSessions)),
      ).mapWith(Boolean),
    })
    .from(timesheets)
    .where(and(eq(orgId, currentUser.orgId), condition))
    .orderBy(timesheets.date, timesheets.userId);
}

export async function listTimesheets(
  context: UserContext,
  { from, to, userId, cursor, limit }: TimesheetQuery,
) {
  const { currentUser } = context;
  if (userId && userId !== currentUser.id) await requireUserInScope(context, 'attendance.view', userId);
  const userCondition = userId
    ? eq(timesheets.userId, userId)
    : or(
        eq(timesheets.userId, currentUser.id),
        buildScopeCondition(currentUser, 'attendance.view', timesheets.userId),
      );
  const cursorCondition = buildCursorCondition([timesheets.date, timesheets.userId], cursor);
  const rows = await selectTimesheets(
    context,
    and(between(timesheets.date, from, to), userCondition, cursorCondition),
  ).limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.date, row.userId]);
}
