import { and, between, eq, gt, or } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { timesheets } from '../../db/schema/timesheets.js';
import type { LocalDate } from '../../utils/time.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { MAX_PENDING_CHANGE_COUNT, type AcknowledgementInput } from './schemas.js';
import { buildPendingChangeCondition, listOwnPublishedShifts, selectShifts } from './shiftQueries.js';

export async function getRoster(context: UserContext, { from, to }: { from: LocalDate; to: LocalDate }) {
  const { db, now, currentUser } = context;
  const { date, workedMin } = timesheets;
  return {
    shifts: await listOwnPublishedShifts(context, from, to),
    workedDays: await db
      .select({ date, workedMin })
      .from(timesheets)
      .where(and(eq(timesheets.userId, currentUser.id), between(date, from, to), gt(workedMin, 0))),
    changedShifts: await selectShifts(
      context,
      and(eq(shifts.userId, currentUser.id), buildPendingChangeCondition(now)),
    ).limit(MAX_PENDING_CHANGE_COUNT),
  };
}

/** Ignores an outdated version, so a change that the user has not seen stays pending. */
export function acknowledgeShifts(context: UserContext, input: AcknowledgementInput): Promise<void> {
  const versionConditions = input.shifts.map(({ id, version }) =>
    and(eq(shifts.id, id), eq(shifts.version, version)),
  );
  return runInTransaction(context, async (context) => {
    await lockUsers(context, eq(users.id, context.currentUser.id));
    await context.db
      .update(shifts)
      .set({ pendingChange: null, previousStart: null, previousEnd: null })
      .where(and(eq(shifts.userId, context.currentUser.id), or(...versionConditions)));
  });
}
