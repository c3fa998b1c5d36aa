import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { differenceBy } from 'es-toolkit';
import {
  exceptionDecision,
  type attendanceExceptions,
  type workSessions,
} from '../../db/schema/timesheets.js';
import type { LocalDate } from '../../utils/time.js';
import type { WorkSession } from './buildWorkSessions.js';
import type { TimesheetFigures } from './calculateTimesheets.js';
import type { DerivedAttendance } from './deriveAttendance.js';
import type { DerivedException } from './exceptions/derivedException.js';
import type { AttendanceWindow } from './loadAttendanceWindow.js';

type SessionRow = Omit<typeof workSessions.$inferSelect, 'orgId' | 'userId'>;
type ExceptionRow = Omit<typeof attendanceExceptions.$inferSelect, 'orgId' | 'userId'>;

export interface Derivation {
  window: AttendanceWindow;
  derived: DerivedAttendance;
}

interface StoredRows {
  storedSessions: SessionRow[];
  storedTimesheets: TimesheetFigures[];
  storedExceptions: ExceptionRow[];
}

const getExceptionKey = ({ kind, subjectId }: Pick<ExceptionRow, 'kind' | 'subjectId'>) =>
  `${kind}:${subjectId}`;

function diffRows<Row>(storedRows: Row[], derivedRows: Row[], getKey: (row: Row) => string) {
  const storedRowsByKey = new Map(storedRows.map((row) => [getKey(row), row]));
  return {
    changedRows: derivedRows.filter((row) => !isDeepStrictEqual(row, storedRowsByKey.get(getKey(row)))),
    removedRows: differenceBy(storedRows, derivedRows, getKey),
  };
}

function buildSessionRow(session: WorkSession): SessionRow {
  const { id, date, status, checkIn, checkInAt, checkOutAt, deadline, shift, events, breaks } = session;
  return {
    id,
    date,
    status,
    checkInAt,
    checkOutAt,
    deadline,
    shiftId: shift?.id ?? null,
    siteId: checkIn.siteId,
    eventIds: events.map((event) => event.id),
    breaks: breaks.map(({ start, end }) => ({ start: start.toISOString(), end: end?.toISOString() ?? null })),
  };
}

/** An exception stays open or decided while its cause lasts, and opens anew if the cause returns. */
function buildExceptionRow(
  { options, ...exception }: DerivedException,
  storedRows: ExceptionRow[],
): ExceptionRow {
  const storedRow = storedRows.find((row) => getExceptionKey(row) === getExceptionKey(exception));
  return {
    id: storedRow?.id ?? randomUUID(),
    availableDecisions: exceptionDecision.enumValues.filter((decision) => decision in options),
    status: storedRow?.status ?? 'open',
    decision: storedRow?.decision ?? null,
    ...exception,
  };
}

/** The writes that make one user's stored rows equal the derived ones, except for locked timesheets. */
export function planRowChanges({ window, derived, ...stored }: Derivation & StoredRows) {
  const isInWindow = (row: { date: LocalDate }) => row.date >= window.fromDate;
  const isLocked = (row: TimesheetFigures) => window.lockedDates.has(row.date);
  const sessionRows = derived.workSessions.filter(isInWindow).map(buildSessionRow);
  const exceptionRows = derived.exceptions
    .filter(isInWindow)
    .map((exception) => buildExceptionRow(exception, stored.storedExceptions));
  const { changedRows, removedRows } = diffRows(
    stored.storedTimesheets,
    derived.timesheets.filter(isInWindow),
    (row) => row.date,
  );
  return {
    user: window.user,
    sessions: diffRows(stored.storedSessions, sessionRows, (row) => row.id),
    exceptions: diffRows(stored.storedExceptions, exceptionRows, getExceptionKey),
    timesheets: {
      changedRows: changedRows.filter((row) => !isLocked(row)),
      removedRows: removedRows.filter((row) => !isLocked(row)),
    },
    blockedDate: [...removedRows, ...changedRows].find(isLocked)?.date,
  };
}

export type RowChanges = ReturnType<typeof planRowChanges>;
