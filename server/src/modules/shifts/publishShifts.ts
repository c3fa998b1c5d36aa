import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { difference, groupBy, uniq } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { matchAny } from '../../db/preparedQueries.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { ApiError } from '../../http/errors.js';
import { buildSinglePage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { propagateRosterChange } from './propagateRosterChange.js';
import { buildPublicationNotification } from './shiftNotifications.js';
import { selectShifts, type Shift } from './shiftQueries.js';

/** One array parameter, because a week can have thousands of shifts. */
function matchShiftIds(shiftIds: string[]): SQL {
  return matchAny(shifts.id, sql.param(shiftIds));
}

/** Returns the shifts' users. Throws unless every shift exists and is within the caller's scope. */
async function requirePublishableShifts({ db, currentUser }: UserContext, shiftIds: string[]) {
  const isInScope = sql<boolean>`${buildScopeCondition(currentUser, 'schedule.edit', shifts.userId)}`;
  const rows = await db
    .select({ id: shifts.id, userId: shifts.userId, isInScope })
    .from(shifts)
    .where(and(eq(shifts.orgId, currentUser.orgId), matchShiftIds(shiftIds), ne(shifts.status, 'cancelled')));
  const [unknownId] = difference(
    shiftIds,
    rows.map((shift) => shift.id),
  );
  if (unknownId) throw new ApiError('not_found', `Shift not found: id=${unknownId}`);
  const forbiddenShift = rows.find((shift) => !shift.isInScope);
  if (forbiddenShift)
    throw new ApiError('forbidden', `Permission schedule.edit does not reach shiftId=${forbiddenShift.id}`);
  return uniq(rows.map((shift) => shift.userId));
}

/** Checks the shifts again under their users' locks, because a concurrent request may have changed them. */
async function getDraftsForUpdate(context: UserContext, shiftIds: string[]): Promise<Shift[]> {
  const userIds = await requirePublishableShifts(context, shiftIds);
  await lockUsers(context, inArray(users.id, userIds));
  const [unlockedUserId] = difference(await requirePublishableShifts(context, shiftIds), userIds);
  if (unlockedUserId)
    throw new ApiError('stale_shift', `A shift was reassigned concurrently to userId=${unlockedUserId}`);
  return selectShifts(context, and(matchShiftIds(shiftIds), eq(shifts.status, 'draft')));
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
      .where(matchShiftIds(draftIds));
    const notifications = Object.values(groupBy(drafts, (draft) => draft.userId)).flatMap(
      ([first, ...rest]) =>
        first ? [buildPublicationNotification([first, ...rest], context.currentUser.timezone)] : [],
    );
    await propagateRosterChange(context, drafts, notifications);
    return buildSinglePage(await selectShifts(context, matchShiftIds(shiftIds)));
  });
}
