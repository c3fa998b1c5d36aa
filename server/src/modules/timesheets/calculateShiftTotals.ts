import { groupBy, sumBy } from 'es-toolkit';
import { countMinutes, type LocalDate } from '../../utils/time.js';
import type { WorkSession } from './buildWorkSessions.js';
import { isLateForShift } from './shiftMatching.js';

/** The minutes of one shift, or of one unscheduled work session. */
export interface ShiftTotals {
  firstSessionId: string;
  date: LocalDate;
  workedMin: number;
  breakMin: number;
  unpaidBreakMin: number;
  late: boolean;
}

function countActiveMinutes({ checkInAt, checkOutAt, breaks }: WorkSession): number {
  const breakMin = sumBy(breaks, ({ start, end }) => countMinutes(start, end ?? start));
  return countMinutes(checkInAt, checkOutAt ?? checkInAt) - breakMin;
}

function countSpanMinutes(sessions: WorkSession[]): number {
  const start = sessions[0]?.checkInAt;
  const end = sessions.at(-1)?.checkOutAt;
  return start && end ? countMinutes(start, end) : 0;
}

function sumSessions({ id, date, shift, checkInAt }: WorkSession, sessions: WorkSession[]): ShiftTotals {
  const completedSessions = sessions.filter((session) => session.status === 'completed');
  const unpaidBreakMin = shift?.unpaidBreakMin ?? 0;
  const spanMin = countSpanMinutes(completedSessions);
  // Includes the gaps between work sessions.
  const recordedBreakMin = spanMin - sumBy(completedSessions, countActiveMinutes);
  const breakMin = Math.min(spanMin, Math.max(recordedBreakMin, unpaidBreakMin));
  const late = shift !== null && isLateForShift(shift, checkInAt);
  return { firstSessionId: id, date, workedMin: spanMin - breakMin, breakMin, unpaidBreakMin, late };
}

export function calculateShiftTotals(workSessions: WorkSession[]): ShiftTotals[] {
  const groups = Object.values(
    groupBy(workSessions, (session) =>
      session.shift ? `shift:${session.shift.id}` : `session:${session.id}`,
    ),
  );
  return groups.flatMap((sessions) => (sessions[0] ? [sumSessions(sessions[0], sessions)] : []));
}
