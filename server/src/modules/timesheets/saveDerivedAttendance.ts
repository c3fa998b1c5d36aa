import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/connection.js';
import { definePreparedInsert } from '../../db/insertRows.js';
import { attendanceExceptions, timesheets, workSessions } from '../../db/schema/timesheets.js';
import { selectStoredRows } from './derivedRowQueries.js';
import { planRowChanges, type Derivation, type RowChanges } from './planRowChanges.js';

const upsertSessions = definePreparedInsert(workSessions, ['userId', 'id']);
const upsertTimesheets = definePreparedInsert(timesheets, ['userId', 'date']);
const upsertExceptions = definePreparedInsert(attendanceExceptions, ['userId', 'kind', 'subjectId']);

async function removeRows(db: Database, { user: { id: userId }, ...changes }: RowChanges): Promise<void> {
  for (const { id } of changes.sessions.removedRows)
    await db.delete(workSessions).where(and(eq(workSessions.userId, userId), eq(workSessions.id, id)));
  for (const { date } of changes.timesheets.removedRows)
    await db.delete(timesheets).where(and(eq(timesheets.userId, userId), eq(timesheets.date, date)));
  for (const { id } of changes.exceptions.removedRows)
    await db.update(attendanceExceptions).set({ status: 'resolved' }).where(eq(attendanceExceptions.id, id));
}

/**
 * Saves one derivation per user. A changed day loses its approval. A locked timesheet is never written,
 * and `blockedDate` is a locked date whose figures would have changed.
 */
export async function saveDerivedAttendance({ db }: Context, derivations: Derivation[]) {
  const rows = await selectStoredRows(
    db,
    derivations.map(({ window, derived }) => ({
      userId: window.user.id,
      fromDate: window.fromDate,
      window,
      derived,
    })),
  );
  const plans = rows.map(planRowChanges);
  const listChangedRows = <Row>(getRows: (plan: RowChanges) => { changedRows: Row[] }) =>
    plans.flatMap((plan) =>
      getRows(plan).changedRows.map((row) => ({ orgId: plan.user.orgId, userId: plan.user.id, ...row })),
    );

  for (const plan of plans) await removeRows(db, plan);
  await Promise.all([
    upsertSessions(
      db,
      listChangedRows((plan) => plan.sessions),
    ),
    upsertExceptions(
      db,
      listChangedRows((plan) => plan.exceptions),
    ),
    upsertTimesheets(
      db,
      listChangedRows((plan) => plan.timesheets).map((row) => ({ isApproved: false, ...row })),
    ),
  ]);
  return { blockedDate: plans.find((plan) => plan.blockedDate)?.blockedDate };
}
