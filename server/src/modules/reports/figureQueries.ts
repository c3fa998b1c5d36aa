import { and, between, eq, gte, lt, lte, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { shifts } from '../../db/schema/shifts.js';
import { attendanceExceptions, timesheets } from '../../db/schema/timesheets.js';
import { addDaysToDate, getStartOfDate, listDates, type LocalDate } from '../../utils/time.js';
import { findPolicyForDate, type PolicyHistory } from '../timesheets/policyCalendar.js';
import { loadPolicies } from '../timesheets/policyQueries.js';
import { ZERO_FIGURES } from './figures.js';
import { buildUserCondition } from './reportScope.js';
import type { ExportQuery, FigureKey, ReportFilter } from './schemas.js';

/** The columns of each union branch. A figure that `values` omits is 0, and a condition counts as 0 or 1. */
function buildSelection(userId: SQLWrapper, date: SQLWrapper, values: Partial<Record<FigureKey, SQLWrapper>>) {
  return {
    userId: sql<string>`${userId}`.as('figure_user_id'),
    date: sql<LocalDate>`${date}`.as('figure_date'),
    ...mapValues(ZERO_FIGURES, (_, key) => sql<number>`(${values[key] ?? sql`0`})::int`.as(key)),
  };
}

function selectTimesheetFigures(context: UserContext, filter: ReportFilter) {
  const { userId, date, workedMin, breakMin, dailyOvertimeMin, weeklyOvertimeMin, late, isApproved } = timesheets;
  const selection = buildSelection(userId, date, {
    workedMin,
    breakMin,
    dailyOvertimeMin,
    weeklyOvertimeMin,
    overtimeMin: sql`${dailyOvertimeMin} + ${weeklyOvertimeMin}`,
    regularMin: sql`${workedMin} - ${dailyOvertimeMin} - ${weeklyOvertimeMin}`,
    workedDayCount: sql`${workedMin} > 0`,
    lateDayCount: late,
    approvedDayCount: isApproved,
    unresolvedDayCount: sql`not ${isApproved}`,
  });
  return context.db
    .select(selection)
    .from(timesheets)
    .where(and(buildUserCondition(context, timesheets, filter), between(date, filter.from, filter.to)));
}

function selectExceptionFigures(context: UserContext, filter: ReportFilter) {
  const { userId, date, kind, status, decision } = attendanceExceptions;
  const countRows = (...conditions: (SQL | undefined)[]) => sql`count(*) filter (where ${and(...conditions)})`;
  const isOpen = eq(status, 'open');
  const isDecided = eq(status, 'decided');
  const isAbsence = and(eq(kind, 'absent'), ne(status, 'resolved'));
  const approvalQuery = context.db
    .select({ isApproved: timesheets.isApproved })
    .from(timesheets)
    .where(and(eq(timesheets.userId, userId), eq(timesheets.date, date)));
  const selection = buildSelection(userId, date, {
    absenceCount: countRows(isAbsence),
    sickCount: countRows(isDecided, eq(decision, 'sick')),
    leaveCount: countRows(isDecided, eq(decision, 'leave')),
    unexcusedCount: countRows(isDecided, eq(decision, 'unexcused')),
    undecidedCount: countRows(isAbsence, isOpen),
    openExceptionCount: countRows(isOpen),
    // A day with an unapproved timesheet is already counted by selectTimesheetFigures.
    unresolvedDayCount: sql`bool_or(${isOpen}) and ${approvalQuery} is not false`,
  });
  return context.db
    .select(selection)
    .from(attendanceExceptions)
    .where(and(buildUserCondition(context, attendanceExceptions, filter), between(date, filter.from, filter.to), or(isOpen, isAbsence)))
    .groupBy(userId, date);
}

function selectShiftFigures(context: UserContext, filter: ReportFilter, policies: PolicyHistory) {
  const { userId, start, end, unpaidBreakMin, status } = shifts;
  const getDayStart = (date: LocalDate) => getStartOfDate(date, findPolicyForDate(policies, date).timezone);
  const buildEpochMinute = (instant: SQLWrapper) => sql`floor(date_part('epoch', ${instant}) / 60)`;
  // Day boundaries come from the policy history, because the time zone can change within the period.
  const dayStarts = sql.param(listDates(filter.from, filter.to).map(getDayStart));
  const date = sql`${filter.from}::date + width_bucket(${start}, ${dayStarts}::timestamptz[]) - 1`;
  const plannedMin = sql`${buildEpochMinute(end)} - ${buildEpochMinute(start)} - ${unpaidBreakMin}`;
  return context.db
    .select(buildSelection(userId, date, { plannedMin }))
    .from(shifts)
    .where(
      and(
        sql`${filter.type === 'attendance'}`,
        buildUserCondition(context, shifts, filter),
        eq(status, 'published'),
        gte(start, getDayStart(filter.from)),
        lt(start, getDayStart(addDaysToDate(filter.to, 1))),
        lte(start, context.now),
      ),
    );
}

/** The screen, the exports and Home all read these two queries, so their figures agree. */
export async function buildFigureQueries(context: UserContext, query: ExportQuery) {
  const { db, currentUser } = context;
  const source = unionAll(
    selectTimesheetFigures(context, query),
    selectExceptionFigures(context, query),
    selectShiftFigures(context, query, await loadPolicies(context, currentUser.orgId)),
  ).as('source');
  const figures = mapValues(ZERO_FIGURES, (_, key) => sql<number>`sum(${source[key]})::int`.as(key));
  const userId = sql<string>`${source.userId}`;
  const date = sql<LocalDate>`${source.date}`;
  const rowDate: SQL<LocalDate | null> = query.groupBy === 'day' ? date : sql`null::date`;
  return {
    /** One row per date that has any record. */
    dayQuery: db.select({ date, figures }).from(source).groupBy(date).orderBy(date),
    /** One row per employee, or per employee and date. */
    rowQuery: db
      .select({ userId: userId.as('row_user_id'), date: rowDate.as('row_date'), figures })
      .from(source)
      .groupBy(userId, rowDate),
  };
}
