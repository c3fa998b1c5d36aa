import type { EventType } from '../../db/schema/attendance.js';
import { addMs, MINUTE_MS } from '../../utils/time.js';
import { ATTENDANCE_LIMITS } from './limits.js';
import { findMatchingShift, type PublishedShift } from './shiftMatching.js';
import { sortEvents } from './sortEvents.js';

export interface ClockEvent {
  id: string;
  type: EventType;
  occurredAt: Date;
  /** The site of the scanned checkpoint. */
  siteId: string | null;
  /** A manager added, retimed or confirmed the event. */
  isCorrected?: boolean;
}

/** A check-in with the events that follow it. */
export interface EventSequence {
  checkIn: ClockEvent;
  checkOutAt: Date | null;
  breaks: { start: Date; end: Date | null }[];
  events: ClockEvent[];
  matchedShift: PublishedShift | null;
}

function isRepeatedCheckIn(
  sequence: EventSequence,
  checkIn: ClockEvent,
  shift: PublishedShift | null,
): boolean {
  const windowEnd = addMs(sequence.checkIn.occurredAt, ATTENDANCE_LIMITS.repeatedCheckInMin * MINUTE_MS);
  return checkIn.occurredAt <= windowEnd || (shift !== null && shift === sequence.matchedShift);
}

function appendEvent(sequence: EventSequence, event: ClockEvent): void {
  const { type, occurredAt } = event;
  const openBreak = sequence.breaks.find((interval) => interval.end === null);
  sequence.events.push(event);
  if (type === 'break_start' && !openBreak) sequence.breaks.push({ start: occurredAt, end: null });
  if ((type === 'break_end' || type === 'check_out') && openBreak) openBreak.end = occurredAt;
  if (type === 'check_out') sequence.checkOutAt = occurredAt;
}

export function pairEvents(events: ClockEvent[], shifts: PublishedShift[]) {
  const sequences: EventSequence[] = [];
  const unpairedEvents: ClockEvent[] = [];
  for (const event of sortEvents(events)) {
    const lastSequence = sequences.at(-1);
    const openSequence = lastSequence?.checkOutAt === null ? lastSequence : null;
    if (event.type === 'check_in') {
      const matchedShift = findMatchingShift(shifts, event.occurredAt);
      if (openSequence && isRepeatedCheckIn(openSequence, event, matchedShift))
        appendEvent(openSequence, event);
      else sequences.push({ checkIn: event, checkOutAt: null, breaks: [], events: [event], matchedShift });
    } else if (openSequence) {
      appendEvent(openSequence, event);
    } else {
      unpairedEvents.push(event);
    }
  }
  return { sequences, unpairedEvents };
}
