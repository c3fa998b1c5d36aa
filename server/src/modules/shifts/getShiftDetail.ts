import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { timesheets, workSessions } from '../../db/schema/timesheets.js';
import { ApiError } from '../../http/errors.js';
import { buildScopeCondition } from '../../http/scope.js';
import { addMs, getLocalDate, MINUTE_MS, type LocalDate } from '../../utils/time.js';
import { getPolicyDate, getWeekStart } from '../timesheets/policyCalendar.js';
import { loadPolicies } from '../timesheets/policyQueries.js';
import { loadScheduleRows } from './getSchedule.js';
import { selectMembers } from './scheduleMembers.js';
import { MAX_SHIFT_MIN } from './schemas.js';
import { getShift, type Shift } from './shiftQueries.js';

const MAX_COLLEAGUE_COUNT = 50;

async function getAssigneeAccess({ db, currentUser }: UserContext, userId: string) {
  const rows = await db
    .select({
      assignee: { id: users.id, displayName: users.displayName },
      canPlan: sql<boolean>`${buildScopeCondition(currentUser, 'schedule.edit', users.id)}`,
      canMonitor: sql<boolean>`${buildScopeCondition(currentUser, 'attendance.view', users.id)}`,
    })
    .from(users)
    .where(eq(users.id, userId));
  return getSingleRow(rows);
}

/** The published shifts at the same site that overlap `shift`, longest overlap first. */
function listColleagues({ db }: UserContext, shift: Shift) {
  const { jobRole, start, end } = shifts;
  return db
    .select({ displayName: users.displayName, jobRole, start, end })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.userId))
    .where(
      and(
        eq(shifts.orgId, shift.orgId),
        eq(shifts.siteId, shift.siteId),
        eq(shifts.status, 'published'),
        ne(shifts.userId, shift.userId),
        // The lower bound limits the index scan.
        gt(start, addMs(shift.start, -MAX_SHIFT_MIN * MINUTE_MS)),
        lt(start, shift.end),
        gt(end, shift.start),
      ),
    )
    .orderBy(sql`least(${end}, ${shift.end}) - greatest(${start}, ${shift.start}) desc`, users.normalizedName)
    .limit(MAX_COLLEAGUE_COUNT);
}

async function getAttendance({ db }: UserContext, { id, userId }: Shift, date: LocalDate) {
  const [timesheet] = await db
    .select()
    .from(timesheets)
    .where(and(eq(timesheets.userId, userId), eq(timesheets.date, date)));
  return {
    workSessions: await db
      .select({ checkInAt: workSessions.checkInAt, checkOutAt: workSessions.checkOutAt })
      .from(workSessions)
      .where(and(eq(workSessions.userId, userId), eq(workSessions.shiftId, id)))
      .orderBy(workSessions.checkInAt),
    dayWorkedMin: timesheet?.workedMin ?? 0,
    dayBreakMin: timesheet?.breakMin ?? 0,
  };
}

async function listWarnings(context: UserContext, shift: Shift, weekStart: LocalDate) {
  const members = await selectMembers(context, weekStart, eq(users.id, shift.userId));
  const rows = await loadScheduleRows(context, members, weekStart);
  return rows
    .flatMap((row) => row.warnings)
    .filter(({ shiftId }) => shiftId === null || shiftId === shift.id);
}

export async function getShiftDetail(context: UserContext, id: string) {
  const { currentUser } = context;
  const shift = await getShift(context, id);
  const { assignee, canPlan, canMonitor } = await getAssigneeAccess(context, shift.userId);
  const canViewAttendance = canMonitor || shift.userId === currentUser.id;
  const isVisible = canPlan || (canViewAttendance && shift.status !== 'draft');
  if (!isVisible) throw new ApiError('not_found', `Shift not found: id=${id}`);

  const policies = await loadPolicies(context, currentUser.orgId);
  const weekStart = getWeekStart(policies, getLocalDate(shift.start, currentUser.timezone));
  const canEdit = canPlan && shift.status !== 'cancelled';
  const hasAttendance = canViewAttendance && shift.status === 'published';
  return {
    shift,
    assignee,
    canEdit,
    warnings: canEdit ? await listWarnings(context, shift, weekStart) : [],
    colleagues: shift.status === 'cancelled' ? [] : await listColleagues(context, shift),
    attendance: hasAttendance
      ? await getAttendance(context, shift, getPolicyDate(policies, shift.start))
      : null,
  };
}
