import { eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { shifts } from '../../db/schema/shifts.js';
import { listFieldChanges } from '../audit/recordAuditEntry.js';
import { createShift } from './createShifts.js';
import { propagateRosterChange } from './propagateRosterChange.js';
import { publishShifts } from './publishShifts.js';
import { removeShifts } from './removeShifts.js';
import type { ShiftInput, ShiftUpdate } from './schemas.js';
import { assertValidShift, getShiftForUpdate } from './shiftGuards.js';
import { buildEditNotification } from './shiftNotifications.js';
import { getShift, type Shift } from './shiftQueries.js';

/** The original is cancelled and stays with its user, whose events and notifications refer to it. */
async function reassignPublishedShift(context: UserContext, shift: Shift, input: ShiftInput): Promise<Shift> {
  await removeShifts(context, [shift]);
  const { id } = await createShift(context, input);
  await publishShifts(context, [id]);
  return getShift(context, id);
}

/** Across several edits, the previous times stay those from before the first unacknowledged one. */
function buildPendingChange({ start, end, previousStart, previousEnd }: Shift) {
  return {
    pendingChange: 'changed',
    previousStart: previousStart ?? start,
    previousEnd: previousEnd ?? end,
  } as const;
}

export function updateShift(
  context: UserContext,
  id: string,
  { version, jobRole = null, note = null, ...requiredValues }: ShiftUpdate,
): Promise<Shift> {
  const input = { ...requiredValues, jobRole, note };
  return runInTransaction(context, async (context) => {
    const oldShift = await getShiftForUpdate(context, id, version, [input.userId]);
    if (listFieldChanges(oldShift, input).length === 0) return oldShift;
    await assertValidShift(context, input, id);
    const isPublished = oldShift.status === 'published';
    if (isPublished && input.userId !== oldShift.userId)
      return reassignPublishedShift(context, oldShift, input);

    await context.db
      .update(shifts)
      .set({
        ...input,
        ...(isPublished && buildPendingChange(oldShift)),
        version: version + 1,
        updatedAt: context.now,
      })
      .where(eq(shifts.id, id));
    const newShift = await getShift(context, id);
    if (isPublished) {
      const notification = buildEditNotification(oldShift, newShift, context.currentUser.timezone);
      await propagateRosterChange(context, [oldShift, newShift], [notification]);
    }
    return newShift;
  });
}
