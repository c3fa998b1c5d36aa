import { and, between, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { attendanceExceptions, timesheets, type ExceptionKind } from '../../db/schema/timesheets.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { buildScopeCondition, requireUserInScope } from '../../http/scope.js';
import type { TimesheetQuery } from './schemas.js';

export async function listTimesheets(
  context: UserContext,
  { from, to, userId, cursor, limit }: TimesheetQuery,
) {
  const { db, currentUser } = context;
  if (userId && userId !== currentUser.id) await requireUserInScope(context, 'attendance.view', userId);

  const openExceptionKinds = db
    .selectDistinct({ kind: attendanceExceptions.kind })
    .from(attendanceExceptions)
    .where(
      and(
        eq(attendanceExceptions.userId, timesheets.userId),
        eq(attendanceExceptions.date, timesheets.date),
        eq(attendanceExceptions.status, 'open'),
      ),
    );
  const rows = await db
    .select({
      ...getTableColumns(timesheets),
      overtimeMin: sql<number>`${timesheets.dailyOvertimeMin} + ${timesheets.weeklyOvertimeMin}`,
      openExceptionKinds: sql<ExceptionKind[]>`array${openExceptionKinds}::text[]`,
    })
    .from(timesheets)
    .where(
      and(
        eq(timesheets.orgId, currentUser.orgId),
        between(timesheets.date, from, to),
        userId
          ? eq(timesheets.userId, userId)
          : or(
              eq(timesheets.userId, currentUser.id),
              buildScopeCondition(currentUser, 'attendance.view', timesheets.userId),
            ),
        buildCursorCondition([timesheets.date, timesheets.userId], cursor),
      ),
    )
    .orderBy(timesheets.date, timesheets.userId)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.date, row.userId]);
}
