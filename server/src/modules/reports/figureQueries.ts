import {
  and,
  between,
  eq,
  gt,
  gte,
  lt,
  lte,
  ne,
  notExists,
  or,
  sql,
  sum,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { queryBuilder } from '../../db/connection.js';
import { correctionRequests } from '../../db/schema/attendance.js';
import { shifts } from '../../db/schema/shifts.js';
import { attendanceExceptions, timesheets } from '../../db/schema/timesheets.js';
import { addDaysToDate, getStartOfDate, listDates, type LocalDate } from '../../utils/time.js';
import { findPolicyForDate, type PolicyHistory } from '../timesheets/policyCalendar.js';
import { loadPolicies } from '../timesheets/policyQueries.js';
import { ZERO_FIGURES } from './figures.js';
import { buildUserCondition } from './reportScope.js';
import type { ExportQuery, FigureKey, ReportFilter } from './schemas.js';

/** `day` is one employee's date, and `date` covers all employees. */
type Grouping = NonNullable<ExportQuery['groupBy']> | 'date';

/** The positions of `userId` and `date` in a selection. */
const KEY_POSITIONS = sql`1, 2`;

const countRows = (...conditions: (SQL | undefined)[]) => sql`count(*) filter (where ${and(...conditions)})`;

/** The columns of each union branch. A key outside `grouping` is null, and a figure that `values` omits is 0. */
function buildSelection(
  grouping: Grouping,
  keys: { userId: SQLWrapper; date: SQLWrapper },
  values: Partial<Record<FigureKey, SQL>>,
) {
  return {
    userId: sql`(${grouping === 'date' ? null : keys.userId})::uuid`.as('figure_user_id'),
    date: sql`(${grouping === 'employee' ? null : keys.date})::date`.as('figure_date'),
    ...mapValues(ZERO_FIGURES, (_, key) => sql<number>`(${values[key] ?? sql`0`})::int`.as(key)),
  };
}

function selectTimesheetFigures(context: UserContext, filter: ReportFilter, grouping: Grouping) {
  const { date, workedMin, breakMin, dailyOvertimeMin, weeklyOvertimeMin, late, isApproved } = timesheets;
  const overtimeMin = sql`(${sum(dailyOvertimeMin)} + ${sum(weeklyOvertimeMin)})`;
  const selection = buildSelection(grouping, timesheets, {
    workedMin: sum(workedMin),
    breakMin: sum(breakMin),
    dailyOvertimeMin: sum(dailyOvertimeMin),
    weeklyOvertimeMin: sum(weeklyOvertimeMin),
    overtimeMin,
    regularMin: sql`${sum(workedMin)} - ${overtimeMin}`,
    workedDayCount: countRows(gt(workedMin, 0)),
    lateDayCount: countRows(eq(late, true)),
    approvedDayCount: countRows(eq(isApproved, true)),
    unresolvedDayCount: countRows(eq(isApproved, false)),
  });
  return context.db
    .select(selection)
    .from(timesheets)
    .where(and(buildUserCondition(context, timesheets, filter), between(date, filter.from, filter.to)))
    .groupBy(KEY_POSITIONS);
}

/** A day with an unapproved timesheet is already counted by `selectTimesheetFigures`. */
function lacksUnapprovedTimesheet({ userId, date }: { userId: PgColumn; date: PgColumn }): SQL {
  const approvalQuery = queryBuilder
    .select({ isApproved: timesheets.isApproved })
    .from(timesheets)
    .where(and(eq(timesheets.userId, userId), eq(timesheets.date, date)));
  return sql`${approvalQuery} is not false`;
}

function selectExceptionFigures(context: UserContext, filter: ReportFilter, grouping: Grouping) {
  const { userId, date, kind, status, decision } = attendanceExceptions;
  const isOpen = eq(status, 'open');
  const isDecided = eq(status, 'decided');
  const isAbsence = and(eq(kind, 'absent'), ne(status, 'resolved'));
  const selection = buildSelection(grouping, attendanceExceptions, {
    absenceCount: countRows(isAbsence),
    sickCount: countRows(isDecided, eq(decision, 'sick')),
    leaveCount: countRows(isDecided, eq(decision, 'leave')),
    unexcusedCount: countRows(isDecided, eq(decision, 'unexcused')),
    undecidedCount: countRows(isAbsence, isOpen),
    openExceptionCount: countRows(isOpen),
    unresolvedDayCount: sql`bool_or(${isOpen}) and ${lacksUnapprovedTimesheet(attendanceExceptions)}`,
  });
  return context.db
    .select(selection)
    .from(attendanceExceptions)
    .where(
      and(
        buildUserCondition(context, attendanceExceptions, filter),
        between(date, filter.from, filter.to),
        or(isOpen, isAbsence),
      ),
    )
    .groupBy(userId, date);
}

/** The days that only a pending correction request leaves unresolved. */
function selectRequestFigures(context: UserContext, filter: ReportFilter, grouping: Grouping) {
  const { userId, date, status } = correctionRequests;
  const openExceptions = queryBuilder
    .select({ id: attendanceExceptions.id })
    .from(attendanceExceptions)
    .where(
      and(
        eq(attendanceExceptions.userId, userId),
        eq(attendanceExceptions.date, date),
        eq(attendanceExceptions.status, 'open'),
      ),
    );
  return context.db
    .select(buildSelection(grouping, correctionRequests, { unresolvedDayCount: sql`1` }))
    .from(correctionRequests)
    .where(
      and(
        buildUserCondition(context, correctionRequests, filter),
        between(date, filter.from, filter.to),
        eq(status, 'pending'),
        lacksUnapprovedTimesheet(correctionRequests),
        notExists(openExceptions),
      ),
    )
    .groupBy(userId, date);
}

function selectShiftFigures(
  context: UserContext,
  filter: ReportFilter,
  grouping: Grouping,
  policies: PolicyHistory,
) {
  const { userId, start, end, unpaidBreakMin, status } = shifts;
  const getDayStart = (date: LocalDate) => getStartOfDate(date, findPolicyForDate(policies, date).timezone);
  const buildEpochMinute = (instant: SQLWrapper) => sql`floor(date_part('epoch', ${instant}) / 60)`;
  // Day boundaries come from the policy history, because the time zone can change within the period.
  const dayStarts = sql.param(listDates(filter.from, filter.to).map(getDayStart));
  const date = sql`${filter.from}::date + width_bucket(${start}, ${dayStarts}::timestamptz[]) - 1`;
  const plannedMin = sql`${buildEpochMinute(end)} - ${buildEpochMinute(start)} - ${unpaidBreakMin}`;
  return context.db
    .select(buildSelection(grouping, { userId, date }, { plannedMin: sum(plannedMin) }))
    .from(shifts)
    .where(
      and(
        // A false constant makes PostgreSQL skip the scan.
        sql`${filter.type === 'attendance'}`,
        buildUserCondition(context, shifts, filter),
        eq(status, 'published'),
        gte(start, getDayStart(filter.from)),
        lt(start, getDayStart(addDaysToDate(filter.to, 1))),
        lte(start, context.now),
      ),
    )
    .groupBy(KEY_POSITIONS);
}

/** The screen, the exports and Home all read these two queries, so their figures agree. */
export async function buildFigureQueries(context: UserContext, query: ExportQuery) {
  const { db, currentUser } = context;
  const policies = await loadPolicies(context, currentUser.orgId);
  const selectSums = <RowDate extends LocalDate | null>(grouping: Grouping) => {
    const source = unionAll(
      selectTimesheetFigures(context, query, grouping),
      selectExceptionFigures(context, query, grouping),
      selectRequestFigures(context, query, grouping),
      selectShiftFigures(context, query, grouping, policies),
    ).as('source');
    return db
      .select({
        userId: sql<string>`${source.userId}`.as('row_user_id'),
        date: sql<RowDate>`${source.date}`.as('row_date'),
        figures: mapValues(ZERO_FIGURES, (_, key) => sql<number>`sum(${source[key]})::int`.as(key)),
      })
      .from(source)
      .groupBy(KEY_POSITIONS);
  };
  const dateSums = selectSums<LocalDate>('date').as('date_sums');
  return {
    /** One row per date that has any record. */
    dayQuery: db
      .select({ date: dateSums.date, figures: dateSums.figures })
      .from(dateSums)
      .orderBy(dateSums.date),
    /** One row per employee, or per employee and date. */
    rowQuery: selectSums(query.groupBy ?? 'employee'),
  };
}
