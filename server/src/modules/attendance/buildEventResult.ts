import type { attendanceEvents } from '../../db/schema/attendance.js';

type StoredEvent = Pick<
  typeof attendanceEvents.$inferSelect,
  'id' | 'rejectReason' | 'shiftId' | 'serverTime'
>;

export function buildEventResult({ id, rejectReason, shiftId, serverTime }: StoredEvent) {
  const syncState: 'synced' | 'rejected' = rejectReason ? 'rejected' : 'synced';
  return { id, syncState, rejectReason, shiftId, serverTime };
}
