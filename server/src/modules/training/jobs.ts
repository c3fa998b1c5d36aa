import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction, type Context } from '../../context.js';
import { courses, type Course } from '../../db/schema/training.js';
import { defineJob } from '../../jobs/defineJob.js';
import { FIRST_REMINDER_HOUR, listOrganizationDates } from '../../jobs/listOrganizationDates.js';
import { addDaysToDate, type LocalDate } from '../../utils/time.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { buildAssignmentQuery } from './assignmentQueries.js';
import { recordAssignments } from './recordAssignments.js';

async function sendDueReminders(context: Context, course: Course, today: LocalDate): Promise<void> {
  const assignments = buildAssignmentQuery(context, today, eq(courses.id, course.id));
  const learners = await context.db
    .select({ id: assignments.userId })
    .from(assignments)
    .where(and(eq(assignments.status, 'pending'), eq(assignments.dueDate, addDaysToDate(today, 1))));
  const userIds = learners.map((learner) => learner.id);
  await notifyUsers(context, userIds, {
    title: `${course.title} is due tomorrow`,
    body: 'Open the course to finish it on time.',
    subjectType: 'course',
    subjectId: course.id,
    deduplicationKey: `course_due:${course.id}:${today}`,
  });
}

export const syncCourseAssignmentsJob = defineJob({
  name: 'sync_course_assignments',
  schedule: '*/15 * * * *',
  payloadSchema: z.unknown(),
  async handle(context) {
    for (const { orgId, today, hoursSinceMidnight } of await listOrganizationDates(context)) {
      await runInTransaction(context, async (context) => {
        const publishedCourses = await context.db
          .select()
          .from(courses)
          .where(and(eq(courses.orgId, orgId), eq(courses.status, 'published')))
          .for('share');
        for (const course of publishedCourses) {
          await recordAssignments(context, course, today);
          if (hoursSinceMidnight >= FIRST_REMINDER_HOUR) await sendDueReminders(context, course, today);
        }
      });
    }
  },
});
