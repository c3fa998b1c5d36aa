import type { WorkSession, WorkSessionInput } from '../buildWorkSessions.js';
import type { ShiftTotals } from '../calculateShiftTotals.js';
import { getPolicyDate } from '../policyCalendar.js';
import type { DerivedException } from './derivedException.js';

const BREAK_TOLERANCE_MIN = 60;

export function findExcessiveBreaks(shiftTotals: ShiftTotals[]): DerivedException[] {
  return shiftTotals
    .filter((totals) => totals.breakMin > totals.unpaidBreakMin + BREAK_TOLERANCE_MIN)
    .map(({ firstSessionId, date, breakMin }) => ({
      kind: 'excessive_break',
      subjectId: firstSessionId,
      date,
      details: { breakMin },
      options: { keep_time: [] },
    }));
}

export function findAbsences(
  { shifts, policies, now }: WorkSessionInput,
  workSessions: WorkSession[],
): DerivedException[] {
  const attendedShifts = new Set(workSessions.flatMap((session) => session.overlappedShifts));
  return shifts
    .filter((shift) => shift.end <= now && !attendedShifts.has(shift))
    .map(({ id, start, end }) => ({
      kind: 'absent',
      subjectId: id,
      date: getPolicyDate(policies, start),
      details: { start: start.toISOString(), end: end.toISOString() },
      options: { sick: [], leave: [], unexcused: [] },
    }));
}
