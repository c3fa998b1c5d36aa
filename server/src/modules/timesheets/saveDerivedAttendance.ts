import { and, eq, gte, inArray } from 'drizzle-orm';
import { differenceWith, isEqual } from 'es-toolkit';
import type { Context } from '../../context.js';
import { attendanceExceptions, timesheets, workSessions } from '../../db/schema/timesheets.js';
import type { WorkSession } from './buildWorkSessions.js';
import type { TimesheetFigures } from './calculateTimesheets.js';
import type { DerivedAttendance } from './deriveAttendance.js';
import type { DerivedException } from './findExceptions.js';
import type { AttendanceWindow } from './loadAttendanceWindow.js';

/** Compares the derived fields only, so an unchanged row keeps its other columns. */
function diffRows<Derived extends object, Stored extends Derived>(
  storedRows: Stored[],
  derivedRows: Derived[],
) {
  const isUnchanged = (stored: Stored, derived: Derived) => isEqual(stored, { ...stored, ...derived });
  return {
    staleRows: differenceWith(storedRows, derivedRows, isUnchanged),
    newRows: differenceWith(derivedRows, storedRows, (derived, stored) => isUnchanged(stored, derived)),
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
  const derivedRows = sessions.map(
    ({ id, date, status, checkInAt, checkOutAt, deadline, shift, events }) => ({
      id,
      date,
      status,
      checkInAt,
      checkOutAt,
      deadline,
      shiftId: shift?.id ?? null,
      eventIds: events.map((event) => event.id),
    }),
  );
  const { staleRows, newRows } = diffRows(storedRows, derivedRows);
  const staleIds = staleRows.map((row) => row.id);
  if (staleIds.length > 0)
    await db.delete(workSessions).where(and(isOwnRow, inArray(workSessions.id, staleIds)));
  for (const row of newRows)
    await db.insert(workSessions).values({ ...row, orgId: user.orgId, userId: user.id });
}

/** A changed day is inserted anew with status `open`, which withdraws its approval. */
async function saveTimesheets(
  { db }: Context,
  { user, fromDate }: AttendanceWindow,
  derivedRows: TimesheetFigures[],
) {
  const isOwnRow = eq(timesheets.userId, user.id);
  const storedRows = await db
    .select()
    .from(timesheets)
    .where(and(isOwnRow, gte(timesheets.date, fromDate)));
  const { staleRows, newRows } = diffRows(storedRows, derivedRows);
  const staleDates = staleRows.map((row) => row.date);
  if (staleDates.length > 0)
    await db.delete(timesheets).where(and(isOwnRow, inArray(timesheets.date, staleDates)));
  for (const row of newRows)
    await db.insert(timesheets).values({ ...row, orgId: user.orgId, userId: user.id });
}

async function saveExceptions(
  { db }: Context,
  { user, fromDate }: AttendanceWindow,
  derivedRows: DerivedException[],
) {
  const { id, userId, kind, subjectId, date, status } = attendanceExceptions;
  const storedRows = await db
    .select()
    .from(attendanceExceptions)
    .where(and(eq(userId, user.id), eq(status, 'open'), gte(date, fromDate)));
  const { staleRows, newRows } = diffRows(storedRows, derivedRows);
  const staleIds = staleRows.map((row) => row.id);
  if (staleIds.length > 0)
    await db.update(attendanceExceptions).set({ status: 'resolved' }).where(inArray(id, staleIds));
  for (const row of newRows) {
    await db
      .insert(attendanceExceptions)
      .values({ ...row, orgId: user.orgId, userId: user.id })
      .onConflictDoUpdate({ target: [userId, kind, subjectId], set: { status: 'open', date: row.date } });
  }
}

export async function saveDerivedAttendance(
  context: Context,
  window: AttendanceWindow,
  derived: DerivedAttendance,
): Promise<void> {
  const isInWindow = (row: { date: string }) => row.date >= window.fromDate;
  await saveWorkSessions(context, window, derived.workSessions.filter(isInWindow));
  await saveTimesheets(context, window, derived.timesheets.filter(isInWindow));
  await saveExceptions(context, window, derived.exceptions.filter(isInWindow));
}
