import type { UserContext } from '../../context.js';
import type { attendanceEvents } from '../../db/schema/attendance.js';
import type { checkpoints } from '../../db/schema/organization.js';
import type { RecordedEvent } from '../timesheets/applyCorrections.js';
import { deriveAttendance } from '../timesheets/deriveAttendance.js';
import { findEventDate, findEventSession, listChangedDates } from '../timesheets/eventDates.js';
import type { AttendanceWindow } from '../timesheets/loadAttendanceWindow.js';
import { evaluateEvent, requiresScan } from './evaluateEvent.js';
import type { EventBatch } from './schemas.js';

/** One request's events. */
export interface EventUpload extends EventBatch {
  context: UserContext;
  authSessionEndedAt: Date | null;
}

export function getClockOffsetMs({ sentAt, context }: EventUpload): number {
  return sentAt.getTime() - context.now.getTime();
}

/** True when the event belongs to a locked day or would change one's figures. */
function affectsLockedDay(window: AttendanceWindow, event: RecordedEvent): boolean {
  if (window.lockedDates.size === 0) return false;
  const after = deriveAttendance({ ...window, events: [...window.events, event] });
  const dates = [
    findEventDate(window, after.workSessions, event),
    ...listChangedDates(deriveAttendance(window).timesheets, after.timesheets),
  ];
  return dates.some((date) => window.lockedDates.has(date));
}

/** Judges each event in order, and returns the rows to store with the attendance that follows from them. */
export function evaluateUpload(
  upload: EventUpload,
  window: AttendanceWindow,
  scannedCheckpoints: (typeof checkpoints.$inferSelect)[],
) {
  const { now, currentUser } = upload.context;
  const clockOffsetMs = getClockOffsetMs(upload);
  const recordedEvents = [...window.events];
  const evaluatedEvents = upload.events.map((event) => {
    const checkpoint = requiresScan(event)
      ? scannedCheckpoints.find(({ id }) => id === event.checkpointId)
      : undefined;
    const recordedEvent = evaluateEvent(event, {
      checkpoint,
      recordedEvents,
      clockOffsetMs,
      authSessionEndedAt: upload.authSessionEndedAt,
      hasRecordPermission: currentUser.permissions.has('attendance.record'),
      now,
    });
    if (
      !recordedEvent.rejectReason &&
      affectsLockedDay({ ...window, events: recordedEvents }, recordedEvent)
    ) {
      recordedEvent.rejectReason = 'period_locked';
    }
    recordedEvents.push(recordedEvent);
    const method = requiresScan(event) ? (event.method ?? null) : null;
    return { deviceTime: event.deviceTime, checkpointId: checkpoint?.id ?? null, method, ...recordedEvent };
  });

  const derived = deriveAttendance({ ...window, events: recordedEvents });
  const rows = evaluatedEvents.map((event): typeof attendanceEvents.$inferSelect => ({
    orgId: currentUser.orgId,
    userId: currentUser.id,
    shiftId: findEventSession(derived.workSessions, event.id)?.matchedShift?.id ?? null,
    clockOffsetMs,
    ...event,
  }));
  return { window, derived, rows };
}
