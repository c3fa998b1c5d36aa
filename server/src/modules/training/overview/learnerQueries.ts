import { and, eq, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { getToday, type UserContext } from '../../../context.js';
import { buildSearchCondition } from '../../../db/queries.js';
import { users } from '../../../db/schema/accounts.js';
import { courses } from '../../../db/schema/training.js';
import { buildCursorCondition, buildPage } from '../../../http/pagination.js';
import { buildScopeCondition } from '../../../http/scope.js';
import { buildAssignmentQuery, getProgressColumns } from '../assignmentQueries.js';
import { loadCourse } from '../courseQueries.js';
import type { LearnerQuery, SearchQuery } from './schemas.js';

function buildUserScopeCondition({ currentUser }: UserContext): SQL {
  return sql`${eq(users.orgId, currentUser.orgId)} and ${buildScopeCondition(currentUser, 'training.manage', users.id)}`;
}

function buildUserPageCondition({ search, cursor }: SearchQuery) {
  return and(
    buildSearchCondition(users.normalizedName, search),
    buildCursorCondition([users.normalizedName, users.id], cursor),
  );
}

/** The assignments of the users that the current user's `training.manage` reaches. */
export function buildLearnerQuery(context: UserContext, ...conditions: (SQL | undefined)[]) {
  return buildAssignmentQuery(context, getToday(context), buildUserScopeCondition(context), ...conditions);
}

export async function listLearners(context: UserContext, courseId: string, query: LearnerQuery) {
  await loadCourse(context, courseId);
  const learners = buildLearnerQuery(context, eq(courses.id, courseId), buildUserPageCondition(query));
  const { userId, displayName, normalizedName } = learners;
  const rows = await context.db
    .select({ id: userId, displayName, normalizedName, progress: getProgressColumns(learners) })
    .from(learners)
    .where(query.status && eq(learners.status, query.status))
    .orderBy(normalizedName, userId)
    .limit(query.limit + 1);
  return buildUserPage(rows, query.limit);
}

export async function listAssignableUsers(context: UserContext, query: SearchQuery) {
  const rows = await context.db
    .select({ id: users.id, displayName: users.displayName, normalizedName: users.normalizedName })
    .from(users)
    .where(and(buildUserScopeCondition(context), eq(users.active, true), buildUserPageCondition(query)))
    .orderBy(users.normalizedName, users.id)
    .limit(query.limit + 1);
  return buildUserPage(rows, query.limit);
}

function buildUserPage<Row extends { id: string; normalizedName: string }>(rows: Row[], limit: number) {
  const page = buildPage(rows, limit, (row) => [row.normalizedName, row.id]);
  return { ...page, items: page.items.map((row) => omit(row, ['normalizedName'])) };
}
