import { and, eq, gte, inArray } from 'drizzle-orm';
import { differenceWith, isEqual } from 'es-toolkit';
import type { Context } from '../../context.js';
import { timesheets, workSessions } from '../../db/schema/timesheets.js';
import type { LocalDate } from '../../utils/time.js';
import type { WorkSession } from './buildWorkSessions.js';
import type { TimesheetFigures } from './calculateTimesheets.js';
import type { DerivedAttendance } from './deriveAttendance.js';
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
  const isOwnRow = eq(workSessions.userId, user.id);
  const storedRows = await db
    .select()
    .from(workSessions)
    .where(and(isOwnRow, gte(workSessions.date, fromDate)));
  const { staleRows, newRows } = diffRows(storedRows, sessions.map(convertToRow));
  const staleIds = staleRows.map((row) => row.id);
  if (staleIds.length > 0)
    await db.delete(workSessions).where(and(isOwnRow, inArray(workSessions.id, staleIds)));
  for (const row of newRows)
    await db.insert(workSessions).values({ ...row, orgId: user.orgId, userId: user.id });
}

/** A changed day is inserted anew, which withdraws its approval. */
async function saveTimesheets(
  { db }: Context,
  { user, fromDate, lockedDates }: AttendanceWindow,
  derivedRows: TimesheetFigures[],
) {
  const isOwnRow = eq(timesheets.userId, user.id);
  const isUnlocked = (row: TimesheetFigures) => !lockedDates.has(row.date);
  const storedRows = await db
    .select()
    .from(timesheets)
    .where(and(isOwnRow, gte(timesheets.date, fromDate)));
  const { staleRows, newRows } = diffRows(storedRows, derivedRows);
  const staleDates = staleRows.filter(isUnlocked).map((row) => row.date);
  if (staleDates.length > 0)
    await db.delete(timesheets).where(and(isOwnRow, inArray(timesheets.date, staleDates)));
  for (const row of newRows.filter(isUnlocked))
    await db.insert(timesheets).values({ ...row, orgId: user.orgId, userId: user.id });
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
