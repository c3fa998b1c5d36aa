import type { workSessions } from '../../db/schema/timesheets.js';
import { countMinutes } from '../../utils/time.js';
import { isLateForShift } from '../timesheets/shiftMatching.js';
import type { MonitorStatus } from './monitorSchemas.js';

export type MonitoredSession = Pick<
  typeof workSessions.$inferSelect,
  'shiftId' | 'status' | 'checkInAt' | 'checkOutAt' | 'deadline' | 'breaks'
>;

interface MonitoredShift {
  id: string;
  start: Date;
  end: Date;
}

export function getSessionStatus(
  { status, checkOutAt, deadline, breaks }: MonitoredSession,
  now: Date,
): MonitorStatus {
  if (checkOutAt) return 'done';
  if (status !== 'open' || deadline <= now) return 'missing_check_out';
  return breaks.at(-1)?.end === null ? 'on_break' : 'on_shift';
}

function coversShift(
  { shiftId, checkInAt, checkOutAt, deadline }: MonitoredSession,
  shift: MonitoredShift,
  now: Date,
): boolean {
  const isWaitingForStart = shiftId === shift.id && !checkOutAt;
  return (
    isWaitingForStart ||
    (checkInAt < shift.end && (checkOutAt ?? now) > shift.start && deadline > shift.start)
  );
}

/** `userSessions` and `userShifts` belong to one user and are in chronological order. */
export function getShiftAttendance<Session extends MonitoredSession>(
  shift: MonitoredShift,
  userShifts: MonitoredShift[],
  userSessions: Session[],
  now: Date,
) {
  const sessions = userSessions.filter((session) => coversShift(session, shift, now));
  const lastSession = sessions.at(-1);
  const firstCheckInAt = userSessions.find((session) => session.shiftId === shift.id)?.checkInAt;

  const getStatus = (): MonitorStatus => {
    if (!lastSession) return isLateForShift(shift, now) ? 'absent' : 'upcoming';
    // One work session through back-to-back shifts counts the person once, on the latest.
    const continuesLater = userShifts.some(
      (other) => other.start > shift.start && coversShift(lastSession, other, now),
    );
    return continuesLater ? 'done' : getSessionStatus(lastSession, now);
  };
  const lateMin =
    firstCheckInAt && isLateForShift(shift, firstCheckInAt)
      ? countMinutes(shift.start, firstCheckInAt)
      : null;
  return { sessions, status: getStatus(), lateMin };
}
