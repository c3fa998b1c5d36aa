import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { getToday, type UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { courseProgress } from '../../../db/schema/training.js';
import { buildAssignmentCondition, buildProgressQuery, getProgressColumns } from '../assignmentQueries.js';

/** Unfinished courses by due date, then completed ones, which stay listed after they are archived. */
export async function listAssignedCourses(context: UserContext, userId: string) {
  const today = getToday(context);
  const query = buildProgressQuery(
    context,
    today,
    and(
      eq(users.id, userId),
      eq(users.orgId, context.currentUser.orgId),
      or(isNotNull(courseProgress.completedAt), buildAssignmentCondition(today)),
    ),
  );
  const rows = await context.db
    .select({
      id: query.courseId,
      title: query.title,
      courseStatus: query.courseStatus,
      ...getProgressColumns(query),
    })
    .from(query)
    .orderBy(sql`${query.completedAt} desc nulls first`, query.dueDate, query.title);
  return rows.map(({ id, title, courseStatus, ...progress }) => ({
    id,
    title,
    status: courseStatus,
    progress,
  }));
}
