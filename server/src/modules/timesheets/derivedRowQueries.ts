import { and, eq, gte, ne, sql } from 'drizzle-orm';
import { definePreparedInsert, definePreparedQuery, matchAnyPlaceholder } from '../../db/preparedQueries.js';
import { attendanceExceptions, timesheets, workSessions } from '../../db/schema/timesheets.js';

const userId = sql.placeholder('userId');
const fromDate = sql.placeholder('fromDate');

export const selectStoredSessions = definePreparedQuery('select_stored_sessions', (db) =>
  db
    .select()
    .from(workSessions)
    .where(and(eq(workSessions.userId, userId), gte(workSessions.date, fromDate))),
);

export const deleteSessions = definePreparedQuery('delete_sessions', (db) =>
  db
    .delete(workSessions)
    .where(and(eq(workSessions.userId, userId), matchAnyPlaceholder(workSessions.id, 'ids'))),
);

export const insertSession = definePreparedInsert(workSessions);

export const selectStoredTimesheets = definePreparedQuery('select_stored_timesheets', (db) =>
  db
    .select()
    .from(timesheets)
    .where(and(eq(timesheets.userId, userId), gte(timesheets.date, fromDate))),
);

export const deleteTimesheets = definePreparedQuery('delete_timesheets', (db) =>
  db
    .delete(timesheets)
    .where(and(eq(timesheets.userId, userId), matchAnyPlaceholder(timesheets.date, 'dates'))),
);

export const insertTimesheet = definePreparedInsert(timesheets);

export const selectStoredExceptions = definePreparedQuery('select_stored_exceptions', (db) =>
  db
    .select()
    .from(attendanceExceptions)
    .where(
      and(
        eq(attendanceExceptions.userId, userId),
        gte(attendanceExceptions.date, fromDate),
        ne(attendanceExceptions.status, 'resolved'),
      ),
    ),
);
