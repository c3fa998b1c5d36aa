import { and, inArray, ne, not, sql } from 'drizzle-orm';
import { difference, groupBy, uniq } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { ApiError } from '../../http/errors.js';
import { buildSinglePage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { propagateRosterChange } from './propagateRosterChange.js';
import { buildPublicationNotification } from './shiftNotifications.js';
import { selectShifts, type Shift } from './shiftQueries.js';

async function getPublishableShifts(context: UserContext, shiftIds: string[]): Promise<Shift[]> {
  const isRequested = inArray(shifts.id, shiftIds);
  const rows = await selectShifts(context, and(isRequested, ne(shifts.status, 'cancelled')));
  const [unknownId] = difference(
    shiftIds,
    rows.map((shift) => shift.id),
  );
  if (unknownId) throw new ApiError('not_found', `Shift not found: id=${unknownId}`);

  const isInScope = buildScopeCondition(context.currentUser, 'schedule.edit', shifts.userId);
  const [forbiddenShift] = await selectShifts(context, and(isRequested, not(isInScope))).limit(1);
  if (forbiddenShift)
    throw new ApiError('forbidden', `Permission schedule.edit does not reach shiftId=${forbiddenShift.id}`);
  return rows;
}

/** Reads the shifts again under their users' locks, because a concurrent request may have changed them. */
async function getDraftsForUpdate(context: UserContext, shiftIds: string[]): Promise<Shift[]> {
  const userIds = uniq((await getPublishableShifts(context, shiftIds)).map((shift) => shift.userId));
  await lockUsers(context, inArray(users.id, userIds));
  const rows = await getPublishableShifts(context, shiftIds);
  const reassignedShift = rows.find((shift) => !userIds.includes(shift.userId));
  if (reassignedShift)
    throw new ApiError('stale_shift', `shiftId=${reassignedShift.id} was reassigned concurrently`);
  return rows.filter((shift) => shift.status === 'draft');
}

/** Publishes all drafts or none. Shifts that are already published are unchanged, so a retry is safe. */
export function publishShifts(context: UserContext, shiftIds: string[]) {
  return runInTransaction(context, async (context) => {
    const drafts = await getDraftsForUpdate(context, shiftIds);
    const draftIds = drafts.map((draft) => draft.id);
    await context.db
      .update(shifts)
      .set({
        status: 'published',
        pendingChange: 'added',
        version: sql`${shifts.version} + 1`,
        updatedAt: context.now,
      })
      .where(inArray(shifts.id, draftIds));
    for (const [first, ...rest] of Object.values(groupBy(drafts, (draft) => draft.userId))) {
      if (!first) continue;
      const notification = buildPublicationNotification([first, ...rest], context.currentUser.timezone);
      await propagateRosterChange(context, [first, ...rest], notification);
    }
    return buildSinglePage(await selectShifts(context, inArray(shifts.id, shiftIds)));
  });
}
