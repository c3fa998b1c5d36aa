import { minBy } from 'es-toolkit';
import { addMs, MINUTE_MS } from '../../utils/time.js';
import { ATTENDANCE_LIMITS } from './limits.js';

/** Lists of these are sorted by `start`. */
export interface PublishedShift {
  id: string;
  siteId: string;
  start: Date;
  end: Date;
  unpaidBreakMin: number;
}

export function findMatchingShift(shifts: PublishedShift[], checkInAt: Date): PublishedShift | null {
  const checkInMs = checkInAt.getTime();
  const latestStartMs = checkInMs + ATTENDANCE_LIMITS.earlyCheckInMin * MINUTE_MS;
  const candidates = shifts.filter(
    ({ start, end }) => start.getTime() <= latestStartMs && checkInMs < end.getTime(),
  );
  return minBy(candidates, (shift) => Math.abs(shift.start.getTime() - checkInMs)) ?? null;
}

/** The shift for an event that has no check-in. */
export function findSurroundingShift(shifts: PublishedShift[], instant: Date): PublishedShift | null {
  const toleranceMs = ATTENDANCE_LIMITS.checkOutDeadlineMin * MINUTE_MS;
  return (
    shifts.findLast((shift) => shift.start < instant && instant <= addMs(shift.end, toleranceMs)) ?? null
  );
}

/** Back-to-back shifts share the deadline of the last one. */
export function calculateShiftDeadline(shifts: PublishedShift[], shift: PublishedShift): Date {
  const adjacentShift = shifts.find((candidate) => candidate.start.getTime() === shift.end.getTime());
  return adjacentShift
    ? calculateShiftDeadline(shifts, adjacentShift)
    : addMs(shift.end, ATTENDANCE_LIMITS.checkOutDeadlineMin * MINUTE_MS);
}

export function isLateForShift(shift: { start: Date }, checkInAt: Date): boolean {
  return checkInAt > addMs(shift.start, ATTENDANCE_LIMITS.lateAfterMin * MINUTE_MS);
}
