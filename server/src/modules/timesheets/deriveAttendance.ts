import { applyCorrections, type Correction, type RecordedEvent } from './applyCorrections.js';
import { buildWorkSessions, type WorkSessionInput } from './buildWorkSessions.js';
import { calculateShiftTotals } from './calculateShiftTotals.js';
import { calculateTimesheets } from './calculateTimesheets.js';
import { findEventExceptions } from './exceptions/findEventExceptions.js';
import { findSessionExceptions } from './exceptions/findSessionExceptions.js';
import { findAbsences, findExcessiveBreaks } from './exceptions/findShiftExceptions.js';

export interface AttendanceInput extends WorkSessionInput {
  events: RecordedEvent[];
  corrections: Correction[];
}

/** The only pay calculation: one user's events, corrections and shifts in; work sessions, timesheets and exceptions out. */
export function deriveAttendance(input: AttendanceInput) {
  const { countedEvents, rejectedEvents, conflicts } = applyCorrections(input.events, input.corrections);
  const { workSessions, unpairedEvents } = buildWorkSessions({ ...input, events: countedEvents });
  const shiftTotals = calculateShiftTotals(workSessions);
  return {
    countedEvents,
    workSessions,
    timesheets: calculateTimesheets(shiftTotals, input.policies),
    exceptions: [
      ...workSessions.flatMap(findSessionExceptions),
      ...findEventExceptions(input, { unpairedEvents, rejectedEvents, conflicts }),
      ...findExcessiveBreaks(shiftTotals),
      ...findAbsences(input, workSessions),
    ],
  };
}

export type DerivedAttendance = ReturnType<typeof deriveAttendance>;
