import { and, desc, eq, gt, gte, lt, or } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { selectNestedRows } from '../../db/nestedRows.js';
import { definePerUserQuery } from '../../db/perUserQueries.js';
import { matchAny } from '../../db/preparedQueries.js';
import { attendanceCorrections, attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints } from '../../db/schema/organization.js';
import { shifts } from '../../db/schema/shifts.js';
import { workSessions } from '../../db/schema/timesheets.js';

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

/** The last work session that began before `end`. */
export const selectLastSessions = definePerUserQuery(
  'select_last_sessions',
  { end: 'timestamptz' },
  ({ userId, end }) => ({
    sessions: selectNestedRows(sessionColumns, (select) =>
      select
        .from(workSessions)
        .where(and(eq(workSessions.userId, userId), lt(workSessions.checkInAt, end)))
        .orderBy(desc(workSessions.checkInAt), desc(workSessions.checkOutAt))
        .limit(1),
    ),
  }),
);

/** At `start` itself only `eventIds` match, because the previous session's check-out can share that instant. */
export const selectAttendanceInputs = definePerUserQuery(
  'select_attendance_inputs',
  { start: 'timestamptz', eventIds: 'uuid[]', shiftsStart: 'timestamptz', shiftsEnd: 'timestamptz' },
  ({ userId, start, eventIds, shiftsStart, shiftsEnd }) => ({
    events: selectNestedRows({ ...eventColumns, siteId: checkpoints.siteId }, (select) =>
      select
        .from(attendanceEvents)
        .leftJoin(checkpoints, eq(checkpoints.id, attendanceEvents.checkpointId))
        .where(
          and(
            eq(attendanceEvents.userId, userId),
            gte(attendanceEvents.occurredAt, start),
            or(gt(attendanceEvents.occurredAt, start), matchAny(attendanceEvents.id, eventIds)),
          ),
        ),
    ),
    corrections: selectNestedRows(correctionColumns, (select) =>
      select
        .from(attendanceCorrections)
        .where(
          and(
            eq(attendanceCorrections.userId, userId),
            or(gte(attendanceCorrections.previousTime, start), gte(attendanceCorrections.newTime, start)),
          ),
        )
        .orderBy(attendanceCorrections.id),
    ),
    shifts: selectNestedRows(shiftColumns, (select) =>
      select
        .from(shifts)
        .where(
          and(
            eq(shifts.userId, userId),
            eq(shifts.status, 'published'),
            gt(shifts.start, shiftsStart),
            lt(shifts.start, shiftsEnd),
          ),
        )
        .orderBy(shifts.start),
    ),
  }),
);
