import { and, inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { jobTitles } from '../../../db/schema/hr.js';
import { ApiError } from '../../../http/errors.js';
import { buildScopeCondition } from '../../../http/scope.js';
import { listModules, loadCourse } from '../courseQueries.js';
import { isCourseAuthor } from '../isCourseAuthor.js';

export async function getCourseDefinition(context: UserContext, id: string) {
  const course = await loadCourse(context, id);
  const isAuthor = isCourseAuthor(context.currentUser);
  if (!isAuthor && course.status !== 'published')
    throw new ApiError('not_found', `No published course has id=${id}`);
  const jobTitleRows = await context.db
    .select({ id: jobTitles.id })
    .from(jobTitles)
    .where(inArray(jobTitles.id, course.jobTitleIds));
  const assignees = await context.db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(
      and(
        inArray(users.id, course.userIds),
        buildScopeCondition(context.currentUser, 'training.manage', users.id),
      ),
    )
    .orderBy(users.normalizedName);
  return {
    ...pick(course, ['id', 'version', 'status', 'title', 'description', 'roles', 'daysToComplete']),
    jobTitleIds: jobTitleRows.map((row) => row.id),
    assignees,
    // Modules contain the quiz answers.
    modules: isAuthor ? await listModules(context, id) : [],
  };
}
