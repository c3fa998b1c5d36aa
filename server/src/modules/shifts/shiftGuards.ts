import { and, eq, gt, inArray, lt, ne } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { requireUserInScope } from '../../http/scope.js';
import { getSite } from '../organization/sites.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import type { ShiftInput } from './schemas.js';
import { getShift, selectShifts, type Shift } from './shiftQueries.js';
import { findDurationError } from './shiftRules.js';

export class ShiftOverlapError extends ApiError {
  constructor(readonly conflictingShift: Shift) {
    const { id, start, end } = conflictingShift;
    super('shift_overlap', `Overlaps shiftId=${id} start=${start.toISOString()} end=${end.toISOString()}`);
  }
}

/** Call after `lockUsers`, so that the overlap check sees a concurrent save. */
export async function assertValidShift(
  context: UserContext,
  input: ShiftInput,
  editedShiftId?: string,
): Promise<void> {
  const durationError = findDurationError(input);
  if (durationError) throw durationError;
  const user = await requireUserInScope(context, 'schedule.edit', input.userId);
  if (!user.active) throw createFieldError('user_inactive', 'userId', `userId=${user.id} is deactivated`);
  await getSite(context, input.siteId);

  const [conflictingShift] = await selectShifts(
    context,
    and(
      eq(shifts.userId, input.userId),
      ne(shifts.status, 'cancelled'),
      lt(shifts.start, input.end),
      gt(shifts.end, input.start),
      editedShiftId ? ne(shifts.id, editedShiftId) : undefined,
    ),
  ).limit(1);
  if (conflictingShift) throw new ShiftOverlapError(conflictingShift);
}

/** Locks the shift's user together with `otherUserIds`, and throws 409 unless `version` is current. */
export async function getShiftForUpdate(
  context: UserContext,
  id: string,
  version: number,
  otherUserIds: string[] = [],
): Promise<Shift> {
  const { userId } = await getShift(context, id);
  await requireUserInScope(context, 'schedule.edit', userId);
  await lockUsers(context, inArray(users.id, [userId, ...otherUserIds]));
  const shift = await getShift(context, id);
  if (shift.version !== version || shift.userId !== userId || shift.status === 'cancelled') {
    throw new ApiError(
      'stale_shift',
      `shiftId=${id} has version=${shift.version} and status=${shift.status}, received version=${version}`,
    );
  }
  return shift;
}
