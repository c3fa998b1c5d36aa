import { and, eq, gt, gte, lt, or } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { workSessions } from '../../db/schema/timesheets.js';
import { buildScopeCondition, buildTeamCondition } from '../../http/scope.js';
import {
  addDaysToDate,
  addMs,
  getLocalDate,
  getStartOfDate,
  MINUTE_MS,
  type LocalDate,
} from '../../utils/time.js';
import { ATTENDANCE_LIMITS } from '../timesheets/limits.js';
import { getSessionStatus, getShiftAttendance } from './getShiftAttendance.js';

const nameColumns = { displayName: users.displayName, normalizedName: users.normalizedName };

function buildUserCondition(
  { currentUser }: UserContext,
  table: { orgId: PgColumn; userId: PgColumn },
  teamId: string | undefined,
) {
  return and(
    eq(table.orgId, currentUser.orgId),
    buildScopeCondition(currentUser, 'attendance.view', table.userId),
    teamId ? buildTeamCondition(teamId, table.userId) : undefined,
  );
}

/** Includes the previous day's shifts whose check-out deadline falls on `date`. */
function loadShifts(context: UserContext, date: LocalDate, teamId: string | undefined) {
  const getDayStart = (dayOffset: number) =>
    getStartOfDate(addDaysToDate(date, dayOffset), context.currentUser.timezone);
  const { id, userId, siteId, start, end } = shifts;
  const earliestEnd = addMs(getDayStart(0), -ATTENDANCE_LIMITS.checkOutDeadlineMin * MINUTE_MS);
  return context.db
    .select({ id, userId, siteId, start, end, ...nameColumns })
    .from(shifts)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        buildUserCondition(context, shifts, teamId),
        eq(shifts.status, 'published'),
        gte(start, getDayStart(-1)),
        lt(start, getDayStart(1)),
        gt(end, earliestEnd),
      ),
    );
}

function loadSessions(context: UserContext, date: LocalDate, teamId: string | undefined) {
  const { id, userId, siteId, shiftId, status, checkInAt, checkOutAt, deadline, breaks } = workSessions;
  const dayStart = getStartOfDate(date, context.currentUser.timezone);
  const reachesDate = and(eq(workSessions.date, addDaysToDate(date, -1)), gt(deadline, dayStart));
  return context.db
    .select({
      id,
      userId,
      siteId,
      shiftId,
      status,
      checkInAt,
      checkOutAt,
      deadline,
      breaks,
      date: workSessions.date,
      ...nameColumns,
    })
    .from(workSessions)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(buildUserCondition(context, workSessions, teamId), or(eq(workSessions.date, date), reachesDate)),
    )
    .orderBy(checkInAt);
}

/** One row per shift and per unscheduled work session. Today also has yesterday's that are still running. */
export async function loadMonitorRows(context: UserContext, date: LocalDate, teamId?: string) {
  const {
    now,
    currentUser: { timezone },
  } = context;
  const [allShifts, allSessions] = await Promise.all([
    loadShifts(context, date, teamId),
    loadSessions(context, date, teamId),
  ]);
  const shiftsByUser = groupBy(allShifts, (shift) => shift.userId);
  const sessionsByUser = groupBy(allSessions, (session) => session.userId);
  const dayStart = getStartOfDate(date, timezone);
  const previousDate = addDaysToDate(date, -1);

  const shiftRows = allShifts.map((shift) => ({
    source: shift,
    date: shift.start < dayStart ? previousDate : date,
    shift: { start: shift.start, end: shift.end },
    ...getShiftAttendance(shift, shiftsByUser[shift.userId] ?? [], sessionsByUser[shift.userId] ?? [], now),
  }));
  const unscheduledRows = allSessions
    .filter((session) => session.shiftId === null)
    .map((session) => ({
      source: session,
      date: session.date,
      shift: null,
      sessions: [session],
      status: getSessionStatus(session, now),
      lateMin: null,
    }));

  const isToday = date === getLocalDate(now, timezone);
  return [...shiftRows, ...unscheduledRows].filter((row) => {
    const isRunning =
      row.status === 'on_shift' || row.status === 'on_break' || (row.shift !== null && row.shift.end > now);
    return row.date === date || (isToday && isRunning);
  });
}

export type MonitorRow = Awaited<ReturnType<typeof loadMonitorRows>>[number];
