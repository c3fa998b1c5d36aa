import { and, eq, isNull, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { courseModules, courseProgress } from '../../db/schema/training.js';
import { syncOnboardingSteps } from './syncOnboardingSteps.js';

/** Completes the course for `userId`, or for everyone, once no module is left. A module added later does not undo that. */
export async function recordCompletions(
  context: UserContext,
  courseId: string,
  userId?: string,
): Promise<void> {
  const { db, now } = context;
  const moduleIds = db
    .select({ id: courseModules.id })
    .from(courseModules)
    .where(eq(courseModules.courseId, courseId));
  const rows = await db
    .update(courseProgress)
    .set({ completedAt: now })
    .where(
      and(
        eq(courseProgress.courseId, courseId),
        userId ? eq(courseProgress.userId, userId) : undefined,
        isNull(courseProgress.completedAt),
        sql`${courseProgress.completedModuleIds} @> array${moduleIds}`,
      ),
    )
    .returning({ userId: courseProgress.userId });
  const completedUserIds = rows.map((row) => row.userId);
  await syncOnboardingSteps(context, courseId, completedUserIds);
}
