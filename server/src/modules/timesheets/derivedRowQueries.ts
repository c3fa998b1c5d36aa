import { and, eq, getTableColumns, gte, ne } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { selectNestedRows } from '../../db/nestedRows.js';
import { definePerUserQuery } from '../../db/perUserQueries.js';
import { attendanceExceptions, timesheets, workSessions } from '../../db/schema/timesheets.js';

const sessionColumns = omit(getTableColumns(workSessions), ['orgId', 'userId']);
const timesheetColumns = omit(getTableColumns(timesheets), ['orgId', 'userId', 'isApproved']);
const exceptionColumns = omit(getTableColumns(attendanceExceptions), ['orgId', 'userId']);

export const selectStoredRows = definePerUserQuery(
  'select_stored_rows',
  { fromDate: 'date' },
  ({ userId, fromDate }) => ({
    storedSessions: selectNestedRows(sessionColumns, (select) =>
      select.from(workSessions).where(and(eq(workSessions.userId, userId), gte(workSessions.date, fromDate))),
    ),
    storedTimesheets: selectNestedRows(timesheetColumns, (select) =>
      select.from(timesheets).where(and(eq(timesheets.userId, userId), gte(timesheets.date, fromDate))),
    ),
    storedExceptions: selectNestedRows(exceptionColumns, (select) =>
      select
        .from(attendanceExceptions)
        .where(
          and(
            eq(attendanceExceptions.userId, userId),
            gte(attendanceExceptions.date, fromDate),
            ne(attendanceExceptions.status, 'resolved'),
          ),
        ),
    ),
  }),
);
