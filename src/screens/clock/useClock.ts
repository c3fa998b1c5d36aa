import { useStore } from 'zustand';
import { useAuth, useUserSession } from '../../auth/AuthContext';
import { deriveOpenSession } from '../../offline/clockState';
import type { QueuedEvent } from '../../offline/EventQueue';
import type { ClockSnapshot, OpenSession } from '../../services/generated/api';
import { useOwnRequests } from '../attendance/useOwnRequests';

export interface Clock {
  snapshot: ClockSnapshot;
  session: OpenSession | null;
  queuedEvents: QueuedEvent[];
  clockOffsetMs: number;
}

export function useQueuedEvents(): QueuedEvent[] {
  const { userId } = useUserSession();
  const { events } = useStore(useAuth().queue.store);
  return events.filter((event) => event.userId === userId);
}

/** Null until the first snapshot has been downloaded. */
export function useClock(): Clock | null {
  const { snapshot, clockOffsetMs } = useStore(useUserSession().timeClock.store);
  const queuedEvents = useQueuedEvents();
  return (
    snapshot && { snapshot, clockOffsetMs, queuedEvents, session: deriveOpenSession(snapshot, queuedEvents) }
  );
}

/** True once the user has told their manager when `session` ended. */
export function useHasRequestedCheckOut(session: OpenSession | null): boolean {
  const requests = useOwnRequests().filter(
    ({ status, type }) => type === 'check_out' && (status === 'queued' || status === 'pending'),
  );
  return session !== null && requests.some(({ newTime }) => newTime !== null && newTime > session.checkInAt);
}
