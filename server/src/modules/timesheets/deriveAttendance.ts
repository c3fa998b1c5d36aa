import type { RejectReason } from '../../db/schema/attendance.js';
import { buildWorkSessions, type WorkSessionInput } from './buildWorkSessions.js';
import { calculateShiftTotals } from './calculateShiftTotals.js';
import { calculateTimesheets } from './calculateTimesheets.js';
import { findExceptions } from './findExceptions.js';
import type { ClockEvent } from './pairEvents.js';

export interface RecordedEvent extends ClockEvent {
  rejectReason: RejectReason | null;
}

export interface AttendanceInput extends WorkSessionInput {
  events: RecordedEvent[];
}

/** The only pay calculation: one user's events and shifts in; work sessions, timesheets and exceptions out. */
export function deriveAttendance(input: AttendanceInput) {
  const acceptedEvents = input.events.filter((event) => event.rejectReason === null);
  const rejectedEvents = input.events.filter(
    (event) => event.rejectReason !== null && event.rejectReason !== 'duplicate',
  );
  const { workSessions, unpairedEvents } = buildWorkSessions({ ...input, events: acceptedEvents });
  const shiftTotals = calculateShiftTotals(workSessions);
  return {
    workSessions,
    timesheets: calculateTimesheets(shiftTotals, input.policies),
    exceptions: findExceptions({ ...input, workSessions, shiftTotals, unpairedEvents, rejectedEvents }),
  };
}

export type DerivedAttendance = ReturnType<typeof deriveAttendance>;
