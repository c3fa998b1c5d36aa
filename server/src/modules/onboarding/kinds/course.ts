import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import type { StepDefinition } from '../../../db/schema/onboarding.js';
import { courseProgress, courses } from '../../../db/schema/training.js';
import { createFieldError } from '../../../http/errors.js';
import type { StepKindRules } from './stepKindRules.js';

async function findCourse({ db }: Context, { orgId, courseId }: StepDefinition) {
  if (!courseId) return undefined;
  const [course] = await db
    .select({ id: courses.id, status: courses.status })
    .from(courses)
    .where(and(eq(courses.id, courseId), eq(courses.orgId, orgId)));
  return course;
}

export const COURSE_RULES: StepKindRules = {
  owners: ['self'],
  settingKeys: ['courseId'],
  isFinal: true,

  async validateSettings(context, step, fieldPrefix) {
    const field = `${fieldPrefix}courseId`;
    const course = await findCourse(context, step);
    if (!course) throw createFieldError('not_found', field, `Course not found: id=${step.courseId}`);
    if (course.status !== 'published')
      throw createFieldError(
        'course_not_published',
        field,
        `Course id=${course.id} has status=${course.status}`,
      );
  },

  async deriveProgress(context, step, userId) {
    const course = await findCourse(context, step);
    const [progress] = course
      ? await context.db
          .select()
          .from(courseProgress)
          .where(and(eq(courseProgress.courseId, course.id), eq(courseProgress.userId, userId)))
      : [];
    if (progress?.completedAt) return { status: 'done', doneAt: progress.completedAt, doneById: userId };
    if (course?.status === 'published') return { status: 'pending' };
    return { status: 'waived', doneAt: context.now, reason: 'This course is archived.' };
  },
};
