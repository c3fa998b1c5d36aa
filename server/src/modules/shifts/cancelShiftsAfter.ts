import { and, eq, gte, ne } from 'drizzle-orm';
import { runInTransaction, type Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import type { UserReference } from '../timesheets/loadAttendanceWindow.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { removeShifts } from './removeShifts.js';
import { selectOrganizationShifts } from './shiftQueries.js';

function buildLaterShiftCondition(user: UserReference, instant: Date) {
  return and(
    eq(shifts.orgId, user.orgId),
    eq(shifts.userId, user.id),
    gte(shifts.start, instant),
    ne(shifts.status, 'cancelled'),
  );
}

/** Counts the drafts and published shifts that start at or after `instant`. */
export function countShiftsAfter({ db }: Context, user: UserReference, instant: Date): Promise<number> {
  return db.$count(shifts, buildLaterShiftCondition(user, instant));
}

/** Deletes the drafts and cancels the published shifts that start at or after `instant`. Returns their count. */
export function cancelShiftsAfter(context: Context, user: UserReference, instant: Date): Promise<number> {
  return runInTransaction(context, async (context) => {
    await lockUsers(context, eq(users.id, user.id));
    const laterShifts = await selectOrganizationShifts(
      context,
      user.orgId,
      buildLaterShiftCondition(user, instant),
    );
    await removeShifts(context, laterShifts);
    return laterShifts.length;
  });
}
