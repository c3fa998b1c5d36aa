import type { EventType } from '../../db/schema/attendance.js';

type ClockState = 'off' | 'on_shift' | 'on_break';

interface SortableEvent {
  id: string;
  type: EventType;
  occurredAt: Date;
}

/** The order of simultaneous events, by the state that precedes them. */
const TYPE_PRIORITIES: Record<ClockState, EventType[]> = {
  off: ['check_in', 'break_start', 'break_end', 'check_out'],
  on_shift: ['break_start', 'break_end', 'check_out', 'check_in'],
  on_break: ['break_end', 'break_start', 'check_out', 'check_in'],
};

function getNextState(state: ClockState, type: EventType): ClockState {
  if (type === 'check_in') return 'on_shift';
  if (type === 'check_out' || state === 'off') return 'off';
  return type === 'break_start' ? 'on_break' : 'on_shift';
}

/** Returns the groups in chronological order. */
function groupByInstant<Event extends SortableEvent>(events: Event[]): Iterable<Event[]> {
  const groups = new Map<number, Event[]>();
  for (const event of events.toSorted((a, b) => a.occurredAt.getTime() - b.occurredAt.getTime())) {
    const epochMs = event.occurredAt.getTime();
    groups.set(epochMs, [...(groups.get(epochMs) ?? []), event]);
  }
  return groups.values();
}

/** Sorts by time, then by validity in the current state, then by id, so arrival order never matters. */
export function sortEvents<Event extends SortableEvent>(events: Event[]): Event[] {
  const sortedEvents: Event[] = [];
  let state: ClockState = 'off';
  for (const group of groupByInstant(events)) {
    while (group.length > 0) {
      const priorities = TYPE_PRIORITIES[state];
      group.sort(
        (a, b) => priorities.indexOf(a.type) - priorities.indexOf(b.type) || a.id.localeCompare(b.id),
      );
      for (const event of group.splice(0, 1)) {
        sortedEvents.push(event);
        state = getNextState(state, event.type);
      }
    }
  }
  return sortedEvents;
}
