import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { UserContext } from '../../../context.js';
import { onboardingRunSteps } from '../../../db/schema/onboarding.js';
import { buildCursorCondition, buildPage } from '../../../http/pagination.js';
import { buildManagedRunCondition } from '../runs/runAccess.js';
import { IS_OPEN_RUN, selectStepSummaries, STEP_DUE_DATE, STEP_WAITING_FOR } from '../runs/runQueries.js';
import type { HrStepQuery } from './schemas.js';

/** The steps of all runs that wait for HR, including documents to review, by due date. */
export async function listHrSteps(context: UserContext, { cursor, limit }: HrStepQuery) {
  const sortColumns = [STEP_DUE_DATE, onboardingRunSteps.runId, onboardingRunSteps.order];
  const rows = await selectStepSummaries(context)
    .where(
      and(
        buildManagedRunCondition(context.currentUser),
        IS_OPEN_RUN,
        eq(STEP_WAITING_FOR, 'hr'),
        buildCursorCondition(sortColumns, cursor),
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit + 1);
  const steps = rows.map((row) =>
    pick(row, ['runId', 'displayName', 'order', 'kind', 'title', 'status', 'dueDate']),
  );
  return buildPage(steps, limit, (step) => [step.dueDate, step.runId, step.order]);
}
