import { isEqual, xorWith } from 'es-toolkit';
import type { LocalDate } from '../../utils/time.js';
import type { WorkSession, WorkSessionInput } from './buildWorkSessions.js';
import type { TimesheetFigures } from './calculateTimesheets.js';
import type { ClockEvent } from './pairEvents.js';
import { getPolicyDate } from './policyCalendar.js';
import { findMatchingShift, findSurroundingShift } from './shiftMatching.js';

export function findEventSession(workSessions: WorkSession[], eventId: string): WorkSession | undefined {
  return workSessions.find((session) => session.events.some(({ id }) => id === eventId));
}

/** The date of the event's work session, or else of the shift around it, or else its own. */
export function findEventDate(
  { shifts, policies }: WorkSessionInput,
  workSessions: WorkSession[],
  event: Pick<ClockEvent, 'id' | 'type' | 'occurredAt'>,
): LocalDate {
  const findShift = event.type === 'check_in' ? findMatchingShift : findSurroundingShift;
  return (
    findEventSession(workSessions, event.id)?.date ??
    getPolicyDate(policies, findShift(shifts, event.occurredAt)?.start ?? event.occurredAt)
  );
}

export function listChangedDates(before: TimesheetFigures[], after: TimesheetFigures[]): LocalDate[] {
  return [
    ...new Set(
      xorWith(before, after, (a, b) => a.date === b.date && isEqual(a, b)).map((timesheet) => timesheet.date),
    ),
  ];
}
