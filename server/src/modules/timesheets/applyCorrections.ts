import { sortBy } from 'es-toolkit';
import type { EventType, RejectReason } from '../../db/schema/attendance.js';
import { HOUR_MS } from '../../utils/time.js';
import type { ClockEvent } from './pairEvents.js';

/** A scan and a manually added event further apart than this are different events. */
export const CONFLICT_WINDOW_MS = 4 * HOUR_MS;

const OPPOSITE_TYPES: Record<EventType, EventType> = {
  check_in: 'check_out',
  check_out: 'check_in',
  break_start: 'break_end',
  break_end: 'break_start',
};

export interface RecordedEvent extends ClockEvent {
  rejectReason: RejectReason | null;
  serverTime: Date;
}

/** Lists of these are in creation order, and the last one for an event supersedes the others. */
export interface Correction {
  eventId: string;
  type: EventType;
  /** Null when the correction adds the event. */
  previousTime: Date | null;
  /** Null voids the event. */
  newTime: Date | null;
  isManualEvent: boolean;
  createdAt: Date;
}

/** A requested correction. Without `eventId` it adds an event, and without `newTime` it voids one. */
export interface EventChange {
  eventId: string | null;
  type: EventType;
  newTime: Date | null;
}

type CorrectedEvent = ClockEvent & Pick<Correction, 'isManualEvent' | 'createdAt'>;

export interface CorrectionConflict {
  scan: RecordedEvent;
  manualEvent: CorrectedEvent;
}

const getDistanceMs = ({ scan, manualEvent }: CorrectionConflict) =>
  Math.abs(scan.occurredAt.getTime() - manualEvent.occurredAt.getTime());

/** True when the manager could not have seen the scan, or when the two events cannot both have happened. */
function isSameEvent({ scan, manualEvent }: CorrectionConflict, events: ClockEvent[]): boolean {
  if (scan.occurredAt < manualEvent.createdAt && scan.serverTime > manualEvent.createdAt) return true;
  const [start, end] =
    scan.occurredAt < manualEvent.occurredAt
      ? [scan.occurredAt, manualEvent.occurredAt]
      : [manualEvent.occurredAt, scan.occurredAt];
  return !events.some(
    ({ type, occurredAt }) => type === OPPOSITE_TYPES[scan.type] && occurredAt >= start && occurredAt <= end,
  );
}

/** Pairs each manual event with at most one scan, nearest first. */
function findConflicts(scans: RecordedEvent[], correctedEvents: CorrectedEvent[]): CorrectionConflict[] {
  const candidates = correctedEvents
    .filter((event) => event.isManualEvent)
    .flatMap((manualEvent) =>
      scans.filter((scan) => scan.type === manualEvent.type).map((scan) => ({ scan, manualEvent })),
    )
    .filter(
      (pair) =>
        getDistanceMs(pair) <= CONFLICT_WINDOW_MS && isSameEvent(pair, [...scans, ...correctedEvents]),
    );

  const conflicts: CorrectionConflict[] = [];
  for (const pair of sortBy(candidates, [getDistanceMs, ({ scan }) => scan.id])) {
    if (!conflicts.some(({ scan, manualEvent }) => scan === pair.scan || manualEvent === pair.manualEvent))
      conflicts.push(pair);
  }
  return conflicts;
}

/** A corrected event counts at its new time, even if it was rejected. A scan in conflict waits for a decision. */
export function applyCorrections(events: RecordedEvent[], corrections: Correction[]) {
  const latestCorrections = new Map(corrections.map((correction) => [correction.eventId, correction]));
  const correctedEvents = [...latestCorrections.values()].flatMap(
    ({ eventId, type, newTime, isManualEvent, createdAt }): CorrectedEvent[] => {
      const siteId = events.find((event) => event.id === eventId)?.siteId ?? null;
      return newTime
        ? [{ id: eventId, type, occurredAt: newTime, siteId, isCorrected: true, isManualEvent, createdAt }]
        : [];
    },
  );
  const uncorrectedEvents = events.filter((event) => !latestCorrections.has(event.id));
  const acceptedScans = uncorrectedEvents.filter((event) => event.rejectReason === null);
  const conflicts = findConflicts(acceptedScans, correctedEvents);
  const countedEvents: ClockEvent[] = [
    ...correctedEvents,
    ...acceptedScans.filter((scan) => !conflicts.some((conflict) => conflict.scan === scan)),
  ];
  return {
    countedEvents,
    conflicts,
    rejectedEvents: uncorrectedEvents.filter(
      ({ rejectReason }) => rejectReason !== null && rejectReason !== 'duplicate',
    ),
  };
}
