import { inArray } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { buildSinglePage } from '../../http/pagination.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import type { ShiftInput } from './schemas.js';
import { assertValidShift } from './shiftGuards.js';
import { getShift, type Shift } from './shiftQueries.js';

/** Creates all drafts or none. */
export function createShifts(context: UserContext, inputs: ShiftInput[]) {
  return runInTransaction(context, async (context) => {
    const userIds = inputs.map((input) => input.userId);
    await lockUsers(context, inArray(users.id, userIds));
    const drafts: Shift[] = [];
    for (const input of inputs) {
      await assertValidShift(context, input);
      const rows = await context.db
        .insert(shifts)
        .values({ ...input, orgId: context.currentUser.orgId, updatedAt: context.now })
        .returning({ id: shifts.id });
      drafts.push(await getShift(context, getSingleRow(rows).id));
    }
    return buildSinglePage(drafts);
  });
}

export async function createShift(context: UserContext, input: ShiftInput): Promise<Shift> {
  const { items } = await createShifts(context, [input]);
  return getSingleRow(items);
}
