import { uniqBy } from 'es-toolkit';
import type { ExceptionKind } from '../../db/schema/timesheets.js';
import type { LocalDate } from '../../utils/time.js';
import type { WorkSession, WorkSessionInput } from './buildWorkSessions.js';
import type { ShiftTotals } from './calculateShiftTotals.js';
import type { ClockEvent } from './pairEvents.js';
import { getPolicyDate } from './policyCalendar.js';
import { findMatchingShift, findSurroundingShift } from './shiftMatching.js';

const BREAK_TOLERANCE_MIN = 60;

export interface DerivedException {
  kind: ExceptionKind;
  subjectId: string;
  date: LocalDate;
}

interface ExceptionInput extends Omit<WorkSessionInput, 'events'> {
  workSessions: WorkSession[];
  shiftTotals: ShiftTotals[];
  unpairedEvents: ClockEvent[];
  rejectedEvents: ClockEvent[];
}

function findSessionExceptions({
  id,
  date,
  status,
  shift,
  matchedShift,
  overlappedShifts,
  events,
}: WorkSession): DerivedException[] {
  const kinds: ExceptionKind[] = [];
  if (!matchedShift) kinds.push('unscheduled');
  if (status === 'unfinished' || status === 'closed_after_deadline') kinds.push('missing_check_out');
  if (shift) {
    // Back-to-back shifts can end at another site than they began.
    const isExpectedSite = ({ siteId, type }: ClockEvent) =>
      siteId === null ||
      siteId === shift.siteId ||
      (type === 'check_out' && overlappedShifts.some((other) => other.siteId === siteId));
    if (!events.every(isExpectedSite)) kinds.push('site_mismatch');
  }
  return kinds.map((kind) => ({ kind, subjectId: id, date }));
}

function buildEventException(
  kind: ExceptionKind,
  event: ClockEvent,
  { shifts, policies }: ExceptionInput,
): DerivedException {
  const findShift = event.type === 'check_in' ? findMatchingShift : findSurroundingShift;
  const shift = findShift(shifts, event.occurredAt);
  return { kind, subjectId: event.id, date: getPolicyDate(policies, shift?.start ?? event.occurredAt) };
}

function findExcessiveBreaks(shiftTotals: ShiftTotals[]): DerivedException[] {
  return shiftTotals
    .filter((totals) => totals.breakMin > totals.unpaidBreakMin + BREAK_TOLERANCE_MIN)
    .map((totals) => ({ kind: 'excessive_break', subjectId: totals.firstSessionId, date: totals.date }));
}

function findAbsences({ shifts, workSessions, policies, now }: ExceptionInput): DerivedException[] {
  const attendedShifts = new Set(
    workSessions.flatMap((session) =>
      session.checkOutAt ? session.overlappedShifts : [session.shift, ...session.overlappedShifts],
    ),
  );
  return shifts
    .filter((shift) => shift.end <= now && !attendedShifts.has(shift))
    .map((shift) => ({ kind: 'absent', subjectId: shift.id, date: getPolicyDate(policies, shift.start) }));
}

export function findExceptions(input: ExceptionInput): DerivedException[] {
  const missingCheckIns = input.unpairedEvents.map((event) =>
    buildEventException('missing_check_in', event, input),
  );
  return [
    ...input.workSessions.flatMap(findSessionExceptions),
    ...uniqBy(missingCheckIns, (exception) => exception.date),
    ...input.rejectedEvents.map((event) => buildEventException('rejected_event', event, input)),
    ...findExcessiveBreaks(input.shiftTotals),
    ...findAbsences(input),
  ];
}
