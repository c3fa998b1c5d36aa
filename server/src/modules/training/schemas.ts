import { z } from '@hono/zod-openapi';
import { courseStatus, moduleKind } from '../../db/schema/training.js';
import { DateSchema, InstantSchema } from '../../http/schemas.js';

export const MAX_QUESTION_COUNT = 50;

export const CourseStatusSchema = z.enum(courseStatus.enumValues).openapi('CourseStatus');
export const ModuleKindSchema = z.enum(moduleKind.enumValues).openapi('CourseModuleKind');

export const ProgressStatusSchema = z
  .enum(['pending', 'overdue', 'completed'])
  .openapi('CourseProgressStatus');
export type ProgressStatus = z.infer<typeof ProgressStatusSchema>;

export const ProgressSchema = z
  .object({
    status: ProgressStatusSchema,
    moduleCount: z.int(),
    completedModuleCount: z.int(),
    dueDate: DateSchema.nullable(),
    completedAt: InstantSchema.nullable(),
  })
  .openapi('CourseProgress');
