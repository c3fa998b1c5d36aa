import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../../http/pagination.js';
import { allowNull, IdParamsSchema, IdSchema } from '../../../http/schemas.js';
import { FileRefSchema } from '../../files/schemas.js';
import { CourseStatusSchema, MAX_QUESTION_COUNT, ModuleKindSchema, ProgressSchema } from '../schemas.js';

export const ModuleParamsSchema = IdParamsSchema.extend({ moduleId: IdSchema });

export const AssignedCourseSchema = z
  .object({ id: z.uuid(), title: z.string(), status: CourseStatusSchema, progress: ProgressSchema })
  .openapi('AssignedCourse');
export const AssignedCoursePageSchema = createPageSchema('AssignedCoursePage', AssignedCourseSchema);

const QuizSchema = z
  .object({
    passMark: z.int(),
    questions: z.array(z.object({ text: z.string(), options: z.array(z.string()) }).openapi('QuizQuestion')),
    bestScore: z.int().nullable(),
    isPassed: z.boolean(),
  })
  .openapi('Quiz');

const ModuleSchema = z
  .object({
    id: z.uuid(),
    kind: ModuleKindSchema,
    title: z.string(),
    mediaKey: z.uuid().nullable(),
    media: allowNull(FileRefSchema),
    quiz: allowNull(QuizSchema),
    isCompleted: z.boolean(),
  })
  .openapi('CourseModule');

export const CourseSchema = z
  .object({
    ...AssignedCourseSchema.shape,
    description: z.string().nullable(),
    modules: z.array(ModuleSchema),
    progress: allowNull(ProgressSchema),
  })
  .openapi('Course', {
    description: 'progress is null for an author who previews a course that is not assigned to them.',
  });

export const QuizAttemptSchema = z
  .object({ optionIndexes: z.array(z.int().min(0)).max(MAX_QUESTION_COUNT) })
  .openapi('QuizAttempt', { description: 'The chosen option of each question, in order.' });

export const QuizResultSchema = z
  .object({ correctCount: z.int(), score: z.int(), isPassed: z.boolean() })
  .openapi('QuizResult');
