import { min } from 'date-fns/min';
import { and, desc, eq, gt, gte, inArray, lt, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints } from '../../db/schema/organization.js';
import { shifts } from '../../db/schema/shifts.js';
import { workSessions } from '../../db/schema/timesheets.js';
import { addMs, DAY_MS, type LocalDate } from '../../utils/time.js';
import type { AttendanceInput } from './deriveAttendance.js';
import { getPolicyDate, getWeekStart } from './policyCalendar.js';
import { loadPolicies } from './policyQueries.js';

/** Exceeds the distance between an event and its shift's start: a 24-hour shift plus the deadline. */
const MARGIN_MS = 2 * DAY_MS;

export interface UserReference {
  id: string;
  orgId: string;
}

/** Input that yields exact results for `fromDate` and later. Results for earlier dates are partial. */
export interface AttendanceWindow extends AttendanceInput {
  user: UserReference;
  fromDate: LocalDate;
}

type StoredWorkSession = typeof workSessions.$inferSelect;

async function findSessionBefore({ db }: Context, userId: string, instant: Date) {
  const [session] = await db
    .select()
    .from(workSessions)
    .where(and(eq(workSessions.userId, userId), lt(workSessions.checkInAt, instant)))
    .orderBy(desc(workSessions.checkInAt), desc(workSessions.checkOutAt))
    .limit(1);
  return session;
}

function loadEvents({ db }: Context, userId: string, firstSession: StoredWorkSession | undefined) {
  const { id, type, occurredAt, rejectReason } = attendanceEvents;
  return db
    .select({ id, type, occurredAt, rejectReason, siteId: checkpoints.siteId })
    .from(attendanceEvents)
    .leftJoin(checkpoints, eq(checkpoints.id, attendanceEvents.checkpointId))
    .where(
      and(
        eq(attendanceEvents.userId, userId),
        firstSession && gte(occurredAt, firstSession.checkInAt),
        // The previous session's check-out can share the first instant.
        firstSession && or(gt(occurredAt, firstSession.checkInAt), inArray(id, firstSession.eventIds)),
      ),
    );
}

function loadPublishedShifts(
  { db, now }: Context,
  userId: string,
  firstSession: StoredWorkSession | undefined,
) {
  const { id, siteId, start, end, unpaidBreakMin } = shifts;
  return db
    .select({ id, siteId, start, end, unpaidBreakMin })
    .from(shifts)
    .where(
      and(
        eq(shifts.userId, userId),
        eq(shifts.status, 'published'),
        lt(start, addMs(now, MARGIN_MS)),
        firstSession && gt(start, addMs(firstSession.checkInAt, -MARGIN_MS)),
      ),
    )
    .orderBy(start);
}

/** Loads the whole weeks that a change at `changedAt` can affect. */
export async function loadAttendanceWindow(
  context: Context,
  user: UserReference,
  changedAt: Date,
): Promise<AttendanceWindow> {
  const policies = await loadPolicies(context, user.orgId);
  const previousSession = await findSessionBefore(context, user.id, changedAt);
  const wasOpen =
    previousSession && (previousSession.checkOutAt === null || previousSession.checkOutAt >= changedAt);
  const affectedFrom = min([wasOpen ? previousSession.checkInAt : changedAt, context.now]);
  const fromDate = getWeekStart(policies, getPolicyDate(policies, addMs(affectedFrom, -MARGIN_MS)));

  // Pairing is stateful, so it restarts at a stored check-in that precedes the window.
  const firstSession = await findSessionBefore(context, user.id, addMs(new Date(fromDate), -MARGIN_MS));
  const events = await loadEvents(context, user.id, firstSession);
  const publishedShifts = await loadPublishedShifts(context, user.id, firstSession);
  return { user, fromDate, policies, events, shifts: publishedShifts, now: context.now };
}
