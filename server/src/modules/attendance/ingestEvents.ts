import { min } from 'date-fns/min';
import { and, eq, sql } from 'drizzle-orm';
import { differenceBy, keyBy, uniqBy } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { definePreparedInsert, definePreparedQuery, matchAnyPlaceholder } from '../../db/preparedQueries.js';
import { users } from '../../db/schema/accounts.js';
import { attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints } from '../../db/schema/organization.js';
import { addMs } from '../../utils/time.js';
import type { RecordedEvent } from '../timesheets/applyCorrections.js';
import { deriveAttendance } from '../timesheets/deriveAttendance.js';
import { findEventDate, findEventSession, listChangedDates } from '../timesheets/eventDates.js';
import { type AttendanceWindow, loadAttendanceWindow } from '../timesheets/loadAttendanceWindow.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { saveDerivedAttendance } from '../timesheets/saveDerivedAttendance.js';
import { buildEventResult } from './buildEventResult.js';
import { evaluateEvent, requiresScan } from './evaluateEvent.js';
import type { EventBatch } from './schemas.js';

const selectCheckpoints = definePreparedQuery('select_checkpoints', (db) =>
  db
    .select()
    .from(checkpoints)
    .where(and(eq(checkpoints.orgId, sql.placeholder('orgId')), matchAnyPlaceholder(checkpoints.id, 'ids'))),
);

const selectEventsById = definePreparedQuery('select_events_by_id', (db) =>
  db
    .select()
    .from(attendanceEvents)
    .where(
      and(
        eq(attendanceEvents.userId, sql.placeholder('userId')),
        matchAnyPlaceholder(attendanceEvents.id, 'ids'),
      ),
    ),
);

const insertEvent = definePreparedInsert(attendanceEvents);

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

async function storeNewEvents(
  context: UserContext,
  { sentAt, events }: EventBatch,
  authSessionEndedAt: Date | null,
) {
  const { db, now, currentUser } = context;
  const clockOffsetMs = sentAt.getTime() - now.getTime();
  const earliestTime = addMs(min(events.map((event) => event.deviceTime)), -Math.max(0, clockOffsetMs));
  const window = await loadAttendanceWindow(context, currentUser, earliestTime);
  const scannedCheckpoints = await selectCheckpoints(db, {
    orgId: currentUser.orgId,
    ids: events.map((event) => event.checkpointId),
  });

  const recordedEvents = [...window.events];
  const evaluatedEvents = events.map((event) => {
    const checkpoint = requiresScan(event)
      ? scannedCheckpoints.find(({ id }) => id === event.checkpointId)
      : undefined;
    const recordedEvent = evaluateEvent(event, {
      checkpoint,
      recordedEvents,
      clockOffsetMs,
      authSessionEndedAt,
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
    return { ...recordedEvent, deviceTime: event.deviceTime, checkpointId: checkpoint?.id ?? null, method };
  });

  const derived = deriveAttendance({ ...window, events: recordedEvents });
  const rows = evaluatedEvents.map((event) => {
    const session = findEventSession(derived.workSessions, event.id);
    return {
      ...event,
      orgId: currentUser.orgId,
      userId: currentUser.id,
      shiftId: session?.matchedShift?.id ?? null,
      serverTime: now,
      clockOffsetMs,
    };
  });
  for (const row of rows) await insertEvent(db, row);
  await saveDerivedAttendance(context, window, derived);
  return rows;
}

/** Idempotent: an id that is already stored returns its first result. */
export function ingestEvents(context: UserContext, batch: EventBatch, authSessionEndedAt: Date | null) {
  return runInTransaction(context, async (context) => {
    const userId = context.currentUser.id;
    const eventIds = batch.events.map((event) => event.id);
    await lockUsers(context, eq(users.id, userId));
    const existingRows = await selectEventsById(context.db, { userId, ids: eventIds });

    const getId = (event: { id: string }) => event.id;
    const events = differenceBy(uniqBy(batch.events, getId), existingRows, getId);
    const newRows =
      events.length > 0 ? await storeNewEvents(context, { ...batch, events }, authSessionEndedAt) : [];
    const resultsById = keyBy([...existingRows, ...newRows].map(buildEventResult), getId);
    return { results: eventIds.flatMap((id) => resultsById[id] ?? []) };
  });
}
