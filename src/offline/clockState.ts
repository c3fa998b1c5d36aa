import { minBy } from 'es-toolkit/array/minBy';
import type { ClockShift, ClockSnapshot, EventType, OpenSession } from '../services/generated/api';
import { MINUTE_MS } from '../utils/duration';
import type { QueuedEvent } from './EventQueue';

export type ClockStatus = 'off' | 'on_shift' | 'on_break';
export type SequenceError = 'already_checked_in' | 'not_checked_in' | 'break_open' | 'no_open_break';

export function getClockStatus(session: OpenSession | null): ClockStatus {
  if (!session) return 'off';
  return session.breaks.at(-1)?.end === null ? 'on_break' : 'on_shift';
}

export function getCheckInOpeningMs({ limits }: ClockSnapshot, shift: ClockShift): number {
  return Date.parse(shift.start) - limits.earlyCheckInMin * MINUTE_MS;
}

export function findMatchingShift(snapshot: ClockSnapshot, timeMs: number): ClockShift | null {
  const candidates = snapshot.shifts.filter(
    (shift) => timeMs >= getCheckInOpeningMs(snapshot, shift) && timeMs < Date.parse(shift.end),
  );
  return minBy(candidates, (shift) => Math.abs(Date.parse(shift.start) - timeMs)) ?? null;
}

function createOpenSession(snapshot: ClockSnapshot, checkInAt: string): OpenSession {
  const checkInMs = Date.parse(checkInAt);
  const shift = findMatchingShift(snapshot, checkInMs);
  const unscheduledDeadline = new Date(
    checkInMs + snapshot.limits.unscheduledDeadlineMin * MINUTE_MS,
  ).toISOString();
  return {
    checkInAt,
    shiftId: shift?.id ?? null,
    deadline: shift?.checkOutDeadline ?? unscheduledDeadline,
    breaks: [],
  };
}

function applyEvent(
  snapshot: ClockSnapshot,
  session: OpenSession | null,
  { type, deviceTime }: QueuedEvent,
): OpenSession | null {
  switch (type) {
    case 'check_in':
      return createOpenSession(snapshot, deviceTime);
    case 'break_start':
      return session && getClockStatus(session) === 'on_shift'
        ? { ...session, breaks: [...session.breaks, { start: deviceTime, end: null }] }
        : session;
    case 'break_end':
      return (
        session && {
          ...session,
          breaks: session.breaks.map(({ start, end }) => ({ start, end: end ?? deviceTime })),
        }
      );
    case 'check_out':
      return null;
  }
}

export function listEventsMissingFromSnapshot(
  snapshot: ClockSnapshot,
  queuedEvents: QueuedEvent[],
): QueuedEvent[] {
  const knownIds = new Set(snapshot.events.map((event) => event.id));
  return queuedEvents.filter((event) => !knownIds.has(event.id));
}

/** The server's last known state plus this phone's later events. A rejected event that awaits a decision counts. */
export function deriveOpenSession(snapshot: ClockSnapshot, queuedEvents: QueuedEvent[]): OpenSession | null {
  const events = listEventsMissingFromSnapshot(snapshot, queuedEvents).filter(
    ({ rejectReason }) => rejectReason !== 'duplicate' && rejectReason !== 'invalid_event',
  );
  // A check-in resets the state, so a long queue is replayed from its last one only.
  const startIndex = Math.max(0, events.map((event) => event.type).lastIndexOf('check_in'));
  return events
    .slice(startIndex)
    .reduce((session, event) => applyEvent(snapshot, session, event), snapshot.openSession);
}

/** True when `session` probably lacks a check-out, which must not block the next shift. */
export function canStartNewSession(snapshot: ClockSnapshot, session: OpenSession, nowMs: number): boolean {
  if (nowMs >= Date.parse(session.deadline)) return true;
  if (nowMs <= Date.parse(session.checkInAt) + snapshot.limits.repeatedCheckInMin * MINUTE_MS) return false;
  const shift = findMatchingShift(snapshot, nowMs);
  if (!shift) return false;
  // Back-to-back shifts share a deadline, and an early check-in continues into its shift.
  return session.shiftId
    ? Date.parse(shift.checkOutDeadline) > Date.parse(session.deadline)
    : Date.parse(shift.start) - Date.parse(session.checkInAt) >
        snapshot.limits.checkOutDeadlineMin * MINUTE_MS;
}

export function findSequenceError(
  snapshot: ClockSnapshot,
  session: OpenSession | null,
  type: EventType,
  nowMs: number,
): SequenceError | null {
  if (type === 'check_in')
    return !session || canStartNewSession(snapshot, session, nowMs) ? null : 'already_checked_in';
  const status = getClockStatus(session);
  if (status === 'off') return 'not_checked_in';
  if (type === 'break_end') return status === 'on_break' ? null : 'no_open_break';
  return status === 'on_break' ? 'break_open' : null;
}
