import { and, desc, eq, gt, gte, lt, or, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { definePreparedQuery, matchAnyPlaceholder } from '../../db/preparedQueries.js';
import { attendanceCorrections, attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints } from '../../db/schema/organization.js';
import { shifts } from '../../db/schema/shifts.js';
import { workSessions } from '../../db/schema/timesheets.js';

const userId = sql.placeholder('userId');
const start = sql.placeholder('start');
const end = sql.placeholder('end');

const sessionColumns = pick(workSessions, ['checkInAt', 'checkOutAt', 'eventIds']);
const eventColumns = pick(attendanceEvents, ['id', 'type', 'occurredAt', 'serverTime', 'rejectReason']);
const correctionColumns = pick(attendanceCorrections, [
  'eventId',
  'type',
  'isManualEvent',
  'previousTime',
  'newTime',
  'createdAt',
]);
const shiftColumns = pick(shifts, ['id', 'siteId', 'start', 'end', 'unpaidBreakMin']);

export const selectLastSession = definePreparedQuery('select_last_session', (db) =>
  db
    .select(sessionColumns)
    .from(workSessions)
    .where(and(eq(workSessions.userId, userId), lt(workSessions.checkInAt, end)))
    .orderBy(desc(workSessions.checkInAt), desc(workSessions.checkOutAt))
    .limit(1),
);

/** At `start` itself only `eventIds` match, because the previous session's check-out can share that instant. */
export const selectEvents = definePreparedQuery('select_events', (db) =>
  db
    .select({ ...eventColumns, siteId: checkpoints.siteId })
    .from(attendanceEvents)
    .leftJoin(checkpoints, eq(checkpoints.id, attendanceEvents.checkpointId))
    .where(
      and(
        eq(attendanceEvents.userId, userId),
        gte(attendanceEvents.occurredAt, start),
        or(gt(attendanceEvents.occurredAt, start), matchAnyPlaceholder(attendanceEvents.id, 'eventIds')),
      ),
    ),
);

export const selectCorrections = definePreparedQuery('select_corrections', (db) =>
  db
    .select(correctionColumns)
    .from(attendanceCorrections)
    .where(
      and(
        eq(attendanceCorrections.userId, userId),
        or(gte(attendanceCorrections.previousTime, start), gte(attendanceCorrections.newTime, start)),
      ),
    )
    .orderBy(attendanceCorrections.id),
);

export const selectPublishedShifts = definePreparedQuery('select_published_shifts', (db) =>
  db
    .select(shiftColumns)
    .from(shifts)
    .where(
      and(
        eq(shifts.userId, userId),
        eq(shifts.status, 'published'),
        gt(shifts.start, start),
        lt(shifts.start, end),
      ),
    )
    .orderBy(shifts.start),
);
