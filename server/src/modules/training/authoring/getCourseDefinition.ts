import { and, inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { jobTitles } from '../../../db/schema/hr.js';
import { buildScopeCondition } from '../../../http/scope.js';
import { listModules, loadCourse } from '../courseQueries.js';

export async function getCourseDefinition(context: UserContext, id: string) {
  const course = await loadCourse(context, id);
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
    modules: await listModules(context, id),
  };
}
