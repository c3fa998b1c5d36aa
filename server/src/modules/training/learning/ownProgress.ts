import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../../context.js';
import { courseProgress, type CourseModule } from '../../../db/schema/training.js';

type OwnProgress = Pick<typeof courseProgress.$inferSelect, 'completedModuleIds' | 'quizScores'>;

export async function loadOwnProgress(
  { db, currentUser }: UserContext,
  courseId: string,
): Promise<OwnProgress> {
  const [row] = await db
    .select()
    .from(courseProgress)
    .where(and(eq(courseProgress.courseId, courseId), eq(courseProgress.userId, currentUser.id)));
  return row ?? { completedModuleIds: [], quizScores: {} };
}

export async function saveOwnProgress(
  { db, currentUser }: UserContext,
  courseId: string,
  values: Partial<OwnProgress>,
): Promise<void> {
  await db
    .insert(courseProgress)
    .values({ orgId: currentUser.orgId, courseId, userId: currentUser.id, ...values })
    .onConflictDoUpdate({ target: [courseProgress.courseId, courseProgress.userId], set: values });
}

/** True for every module without a pass mark. */
export function meetsPassMark({ passMark }: Pick<CourseModule, 'passMark'>, score = 0): boolean {
  return score >= (passMark ?? 0);
}
