import { count, eq, inArray, isNull, sql } from 'drizzle-orm';
import { getToday, type UserContext } from '../../../context.js';
import { courseProgress, courses } from '../../../db/schema/training.js';
import { loadCourse } from '../courseQueries.js';
import type { ProgressStatus } from '../schemas.js';
import { buildLearnerQuery } from './learnerQueries.js';

/** Returns a function that gives the counts of any of `courseIds`. */
export async function loadLearnerCounts(context: UserContext, courseIds: string[]) {
  const learners = buildLearnerQuery(context, inArray(courses.id, courseIds));
  const countStatus = (status: ProgressStatus) =>
    sql<number>`(count(*) filter (where ${learners.status} = ${status}))::int`;
  const rows = await context.db
    .select({
      courseId: learners.courseId,
      counts: {
        pendingCount: countStatus('pending'),
        overdueCount: countStatus('overdue'),
        completedCount: countStatus('completed'),
      },
    })
    .from(learners)
    .groupBy(learners.courseId);
  return (courseId: string) =>
    rows.find((row) => row.courseId === courseId)?.counts ?? {
      pendingCount: 0,
      overdueCount: 0,
      completedCount: 0,
    };
}

export async function countLearners(context: UserContext, courseId: string) {
  await loadCourse(context, courseId);
  const getCounts = await loadLearnerCounts(context, [courseId]);
  return getCounts(courseId);
}

/** The courses that someone is overdue on, with the highest count first. */
export function listOverdueCourses(context: UserContext) {
  // The status implies these conditions, but they let PostgreSQL start from the few unfinished rows.
  const learners = buildLearnerQuery(
    context,
    isNull(courseProgress.completedAt),
    sql`${courseProgress.assignedDate} + ${courses.daysToComplete} < ${getToday(context)}`,
  );
  return context.db
    .select({ id: learners.courseId, title: learners.title, overdueCount: count() })
    .from(learners)
    .where(eq(learners.status, 'overdue'))
    .groupBy(learners.courseId, learners.title)
    .orderBy(sql`count(*) desc`, learners.title);
}
