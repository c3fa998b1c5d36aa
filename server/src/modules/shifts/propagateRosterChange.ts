import { min } from 'date-fns/min';
import type { Context } from '../../context.js';
import { notifyUsers, type NotificationContent } from '../notifications/notifyUsers.js';
import { assertInstantsUnlocked } from '../timesheets/periodLocks.js';
import { recalculateTimesheets } from '../timesheets/recalculateTimesheets.js';
import type { Shift } from './shiftQueries.js';

/**
 * Call after `lockUsers`, in the transaction that changed one user's published shifts. For an edit,
 * `affectedShifts` holds the old and the new values. A locked period rolls the transaction back.
 */
export async function propagateRosterChange(
  context: Context,
  affectedShifts: [Shift, ...Shift[]],
  notification: NotificationContent,
): Promise<void> {
  const [{ userId, orgId }] = affectedShifts;
  const starts = affectedShifts.map((shift) => shift.start);
  await assertInstantsUnlocked(context, orgId, starts);
  await recalculateTimesheets(context, { id: userId, orgId }, min(starts));
  await notifyUsers(context, [userId], notification);
}
