import { and, count, eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { UserContext } from '../../../context.js';
import { buildSearchCondition } from '../../../db/queries.js';
import { courseModules, courses } from '../../../db/schema/training.js';
import { buildCursorCondition, buildPage } from '../../../http/pagination.js';
import { isCourseAuthor } from '../isCourseAuthor.js';
import { loadLearnerCounts } from './learnerCounts.js';
import type { CourseQuery } from './schemas.js';

export async function listCourses(context: UserContext, { status, search, cursor, limit }: CourseQuery) {
  const { id, title, normalizedTitle } = courses;
  const rows = await context.db
    .select({ id, title, normalizedTitle, status: courses.status, moduleCount: count(courseModules.id) })
    .from(courses)
    .leftJoin(courseModules, eq(courseModules.courseId, id))
    .where(
      and(
        eq(courses.orgId, context.currentUser.orgId),
        isCourseAuthor(context.currentUser) ? undefined : eq(courses.status, 'published'),
        status && eq(courses.status, status),
        buildSearchCondition(normalizedTitle, search),
        buildCursorCondition([normalizedTitle, id], cursor),
      ),
    )
    .groupBy(id)
    .orderBy(normalizedTitle, id)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.normalizedTitle, row.id]);
  const courseIds = items.map((course) => course.id);
  const getCounts = await loadLearnerCounts(context, courseIds);
  return {
    nextCursor,
    items: items.map((course) => ({
      ...omit(course, ['normalizedTitle']),
      learnerCounts: getCounts(course.id),
    })),
  };
}
