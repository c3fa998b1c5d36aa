import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';
import { allowNull } from '../../http/schemas.js';
import { listAssignedCourses } from '../training/learning/listAssignedCourses.js';
import { AssignedCourseSchema } from '../training/learning/schemas.js';
import { listOverdueCourses } from '../training/overview/learnerCounts.js';

export const TrainingSummarySchema = z
  .object({
    unfinishedCount: z.int(),
    nextCourse: allowNull(AssignedCourseSchema),
    overdueCourses: z.array(
      z.object({ id: z.uuid(), title: z.string(), overdueCount: z.int() }).openapi('OverdueCourse'),
    ),
  })
  .openapi('TrainingSummary');

export async function getTrainingSummary(context: UserContext) {
  const { id, permissions } = context.currentUser;
  const unfinishedCourses = (await listAssignedCourses(context, id)).filter(
    ({ progress }) => !progress.completedAt,
  );
  return {
    unfinishedCount: unfinishedCourses.length,
    nextCourse: unfinishedCourses[0] ?? null,
    overdueCourses: permissions.has('training.manage') ? await listOverdueCourses(context) : [],
  };
}
