import { listEventsMissingFromSnapshot } from '../../offline/clockState';
import type { QueuedEvent } from '../../offline/EventQueue';
import type { EventReview } from '../../services/generated/api';
import type { Clock } from './useClock';

export interface ClockEntry extends Pick<
  QueuedEvent,
  'id' | 'type' | 'checkpointLabel' | 'syncState' | 'rejectReason'
> {
  occurredAt: string;
  /** Set once a manager has corrected or decided the event. */
  review?: EventReview | null;
  /** Set on a break_start that was merged with its break_end. */
  breakEndedAt?: string;
}

export function convertToEntry(event: QueuedEvent): ClockEntry {
  return { ...event, occurredAt: event.deviceTime };
}

/** The server's events and this phone's, oldest first. */
export function listClockEvents({ snapshot, queuedEvents }: Clock): ClockEntry[] {
  const localEntries = listEventsMissingFromSnapshot(snapshot, queuedEvents).map(convertToEntry);
  return [...snapshot.events, ...localEntries].sort(
    (a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt),
  );
}

/** Newest first, with each finished break as one entry unless part of it was rejected or corrected. */
export function listClockEntries(clock: Clock): ClockEntry[] {
  const entries: ClockEntry[] = [];
  for (const event of listClockEvents(clock)) {
    const previous = entries.at(-1);
    if (
      event.type === 'break_end' &&
      previous?.type === 'break_start' &&
      !previous.breakEndedAt &&
      [previous, event].every((entry) => !entry.rejectReason && !entry.review)
    ) {
      entries[entries.length - 1] = {
        ...previous,
        breakEndedAt: event.occurredAt,
        syncState: event.syncState,
      };
    } else {
      entries.push(event);
    }
  }
  return entries.reverse();
}
