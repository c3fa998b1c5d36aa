import { eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../../context.js';
import { getSingleRow } from '../../../db/queries.js';
import { users } from '../../../db/schema/accounts.js';
import { onboardingRuns, type Run } from '../../../db/schema/onboarding.js';
import { lockUsers } from '../../timesheets/recalculateTimesheets.js';
import { getRun } from './getRun.js';
import { assertCanActAs, requireRunAccess, type RunAccess } from './runAccess.js';
import { completeRunIfDone, saveCancellation } from './runStatus.js';

/**
 * Calls `applyChange` in a transaction and returns the resulting run. It holds the new hire's row lock,
 * which also serializes changes to their HR record and employment.
 */
export function changeRun(
  context: UserContext,
  id: string,
  applyChange: (context: UserContext, run: Run, access: RunAccess) => Promise<void>,
) {
  return runInTransaction(context, async (context) => {
    const access = await requireRunAccess(context, id);
    await lockUsers(context, eq(users.id, access.userId));
    const run = getSingleRow(await context.db.select().from(onboardingRuns).where(eq(onboardingRuns.id, id)));
    await applyChange(context, run, access);
    await completeRunIfDone(context, run.userId);
    return getRun(context, id);
  });
}

/** `changeRun` for what only HR may do. */
export function manageRun(
  context: UserContext,
  id: string,
  applyChange: (context: UserContext, run: Run) => Promise<void>,
) {
  return changeRun(context, id, (context, run, access) => {
    assertCanActAs(access, 'hr');
    return applyChange(context, run);
  });
}

export function cancelRun(context: UserContext, id: string, reason: string) {
  return manageRun(context, id, (context, run) => saveCancellation(context, run, reason));
}
