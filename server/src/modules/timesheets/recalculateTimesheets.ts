import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { addMs } from '../../utils/time.js';
import { deriveAttendance } from './deriveAttendance.js';
import { MARGIN_MS, loadAttendanceWindow, type UserReference } from './loadAttendanceWindow.js';
import { createPeriodLockedError } from './periodLocks.js';
import { saveDerivedAttendance } from './saveDerivedAttendance.js';

/** Serializes changes to each user's attendance inputs. The fixed order prevents deadlocks. */
export function lockUsers({ db }: Context, condition: SQL): Promise<UserReference[]> {
  return db
    .select({ id: users.id, orgId: users.orgId })
    .from(users)
    .where(condition)
    .orderBy(users.id)
    .for('no key update');
}

/** Call after `lockUsers`, in the transaction that changed an input at `changedAt`. */
export async function recalculateTimesheets(
  context: Context,
  user: UserReference,
  changedAt: Date,
): Promise<void> {
  // A window never includes shifts this far ahead.
  if (changedAt >= addMs(context.now, MARGIN_MS)) return;
  const window = await loadAttendanceWindow(context, user, changedAt);
  const { blockedDate } = await saveDerivedAttendance(context, window, deriveAttendance(window));
  if (blockedDate) throw createPeriodLockedError(blockedDate);
}
