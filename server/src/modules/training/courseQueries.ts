import { and, eq, getTableColumns } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import type { Context, UserContext } from '../../context.js';
import { files } from '../../db/schema/files.js';
import { courseModules, courses, type Course } from '../../db/schema/training.js';
import { requireFound } from '../../http/errors.js';
import { FILE_REF_COLUMNS } from '../files/files.js';

export async function loadCourse(
  { db, currentUser }: UserContext,
  id: string,
  lockStrength?: LockStrength,
): Promise<Course> {
  const query = db
    .select()
    .from(courses)
    .where(and(eq(courses.id, id), eq(courses.orgId, currentUser.orgId)));
  const [course] = await (lockStrength ? query.for(lockStrength) : query);
  return requireFound(course, 'Course', id);
}

/** Includes the quiz answers, which a learner must not receive. */
export function listModules({ db }: Context, courseId: string) {
  return db
    .select({
      ...omit(getTableColumns(courseModules), ['orgId', 'courseId', 'order']),
      media: FILE_REF_COLUMNS,
    })
    .from(courseModules)
    .leftJoin(files, eq(files.key, courseModules.mediaKey))
    .where(eq(courseModules.courseId, courseId))
    .orderBy(courseModules.order);
}
