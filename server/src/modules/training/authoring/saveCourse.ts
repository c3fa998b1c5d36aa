import { and, eq, inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { getToday, runInTransaction, type UserContext } from '../../../context.js';
import { getSingleRow } from '../../../db/queries.js';
import { users } from '../../../db/schema/accounts.js';
import { jobTitles } from '../../../db/schema/hr.js';
import { courseModules, courses, type Course } from '../../../db/schema/training.js';
import { ApiError, createFieldError } from '../../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../../audit/recordAuditEntry.js';
import { loadCourse } from '../courseQueries.js';
import { isCourseAuthor } from '../isCourseAuthor.js';
import { recordAssignments } from '../recordAssignments.js';
import { recordCompletions } from '../recordCompletions.js';
import { syncOnboardingSteps } from '../syncOnboardingSteps.js';
import { getCourseDefinition } from './getCourseDefinition.js';
import { replaceModules } from './replaceModules.js';
import type { CourseInput, CourseUpdate } from './schemas.js';

const AUDIENCE_REFERENCES = [
  { field: 'jobTitleIds', table: jobTitles },
  { field: 'userIds', table: users },
] as const;

function runAsAuthor<Result>(
  context: UserContext,
  callback: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  if (!isCourseAuthor(context.currentUser))
    throw new ApiError('forbidden', 'Missing permission: organization-wide training.manage');
  return runInTransaction(context, callback);
}

async function assertAudienceExists(
  { db, currentUser }: UserContext,
  audience: Pick<Course, 'jobTitleIds' | 'userIds'>,
): Promise<void> {
  for (const { field, table } of AUDIENCE_REFERENCES) {
    const ids = audience[field];
    const rowCount = await db.$count(table, and(eq(table.orgId, currentUser.orgId), inArray(table.id, ids)));
    if (rowCount < ids.length)
      throw createFieldError('not_found', field, `${field} has ${ids.length - rowCount} unknown ids`);
  }
}

function recordCourseChange(context: UserContext, verb: string, course: Course): Promise<void> {
  return recordAuditEntry(context, {
    action: `course.${verb}`,
    subjectId: course.id,
    changes: listFieldChanges({}, pick(course, ['title'])),
  });
}

/** Saves `values` on a locked course, and updates what follows from them. */
async function applyCourseChange(
  context: UserContext,
  id: string,
  values: Partial<typeof courses.$inferInsert>,
) {
  const { db } = context;
  const course = getSingleRow(await db.update(courses).set(values).where(eq(courses.id, id)).returning());
  if (course.status !== 'draft' && (await db.$count(courseModules, eq(courseModules.courseId, id))) === 0)
    throw createFieldError('course_empty', 'modules', `status=${course.status} requires a module`);
  await recordCompletions(context, id);
  if (values.status === 'archived') await syncOnboardingSteps(context, id);
  await recordAssignments(context, course, getToday(context));
  await recordCourseChange(context, values.status ?? 'updated', course);
  return getCourseDefinition(context, id);
}

export function createCourse(context: UserContext, { modules, ...values }: CourseInput) {
  return runAsAuthor(context, async (context) => {
    await assertAudienceExists(context, values);
    const course = getSingleRow(
      await context.db
        .insert(courses)
        .values({ ...values, orgId: context.currentUser.orgId })
        .returning(),
    );
    await replaceModules(context, course.id, modules);
    await recordCourseChange(context, 'created', course);
    return getCourseDefinition(context, course.id);
  });
}

export function updateCourse(
  context: UserContext,
  id: string,
  { modules, version, ...values }: CourseUpdate,
) {
  return runAsAuthor(context, async (context) => {
    const course = await loadCourse(context, id, 'no key update');
    if (course.version !== version)
      throw new ApiError('course_changed', `Expected version=${course.version}, received ${version}`);
    await assertAudienceExists(context, values);
    await replaceModules(context, id, modules);
    return applyCourseChange(context, id, { ...values, version: version + 1 });
  });
}

/** A course never returns to draft, because learners may have progress in it. */
export function setCourseStatus(context: UserContext, id: string, status: 'published' | 'archived') {
  return runAsAuthor(context, async (context) => {
    const course = await loadCourse(context, id, 'no key update');
    if (course.status === status) return getCourseDefinition(context, id);
    if (course.status === 'draft' && status === 'archived')
      throw new ApiError('course_not_published', `Course id=${id} is a draft`);
    return applyCourseChange(context, id, { status });
  });
}

export function deleteCourse(context: UserContext, id: string): Promise<void> {
  return runAsAuthor(context, async (context) => {
    const course = await loadCourse(context, id, 'update');
    if (course.status !== 'draft')
      throw new ApiError('course_not_draft', `Course id=${id} has status=${course.status}`);
    await replaceModules(context, id, []);
    await context.db.delete(courses).where(eq(courses.id, id));
    await recordCourseChange(context, 'deleted', course);
  });
}
