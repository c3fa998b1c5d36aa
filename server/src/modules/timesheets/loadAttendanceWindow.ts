import { min } from 'date-fns/min';
import { and, desc, eq, gt, gte, inArray, lt, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { attendanceCorrections, attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints } from '../../db/schema/organization.js';
import { shifts } from '../../db/schema/shifts.js';
import { workSessions } from '../../db/schema/timesheets.js';
import { addMs, DAY_MS, type LocalDate } from '../../utils/time.js';
import type { AttendanceInput } from './deriveAttendance.js';
import { getPolicyDate, getWeekStart } from './policyCalendar.js';
import { loadPolicies } from './policyQueries.js';
import { CONFLICT_WINDOW_MS } from './applyCorrections.js';
import { loadLockedDates } from './periodLocks.js';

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
  lockedDates: Set<LocalDate>;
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
  const { id, type, occurredAt, serverTime, rejectReason } = attendanceEvents;
  return db
    .select({ id, type, occurredAt, serverTime, rejectReason, siteId: checkpoints.siteId })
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

async function loadCorrections({ db }: Context, userId: string, firstSession: StoredWorkSession | undefined) {
  const { eventId, type, isManualEvent, previousTime, newTime, createdAt } = attendanceCorrections;
  const rows = await db
    .select({ eventId, type, isManualEvent, previousTime, newTime, createdAt })
    .from(attendanceCorrections)
    .where(
      and(
        eq(attendanceCorrections.userId, userId),
        firstSession && or(gte(previousTime, firstSession.checkInAt), gte(newTime, firstSession.checkInAt)),
      ),
    )
    .orderBy(attendanceCorrections.id);
  // An event that was moved to before the window is absent from it, like a voided one.
  return rows.map((row) => {
    const precedesWindow =
      firstSession &&
      row.newTime &&
      row.newTime <= firstSession.checkInAt &&
      !firstSession.eventIds.includes(row.eventId);
    return precedesWindow ? { ...row, newTime: null, previousTime: row.newTime } : row;
  });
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
  // A change can start or end a conflict with a slightly earlier event.
  const earliestChange = addMs(changedAt, -CONFLICT_WINDOW_MS);
  const previousSession = await findSessionBefore(context, user.id, earliestChange);
  const wasOpen =
    previousSession && (previousSession.checkOutAt === null || previousSession.checkOutAt >= earliestChange);
  const affectedFrom = min([wasOpen ? previousSession.checkInAt : earliestChange, context.now]);
  const fromDate = getWeekStart(policies, getPolicyDate(policies, addMs(affectedFrom, -MARGIN_MS)));

  // Pairing is stateful, so it restarts at a stored check-in that precedes the window.
  const firstSession = await findSessionBefore(context, user.id, addMs(new Date(fromDate), -MARGIN_MS));
  return {
    user,
    fromDate,
    policies,
    now: context.now,
    events: await loadEvents(context, user.id, firstSession),
    corrections: await loadCorrections(context, user.id, firstSession),
    shifts: await loadPublishedShifts(context, user.id, firstSession),
    lockedDates: await loadLockedDates(context, user.orgId, fromDate),
  };
}
