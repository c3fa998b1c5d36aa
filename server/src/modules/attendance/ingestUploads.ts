import { min } from 'date-fns/min';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { differenceBy, pick, uniq, uniqBy, zipWith } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { definePreparedInsert } from '../../db/insertRows.js';
import { selectNestedRows } from '../../db/nestedRows.js';
import { definePerUserQuery } from '../../db/perUserQueries.js';
import { definePreparedQuery, matchAny } from '../../db/preparedQueries.js';
import { users } from '../../db/schema/accounts.js';
import { attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints } from '../../db/schema/organization.js';
import { addMs } from '../../utils/time.js';
import { loadAttendanceWindows } from '../timesheets/loadAttendanceWindow.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { saveDerivedAttendance } from '../timesheets/saveDerivedAttendance.js';
import { buildEventResult } from './buildEventResult.js';
import { evaluateUpload, getClockOffsetMs, type EventUpload } from './evaluateUpload.js';

const selectCheckpoints = definePreparedQuery('select_checkpoints', (db) =>
  db
    .select()
    .from(checkpoints)
    .where(
      and(eq(checkpoints.orgId, sql.placeholder('orgId')), matchAny(checkpoints.id, sql.placeholder('ids'))),
    ),
);

const resultColumns = pick(attendanceEvents, ['id', 'rejectReason', 'shiftId', 'serverTime']);

const selectStoredEvents = definePerUserQuery(
  'select_stored_events',
  { ids: 'uuid[]' },
  ({ userId, ids }) => ({
    storedRows: selectNestedRows(resultColumns, (select) =>
      select
        .from(attendanceEvents)
        .where(and(eq(attendanceEvents.userId, userId), matchAny(attendanceEvents.id, ids))),
    ),
  }),
);

const insertEvents = definePreparedInsert(attendanceEvents);

const getId = (event: { id: string }) => event.id;
export const getUserId = (upload: EventUpload) => upload.context.currentUser.id;

/** No event counts before this instant, even after adjusting for the phone's clock. */
function findEarliestTime(upload: EventUpload): Date {
  const deviceTime = min(upload.events.map((event) => event.deviceTime));
  return min([addMs(deviceTime, -Math.max(0, getClockOffsetMs(upload))), upload.context.now]);
}

async function storeNewEvents(context: UserContext, uploads: EventUpload[]) {
  if (uploads.length === 0) return [];
  const { db } = context;
  const { orgId } = context.currentUser;
  const changes = uploads.map((upload) => ({
    userId: getUserId(upload),
    changedAt: findEarliestTime(upload),
  }));
  const ids = uniq(uploads.flatMap(({ events }) => events.map((event) => event.checkpointId)));
  const [windows, scannedCheckpoints] = await Promise.all([
    loadAttendanceWindows(context, orgId, changes),
    selectCheckpoints(db, { orgId, ids }),
  ]);
  const evaluations = zipWith(uploads, windows, (upload, window) =>
    evaluateUpload(upload, { ...window, now: upload.context.now }, scannedCheckpoints),
  );
  const rows = evaluations.flatMap((evaluation) => evaluation.rows);
  await insertEvents(db, rows);
  await saveDerivedAttendance(context, evaluations);
  return rows;
}

/**
 * Stores the uploads of different users of one organization in one transaction, and returns each one's results.
 * `context` is that of the latest upload. Idempotent: an id that is already stored returns its first result.
 */
export function ingestUploads(context: UserContext, uploads: EventUpload[]) {
  return runInTransaction(context, async (context) => {
    await lockUsers(context, inArray(users.id, uploads.map(getUserId)));
    const entries = await selectStoredEvents(
      context.db,
      uploads.map((upload) => ({ upload, userId: getUserId(upload), ids: upload.events.map(getId) })),
    );
    const newUploads = entries
      .map(({ upload, storedRows }) => ({
        ...upload,
        events: differenceBy(uniqBy(upload.events, getId), storedRows, getId),
      }))
      .filter(({ events }) => events.length > 0);
    const newRows = await storeNewEvents(context, newUploads);

    return entries.map(({ userId, ids, storedRows }) => {
      const rows = [...storedRows, ...newRows.filter((row) => row.userId === userId)];
      return { results: ids.flatMap((id) => rows.filter((row) => row.id === id)).map(buildEventResult) };
    });
  });
}
