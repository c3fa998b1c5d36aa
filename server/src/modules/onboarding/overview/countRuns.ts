import { and, countDistinct, eq, gte, isNull, lt, lte, sql } from 'drizzle-orm';
import { getToday, type UserContext } from '../../../context.js';
import { getSingleRow } from '../../../db/queries.js';
import { hrRecords } from '../../../db/schema/hr.js';
import { onboardingRuns, onboardingRunSteps } from '../../../db/schema/onboarding.js';
import { addMs, DAY_MS } from '../../../utils/time.js';
import { buildManagedRunCondition } from '../runs/runAccess.js';
import { IS_OPEN_RUN, STEP_DUE_DATE, STEP_WAITING_FOR } from '../runs/runQueries.js';

const COMPLETED_WINDOW_DAYS = 90;

export async function countRuns(context: UserContext) {
  const { db, now, currentUser } = context;
  const today = getToday(context);
  const isManaged = buildManagedRunCondition(currentUser);
  const isHrStep = eq(STEP_WAITING_FOR, 'hr');
  const rows = await db
    .select({
      openCount: countDistinct(onboardingRuns.id),
      overdueCount: sql<number>`count(distinct ${onboardingRuns.id}) filter (where ${lt(STEP_DUE_DATE, today)})::int`,
      hrStepCount: sql<number>`count(*) filter (where ${isHrStep})::int`,
      dueHrStepCount: sql<number>`count(*) filter (where ${and(isHrStep, lte(STEP_DUE_DATE, today))})::int`,
    })
    .from(onboardingRuns)
    .innerJoin(onboardingRunSteps, eq(onboardingRunSteps.runId, onboardingRuns.id))
    .leftJoin(hrRecords, eq(hrRecords.userId, onboardingRuns.userId))
    .where(and(isManaged, IS_OPEN_RUN, isNull(onboardingRunSteps.doneAt)));
  const completedCount = await db.$count(
    onboardingRuns,
    and(
      isManaged,
      eq(onboardingRuns.status, 'completed'),
      gte(onboardingRuns.closedAt, addMs(now, -COMPLETED_WINDOW_DAYS * DAY_MS)),
    ),
  );
  return { ...getSingleRow(rows), completedCount };
}
