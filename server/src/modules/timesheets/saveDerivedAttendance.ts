import { differenceWith, isEqual } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { LocalDate } from '../../utils/time.js';
import type { WorkSession } from './buildWorkSessions.js';
import type { TimesheetFigures } from './calculateTimesheets.js';
import type { DerivedAttendance } from './deriveAttendance.js';
import {
  deleteSessions,
  deleteTimesheets,
  insertSession,
  insertTimesheet,
  selectStoredSessions,
  selectStoredTimesheets,
} from './derivedRowQueries.js';
import { saveExceptions } from './exceptions/saveExceptions.js';
import type { AttendanceWindow } from './loadAttendanceWindow.js';

/** Compares the derived fields only, so an unchanged row keeps its other columns. */
function diffRows<Derived extends { date: LocalDate }, Stored extends Derived>(
  storedRows: Stored[],
  derivedRows: Derived[],
) {
  const isUnchanged = (stored: Stored, derived: Derived) =>
    stored.date === derived.date && isEqual(stored, { ...stored, ...derived });
  return {
    staleRows: differenceWith(storedRows, derivedRows, isUnchanged),
    newRows: differenceWith(derivedRows, storedRows, (derived, stored) => isUnchanged(stored, derived)),
  };
}

function convertToRow({
  id,
  date,
  status,
  checkIn,
  checkInAt,
  checkOutAt,
  deadline,
  shift,
  events,
  breaks,
}: WorkSession) {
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

async function saveWorkSessions(
  { db }: Context,
  { user, fromDate }: AttendanceWindow,
  sessions: WorkSession[],
) {
  const userId = user.id;
  const { staleRows, newRows } = diffRows(
    await selectStoredSessions(db, { userId, fromDate }),
    sessions.map(convertToRow),
  );
  if (staleRows.length > 0) await deleteSessions(db, { userId, ids: staleRows.map((row) => row.id) });
  for (const row of newRows) await insertSession(db, { ...row, orgId: user.orgId, userId });
}

/** A changed day is inserted anew, which withdraws its approval. */
async function saveTimesheets(
  { db }: Context,
  { user, fromDate, lockedDates }: AttendanceWindow,
  derivedRows: TimesheetFigures[],
) {
  const userId = user.id;
  const isUnlocked = (row: TimesheetFigures) => !lockedDates.has(row.date);
  const { staleRows, newRows } = diffRows(
    await selectStoredTimesheets(db, { userId, fromDate }),
    derivedRows,
  );
  const dates = staleRows.filter(isUnlocked).map((row) => row.date);
  if (dates.length > 0) await deleteTimesheets(db, { userId, dates });
  for (const row of newRows.filter(isUnlocked))
    await insertTimesheet(db, { ...row, orgId: user.orgId, userId, isApproved: false });
  return { blockedDate: [...staleRows, ...newRows].find((row) => !isUnlocked(row))?.date };
}

/** Never writes a locked timesheet. `blockedDate` is a locked date whose figures would have changed. */
export async function saveDerivedAttendance(
  context: Context,
  window: AttendanceWindow,
  derived: DerivedAttendance,
) {
  const isInWindow = (row: { date: LocalDate }) => row.date >= window.fromDate;
  await saveWorkSessions(context, window, derived.workSessions.filter(isInWindow));
  await saveExceptions(context, window, derived.exceptions.filter(isInWindow));
  return saveTimesheets(context, window, derived.timesheets.filter(isInWindow));
}
