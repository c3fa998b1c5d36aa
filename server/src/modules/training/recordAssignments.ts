import { and, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import { insertRows } from '../../db/insertRows.js';
import { courseProgress, courses, type Course } from '../../db/schema/training.js';
import { formatDate } from '../../utils/formatDate.js';
import type { LocalDate } from '../../utils/time.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { buildAssignmentQuery } from './assignmentQueries.js';

/** So that someone who regains the course gets its full time again. Their progress stays. */
async function clearEndedAssignments(context: Context, course: Course, today: LocalDate): Promise<void> {
  const assignments = buildAssignmentQuery(context, today, eq(courses.id, course.id));
  await context.db
    .update(courseProgress)
    .set({ assignedDate: null })
    .where(
      and(
        eq(courseProgress.courseId, course.id),
        isNotNull(courseProgress.assignedDate),
        isNull(courseProgress.completedAt),
        notInArray(courseProgress.userId, context.db.select({ id: assignments.userId }).from(assignments)),
      ),
    );
}

/** Dates each new assignment of `course` and notifies its learner. The caller holds the course's row lock. */
export async function recordAssignments(context: Context, course: Course, today: LocalDate): Promise<void> {
  await clearEndedAssignments(context, course, today);
  const assignments = buildAssignmentQuery(
    context,
    today,
    eq(courses.id, course.id),
    isNull(courseProgress.assignedDate),
    isNull(courseProgress.completedAt),
  );
  const learners = await context.db
    .select({ userId: assignments.userId, dueDate: assignments.dueDate })
    .from(assignments);
  const rows = learners.map(({ userId }) => ({
    orgId: course.orgId,
    courseId: course.id,
    userId,
    assignedDate: today,
    completedModuleIds: [],
    quizScores: {},
    completedAt: null,
  }));
  await insertRows(context.db, courseProgress, rows, {
    targetKeys: ['courseId', 'userId'],
    updatedKeys: ['assignedDate'],
  });

  for (const [dueDate, group] of Object.entries(groupBy(learners, (learner) => learner.dueDate ?? ''))) {
    const userIds = group.map((learner) => learner.userId);
    await notifyUsers(context, userIds, {
      title: `New course: ${course.title}`,
      body: dueDate ? `Please finish it by ${formatDate(dueDate)}.` : 'Take it whenever it suits you.',
      subjectType: 'course',
      subjectId: course.id,
      deduplicationKey: `course_assigned:${course.id}:${today}`,
    });
  }
}
