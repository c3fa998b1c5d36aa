import type { Context } from '../../context.js';
import { sendNotifications, type UserNotification } from '../notifications/notifyUsers.js';
import { assertInstantsUnlocked } from '../timesheets/periodLocks.js';
import { recalculateTimesheets } from '../timesheets/recalculateTimesheets.js';
import type { Shift } from './shiftQueries.js';

/**
 * Call after `lockUsers`, in the transaction that changed published shifts. For an edit,
 * `affectedShifts` holds the old and the new values. A locked period rolls the transaction back.
 */
export async function propagateRosterChange(
  context: Context,
  affectedShifts: Shift[],
  notifications: UserNotification[],
): Promise<void> {
  const orgId = affectedShifts[0]?.orgId;
  if (!orgId) return;
  await assertInstantsUnlocked(
    context,
    orgId,
    affectedShifts.map((shift) => shift.start),
  );
  await recalculateTimesheets(
    context,
    orgId,
    affectedShifts.map(({ userId, start }) => ({ userId, changedAt: start })),
  );
  await sendNotifications(context, notifications);
}
