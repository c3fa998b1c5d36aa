import { z } from '@hono/zod-openapi';
import { createPageQueryShape, createPageSchema } from '../../../http/pagination.js';
import { NameCursorSchema, SearchSchema } from '../../../http/schemas.js';
import { CourseAssigneeSchema } from '../authoring/schemas.js';
import { CourseStatusSchema, ProgressSchema, ProgressStatusSchema } from '../schemas.js';

export const SearchQuerySchema = z.object({
  search: SearchSchema,
  ...createPageQueryShape(NameCursorSchema),
});
export type SearchQuery = z.infer<typeof SearchQuerySchema>;

export const CourseQuerySchema = SearchQuerySchema.extend({ status: CourseStatusSchema.optional() });
export type CourseQuery = z.infer<typeof CourseQuerySchema>;

export const LearnerQuerySchema = SearchQuerySchema.extend({ status: ProgressStatusSchema.optional() });
export type LearnerQuery = z.infer<typeof LearnerQuerySchema>;

export const LearnerCountsSchema = z
  .object({ pendingCount: z.int(), overdueCount: z.int(), completedCount: z.int() })
  .openapi('LearnerCounts');

export const CoursePageSchema = createPageSchema(
  'CourseSummaryPage',
  z
    .object({
      id: z.uuid(),
      title: z.string(),
      status: CourseStatusSchema,
      moduleCount: z.int(),
      learnerCounts: LearnerCountsSchema,
    })
    .openapi('CourseSummary'),
);

export const LearnerPageSchema = createPageSchema(
  'CourseLearnerPage',
  z.object({ ...CourseAssigneeSchema.shape, progress: ProgressSchema }).openapi('CourseLearner'),
);

export const AssigneePageSchema = createPageSchema('CourseAssigneePage', CourseAssigneeSchema);
