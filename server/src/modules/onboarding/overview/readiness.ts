import { and, eq, gte, inArray, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { getToday, type UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { onboardingRuns, onboardingRunSteps } from '../../../db/schema/onboarding.js';
import { buildCursorCondition, buildPage } from '../../../http/pagination.js';
import { buildScopeCondition } from '../../../http/scope.js';
import { addDaysToDate } from '../../../utils/time.js';
import { IS_OPEN_RUN, STEP_IS_BLOCKING } from '../runs/runQueries.js';
import type { ReadinessQuery } from './schemas.js';

/** How long after their start date a person with a completed run is still listed. */
const NEW_HIRE_DAYS = 14;

/** The ids of the users who match `userCondition` and have an open step required before their first shift. */
export function selectNotReadyUserIds({ db, currentUser }: UserContext, userCondition?: SQL) {
  return db
    .selectDistinct({ userId: onboardingRuns.userId })
    .from(onboardingRuns)
    .innerJoin(onboardingRunSteps, eq(onboardingRunSteps.runId, onboardingRuns.id))
    .where(and(eq(onboardingRuns.orgId, currentUser.orgId), IS_OPEN_RUN, STEP_IS_BLOCKING, userCondition));
}

export async function countNotReadyNewHires(context: UserContext): Promise<number> {
  const isInScope = buildScopeCondition(context.currentUser, 'schedule.edit', onboardingRuns.userId);
  return (await selectNotReadyUserIds(context, isInScope)).length;
}

/** For managers, so it names no step and no field of the HR record. */
export async function listNewHireReadiness(context: UserContext, { cursor, limit }: ReadinessQuery) {
  const { db, currentUser } = context;
  const isRecentlyCompleted = and(
    eq(onboardingRuns.status, 'completed'),
    gte(onboardingRuns.startDate, addDaysToDate(getToday(context), -NEW_HIRE_DAYS)),
  );
  const newHireIds = db
    .select({ id: onboardingRuns.userId })
    .from(onboardingRuns)
    .where(or(IS_OPEN_RUN, isRecentlyCompleted));
  const rows = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      normalizedName: users.normalizedName,
      isReady: sql<boolean>`${notInArray(users.id, selectNotReadyUserIds(context))}`,
    })
    .from(users)
    .where(
      and(
        eq(users.orgId, currentUser.orgId),
        users.active,
        buildScopeCondition(currentUser, 'schedule.edit', users.id),
        inArray(users.id, newHireIds),
        buildCursorCondition([users.normalizedName, users.id], cursor),
      ),
    )
    .orderBy(users.normalizedName, users.id)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => [row.normalizedName, row.userId]);
  return { ...page, items: page.items.map((row) => omit(row, ['normalizedName'])) };
}
