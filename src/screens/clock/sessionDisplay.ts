import { sumBy } from 'es-toolkit/math/sumBy';
import { findMatchingShift } from '../../offline/clockState';
import type { ClockShift, ClockSnapshot, OpenSession } from '../../services/generated/api';

interface SessionInterval {
  kind: 'work' | 'break';
  startMs: number;
  endMs: number;
}

/** The shift being worked, or else the one to check in for next. */
export function findDisplayedShift(
  snapshot: ClockSnapshot,
  session: OpenSession | null,
  nowMs: number,
): ClockShift | null {
  const { shifts } = snapshot;
  if (!session)
    return (
      findMatchingShift(snapshot, nowMs) ?? shifts.find((shift) => Date.parse(shift.start) > nowMs) ?? null
    );
  const hasOverlapped = (shift: ClockShift) =>
    Date.parse(shift.start) <= Math.min(nowMs, Date.parse(session.deadline)) &&
    Date.parse(shift.end) > Date.parse(session.checkInAt);
  return shifts.findLast((shift) => shift.id === session.shiftId || hasOverlapped(shift)) ?? null;
}

export function listSessionIntervals(
  { checkInAt, breaks }: Pick<OpenSession, 'checkInAt' | 'breaks'>,
  nowMs: number,
): SessionInterval[] {
  const boundaries = [checkInAt, ...breaks.flatMap(({ start, end }) => (end ? [start, end] : [start]))].map(
    Date.parse,
  );
  return boundaries.map((startMs, index) => ({
    kind: index % 2 === 0 ? 'work' : 'break',
    startMs,
    endMs: Math.max(startMs, boundaries[index + 1] ?? nowMs),
  }));
}

/** The open break's length, or else the time on shift less breaks. Display only: the server calculates pay. */
export function calculateTimerMs(session: OpenSession, nowMs: number): number {
  const intervals = listSessionIntervals(session, nowMs);
  const countedIntervals =
    intervals.at(-1)?.kind === 'break'
      ? intervals.slice(-1)
      : intervals.filter(({ kind }) => kind === 'work');
  return sumBy(countedIntervals, ({ startMs, endMs }) => endMs - startMs);
}
