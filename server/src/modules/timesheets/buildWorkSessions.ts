import { min } from 'date-fns/min';
import type { workSessionStatus } from '../../db/schema/timesheets.js';
import { addMs, MINUTE_MS, type LocalDate } from '../../utils/time.js';
import { ATTENDANCE_LIMITS } from './limits.js';
import { pairEvents, type ClockEvent, type EventSequence } from './pairEvents.js';
import { getPolicyDate, type PolicyHistory } from './policyCalendar.js';
import { calculateShiftDeadline, type PublishedShift } from './shiftMatching.js';

type WorkSessionStatus = (typeof workSessionStatus.enumValues)[number];

export interface WorkSession extends EventSequence {
  id: string;
  checkInAt: Date;
  /** `matchedShift`, or else the first shift that the session overlaps. */
  shift: PublishedShift | null;
  overlappedShifts: PublishedShift[];
  date: LocalDate;
  deadline: Date;
  status: WorkSessionStatus;
}

export interface WorkSessionInput {
  events: ClockEvent[];
  shifts: PublishedShift[];
  policies: PolicyHistory;
  now: Date;
}

function getStatus(
  { checkOutAt, events }: EventSequence,
  deadline: Date,
  isLatest: boolean,
  now: Date,
): WorkSessionStatus {
  if (checkOutAt)
    return checkOutAt > deadline && !events.at(-1)?.isCorrected ? 'closed_after_deadline' : 'completed';
  return isLatest && now < deadline ? 'open' : 'unfinished';
}

function buildWorkSession(
  sequence: EventSequence,
  nextSequence: EventSequence | undefined,
  { shifts, policies, now }: WorkSessionInput,
): WorkSession {
  const { checkIn, checkOutAt, matchedShift } = sequence;
  const checkInAt = checkIn.occurredAt;
  const deadline = matchedShift
    ? calculateShiftDeadline(shifts, matchedShift)
    : addMs(checkInAt, ATTENDANCE_LIMITS.unscheduledDeadlineMin * MINUTE_MS);
  const extentEnd = min([checkOutAt ?? nextSequence?.checkIn.occurredAt ?? now, deadline]);
  // Without a check-out, the session must not claim the shift of the check-in that superseded it.
  const supersedingShift = checkOutAt ? null : nextSequence?.matchedShift;
  const overlappedShifts = shifts.filter(
    (shift) =>
      shift.start.getTime() < extentEnd.getTime() &&
      shift.end.getTime() > checkInAt.getTime() &&
      shift !== supersedingShift,
  );
  const shift = matchedShift ?? overlappedShifts[0] ?? null;
  return {
    id: checkIn.id,
    checkInAt,
    shift,
    overlappedShifts,
    deadline,
    date: getPolicyDate(policies, shift?.start ?? checkInAt),
    status: getStatus(sequence, deadline, !nextSequence, now),
    // Last, because Node 20 is many times slower at adding properties after a leading spread.
    ...sequence,
  };
}

export function buildWorkSessions(input: WorkSessionInput) {
  const { sequences, unpairedEvents } = pairEvents(input.events, input.shifts);
  const workSessions = sequences.map((sequence, index) =>
    buildWorkSession(sequence, sequences[index + 1], input),
  );
  return { workSessions, unpairedEvents };
}
