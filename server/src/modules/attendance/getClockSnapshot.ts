import { inArray, or, and, eq, getTableColumns, gte } from 'drizzle-orm';
import { getToday, type UserContext } from '../../context.js';
import { attendanceCorrections, correctionRequests, attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints } from '../../db/schema/organization.js';
import { addDaysToDate, addMs, DAY_MS } from '../../utils/time.js';
import { listCachedCheckpoints } from '../organization/checkpoints.js';
import { listOwnPublishedShifts } from '../shifts/shiftQueries.js';
import { applyCorrections } from '../timesheets/applyCorrections.js';
import { buildWorkSessions } from '../timesheets/buildWorkSessions.js';
import { ATTENDANCE_LIMITS } from '../timesheets/limits.js';
import { loadAttendanceWindow } from '../timesheets/loadAttendanceWindow.js';
import { calculateShiftDeadline } from '../timesheets/shiftMatching.js';
import { sortEvents } from '../timesheets/sortEvents.js';
import { buildEventResult } from './buildEventResult.js';
import { selectCorrectionRequests } from './correctionRequests.js';

const PAST_DAY_COUNT = 14;
const FUTURE_DAY_COUNT = 30;

/** Counts undecided rejected events too, so that a person whose check-in was rejected can still check out. */
async function findOpenSession(context: UserContext) {
  const window = await loadAttendanceWindow(context, context.currentUser, context.now);
  const { countedEvents, rejectedEvents } = applyCorrections(window.events, window.corrections);
  const events = [...countedEvents, ...rejectedEvents];
  const session = buildWorkSessions({ ...window, events }).workSessions.at(-1);
  if (!session || session.checkOutAt) return null;
  const { checkInAt, matchedShift, deadline, breaks } = session;
  return { checkInAt, shiftId: matchedShift?.id ?? null, deadline, breaks };
}

async function listRecentEvents({ db, now, currentUser }: UserContext) {
  const rows = await db
    .select({ ...getTableColumns(attendanceEvents), checkpointLabel: checkpoints.label })
    .from(attendanceEvents)
    .leftJoin(checkpoints, eq(checkpoints.id, attendanceEvents.checkpointId))
    .where(
      and(
        eq(attendanceEvents.userId, currentUser.id),
        gte(attendanceEvents.occurredAt, addMs(now, -PAST_DAY_COUNT * DAY_MS)),
      ),
    );
  const corrections = await db
    .select()
    .from(attendanceCorrections)
    .where(
      and(
        eq(attendanceCorrections.userId, currentUser.id),
        inArray(
          attendanceCorrections.eventId,
          rows.map((row) => row.id),
        ),
      ),
    )
    .orderBy(attendanceCorrections.id);
  return sortEvents(rows).map((row) => {
    const { type, method, checkpointLabel } = row;
    const correction = corrections.findLast(({ eventId }) => eventId === row.id);
    const review: 'counted' | 'voided' | null = correction
      ? correction.newTime
        ? 'counted'
        : 'voided'
      : null;
    return {
      ...buildEventResult(row),
      type,
      occurredAt: correction?.newTime ?? row.occurredAt,
      method,
      checkpointLabel,
      review,
    };
  });
}

function listRecentRequests(context: UserContext) {
  const { userId, status, createdAt } = correctionRequests;
  const isRecent = gte(createdAt, addMs(context.now, -PAST_DAY_COUNT * DAY_MS));
  return selectCorrectionRequests(
    context,
    and(eq(userId, context.currentUser.id), or(eq(status, 'pending'), isRecent)),
  );
}

async function buildClockSnapshot(context: UserContext) {
  const today = getToday(context);
  const shifts = await listOwnPublishedShifts(
    context,
    addDaysToDate(today, -PAST_DAY_COUNT),
    addDaysToDate(today, FUTURE_DAY_COUNT),
  );
  return {
    serverTime: context.now,
    limits: ATTENDANCE_LIMITS,
    openSession: await findOpenSession(context),
    shifts: shifts.map((shift) => ({ ...shift, checkOutDeadline: calculateShiftDeadline(shifts, shift) })),
    checkpoints: (await listCachedCheckpoints(context)).items,
    events: await listRecentEvents(context),
    correctionRequests: await listRecentRequests(context),
  };
}

/** Everything the Clock needs offline. Repeatable read keeps `openSession` consistent with `events`. */
export function getClockSnapshot(context: UserContext) {
  return context.db.transaction((db) => buildClockSnapshot({ ...context, db }), {
    isolationLevel: 'repeatable read',
  });
}
