import AsyncStorage from '@react-native-async-storage/async-storage';
import { sortBy } from 'es-toolkit/array/sortBy';
import { createStore } from 'zustand/vanilla';
import type { EventInput, RejectReason, SyncState } from '../services/generated/api';

/** One key per event, because a multi-key write is not atomic on iOS. Changing this format needs a migration. */
const KEY_PREFIX = 'shiftmark.event.v1.';

export interface QueuedEvent extends Required<EventInput> {
  userId: string;
  /** Recording order, which `deviceTime` does not give when the phone's clock changes. */
  sequence: number;
  checkpointLabel: string | null;
  syncState: 'pending' | SyncState;
  /** `invalid_event` means that the server refused the request, so only this phone has the event. */
  rejectReason: RejectReason | 'invalid_event' | null;
}

export type EventOutcome = Pick<QueuedEvent, 'id' | 'syncState' | 'rejectReason'>;

const getKey = (event: QueuedEvent) => `${KEY_PREFIX}${event.userId}.${event.id}`;

/** The events of every user of this phone. Each change is persisted before it is visible in `store`. */
export class EventQueue {
  readonly store = createStore<{ events: QueuedEvent[] }>(() => ({ events: [] }));
  private nextSequence = 0;

  async load(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(KEY_PREFIX)));
    const events = sortBy(
      entries.flatMap(([, json]) => (json ? [JSON.parse(json) as QueuedEvent] : [])),
      ['sequence'],
    );
    this.nextSequence = (events.at(-1)?.sequence ?? -1) + 1;
    this.store.setState({ events });
  }

  listEvents(userId: string): QueuedEvent[] {
    return this.store.getState().events.filter((event) => event.userId === userId);
  }

  listPendingEvents(userId: string): QueuedEvent[] {
    return this.listEvents(userId).filter((event) => event.syncState === 'pending');
  }

  /** The events that the server has stored, whether it accepted or rejected them. */
  listAcknowledgedEvents(userId: string): QueuedEvent[] {
    return this.listEvents(userId).filter(
      (event) => event.syncState !== 'pending' && event.rejectReason !== 'invalid_event',
    );
  }

  listUserIds(): string[] {
    return [...new Set(this.store.getState().events.map((event) => event.userId))];
  }

  async enqueueEvent(
    input: Omit<QueuedEvent, 'sequence' | 'syncState' | 'rejectReason'>,
  ): Promise<QueuedEvent> {
    const event: QueuedEvent = {
      ...input,
      sequence: this.nextSequence++,
      syncState: 'pending',
      rejectReason: null,
    };
    await AsyncStorage.setItem(getKey(event), JSON.stringify(event));
    this.store.setState(({ events }) => ({ events: [...events, event] }));
    return event;
  }

  /** Also discards each event's scanned secret, which is needed only for the upload. */
  async saveOutcomes(outcomes: EventOutcome[]): Promise<void> {
    const eventsById = new Map(this.store.getState().events.map((event) => [event.id, event]));
    const updatedEvents = outcomes.flatMap(({ id, syncState, rejectReason }) => {
      const event = eventsById.get(id);
      return event ? [{ ...event, syncState, rejectReason, secret: null }] : [];
    });
    if (updatedEvents.length === 0) return;
    await AsyncStorage.multiSet(updatedEvents.map((event) => [getKey(event), JSON.stringify(event)]));
    const updatesById = new Map(updatedEvents.map((event) => [event.id, event]));
    this.store.setState(({ events }) => ({
      events: events.map((event) => updatesById.get(event.id) ?? event),
    }));
  }

  async removeEvents(removedEvents: QueuedEvent[]): Promise<void> {
    if (removedEvents.length === 0) return;
    await AsyncStorage.multiRemove(removedEvents.map(getKey));
    const removedIds = new Set(removedEvents.map((event) => event.id));
    this.store.setState(({ events }) => ({ events: events.filter((event) => !removedIds.has(event.id)) }));
  }
}
