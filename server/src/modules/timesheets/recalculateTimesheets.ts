import type { SQL } from 'drizzle-orm';
import { chunk, sortBy, uniqBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { addMs } from '../../utils/time.js';
import { deriveAttendance } from './deriveAttendance.js';
import {
  MARGIN_MS,
  loadAttendanceWindows,
  type AttendanceChange,
  type UserReference,
} from './loadAttendanceWindow.js';
import { createPeriodLockedError } from './periodLocks.js';
import { saveDerivedAttendance } from './saveDerivedAttendance.js';

/** Bounds the memory of a recalculation, and the time for which it blocks other requests. */
const USER_BATCH_SIZE = 50;

/** Serializes changes to each user's attendance inputs. The fixed order prevents deadlocks. */
export function lockUsers({ db }: Context, condition: SQL): Promise<UserReference[]> {
  return db
    .select({ id: users.id, orgId: users.orgId })
    .from(users)
    .where(condition)
    .orderBy(users.id)
    .for('no key update');
}

/** Keeps the earliest change of each user. */
export function splitIntoBatches(changes: AttendanceChange[]): AttendanceChange[][] {
  const earliestChanges = uniqBy(sortBy(changes, ['changedAt']), (change) => change.userId);
  return chunk(earliestChanges, USER_BATCH_SIZE);
}

export async function recalculateBatch(context: Context, orgId: string, batch: AttendanceChange[]) {
  const windows = await loadAttendanceWindows(context, orgId, batch);
  return saveDerivedAttendance(
    context,
    windows.map((window) => ({ window, derived: deriveAttendance(window) })),
  );
}

/** Call after `lockUsers`, in the transaction that made `changes`. Throws if a locked day would change. */
export async function recalculateTimesheets(
  context: Context,
  orgId: string,
  changes: AttendanceChange[],
): Promise<void> {
  // A window never includes shifts this far ahead.
  const effectiveChanges = changes.filter(({ changedAt }) => changedAt < addMs(context.now, MARGIN_MS));
  for (const batch of splitIntoBatches(effectiveChanges)) {
    const { blockedDate } = await recalculateBatch(context, orgId, batch);
    if (blockedDate) throw createPeriodLockedError(blockedDate);
  }
}
