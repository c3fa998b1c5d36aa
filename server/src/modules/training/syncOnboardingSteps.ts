import { and, eq, inArray } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { syncDerivedSteps } from '../onboarding/runs/stepProgress.js';
import { selectPendingCourseSteps } from './assignmentQueries.js';

/** Updates the onboarding steps that wait for the course, of `userIds` or else of everyone. */
export async function syncOnboardingSteps(
  context: UserContext,
  courseId: string,
  userIds?: string[],
): Promise<void> {
  const steps = selectPendingCourseSteps().as('steps');
  const rows = await context.db
    .selectDistinct({ userId: steps.userId })
    .from(steps)
    .where(and(eq(steps.courseId, courseId), userIds && inArray(steps.userId, userIds)))
    .orderBy(steps.userId);
  for (const { userId } of rows)
    await syncDerivedSteps(context, userId, (step) => step.courseId === courseId);
}
