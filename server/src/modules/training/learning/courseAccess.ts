import { eq } from 'drizzle-orm';
import { getToday, type UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { courses } from '../../../db/schema/training.js';
import { ApiError } from '../../../http/errors.js';
import { buildAssignmentQuery, getProgressColumns } from '../assignmentQueries.js';
import { isCourseAuthor } from '../isCourseAuthor.js';

export function createNotAssignedError(courseId: string): ApiError {
  return new ApiError('course_not_assigned', `Course id=${courseId} is not assigned to the current user`);
}

/** Admits those who may take or edit the course. Returns the current user's progress, or null if they may only edit it. */
export async function requireCourseAccess(context: UserContext, courseId: string) {
  const { db, currentUser } = context;
  const assignments = buildAssignmentQuery(
    context,
    getToday(context),
    eq(courses.id, courseId),
    eq(users.id, currentUser.id),
  );
  const [progress] = await db.select(getProgressColumns(assignments)).from(assignments);
  if (!progress && !isCourseAuthor(currentUser)) throw createNotAssignedError(courseId);
  return progress ?? null;
}
