import type { AttendanceDay } from '../../services/generated/api';
import type { ChangeTarget } from './EventChangeSheet';

/** A check-out when the last counted scan is a check-in, otherwise a check-in; at the planned time. */
export function suggestMissingEvent({ date, events, shifts }: AttendanceDay): ChangeTarget {
  const lastScan = events.findLast(
    ({ status, type }) => status === 'counted' && (type === 'check_in' || type === 'check_out'),
  );
  if (lastScan?.type !== 'check_in')
    return { date, eventId: null, type: 'check_in', occurredAt: shifts[0]?.start ?? null };
  return {
    date,
    eventId: null,
    type: 'check_out',
    occurredAt: shifts.find((shift) => shift.end > lastScan.occurredAt)?.end ?? null,
  };
}
