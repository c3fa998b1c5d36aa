import { and, eq, inArray, sql } from 'drizzle-orm';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { shifts } from '../../db/schema/shifts.js';
import { findPolicyForDate, getPolicyDate } from '../timesheets/policyCalendar.js';
import { loadPolicies } from '../timesheets/policyQueries.js';
import { propagateRosterChange } from './propagateRosterChange.js';
import { getShiftForUpdate } from './shiftGuards.js';
import { buildCancellationNotification } from './shiftNotifications.js';
import type { Shift } from './shiftQueries.js';

/** Deletes the drafts and cancels the published shifts among one user's shifts. Call after `lockUsers`. */
export async function removeShifts(context: Context, userShifts: Shift[]): Promise<void> {
  const { db, now } = context;
  const shiftIds = userShifts.map((shift) => shift.id);
  await db.delete(shifts).where(and(inArray(shifts.id, shiftIds), eq(shifts.status, 'draft')));

  const [first, ...rest] = userShifts.filter((shift) => shift.status === 'published');
  if (!first) return;
  await db
    .update(shifts)
    .set({
      status: 'cancelled',
      pendingChange: 'cancelled',
      version: sql`${shifts.version} + 1`,
      updatedAt: now,
    })
    .where(inArray(shifts.id, shiftIds));
  const policies = await loadPolicies(context, first.orgId);
  const { timezone } = findPolicyForDate(policies, getPolicyDate(policies, now));
  await propagateRosterChange(
    context,
    [first, ...rest],
    [buildCancellationNotification([first, ...rest], timezone)],
  );
}

export function removeShift(context: UserContext, id: string, version: number): Promise<void> {
  return runInTransaction(context, async (context) =>
    removeShifts(context, [await getShiftForUpdate(context, id, version)]),
  );
}
