import { and, eq, inArray, ne, not } from 'drizzle-orm';
import { difference, uniqBy } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { ApiError } from '../../http/errors.js';
import { buildSinglePage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import { lockUsers, recalculateTimesheets } from '../timesheets/recalculateTimesheets.js';
import { selectShifts } from './shiftQueries.js';

async function getPublishableShifts(context: UserContext, shiftIds: string[]) {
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

export function publishShifts(context: UserContext, shiftIds: string[]) {
  return runInTransaction(context, async (context) => {
    const earliestShifts = uniqBy(await getPublishableShifts(context, shiftIds), (shift) => shift.userId);
    await lockUsers(
      context,
      inArray(
        users.id,
        earliestShifts.map((shift) => shift.userId),
      ),
    );
    await context.db
      .update(shifts)
      .set({ status: 'published', updatedAt: context.now })
      .where(and(inArray(shifts.id, shiftIds), eq(shifts.status, 'draft')));
    for (const { userId, orgId, start } of earliestShifts)
      await recalculateTimesheets(context, { id: userId, orgId }, start);
    return buildSinglePage(await selectShifts(context, inArray(shifts.id, shiftIds)));
  });
}
