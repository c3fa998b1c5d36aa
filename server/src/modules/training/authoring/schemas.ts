import { z } from '@hono/zod-openapi';
import {
  allowNull,
  createIdListSchema,
  createTextSchema,
  IdSchema,
  NameSchema,
} from '../../../http/schemas.js';
import { RoleSchema } from '../../accounts/schemas.js';
import { FileRefSchema } from '../../files/schemas.js';
import { CourseStatusSchema, MAX_QUESTION_COUNT, ModuleKindSchema } from '../schemas.js';

const QuestionInputSchema = z
  .object({
    text: createTextSchema(300),
    options: z.array(createTextSchema(200)).min(2).max(6),
    correctOptionIndex: z.int().min(0),
  })
  .refine(({ options, correctOptionIndex }) => correctOptionIndex < options.length, {
    path: ['correctOptionIndex'],
    message: 'Expected an index of options',
  })
  .openapi('QuizQuestionInput');

const MODULE_SHAPE = {
  kind: ModuleKindSchema,
  title: NameSchema,
  mediaKey: IdSchema.nullable(),
  passMark: z.int().min(1).max(100).nullable(),
  questions: z.array(QuestionInputSchema).max(MAX_QUESTION_COUNT),
};

const ModuleInputSchema = z
  .object({ id: IdSchema, ...MODULE_SHAPE })
  .partial({ id: true, mediaKey: true, passMark: true, questions: true })
  .refine((module) => module.kind === 'quiz' || module.mediaKey, {
    path: ['mediaKey'],
    message: 'Required unless kind=quiz',
  })
  .refine((module) => module.kind !== 'quiz' || module.passMark, {
    path: ['passMark'],
    message: 'Required for kind=quiz',
  })
  .refine((module) => module.kind !== 'quiz' || module.questions?.length, {
    path: ['questions'],
    message: 'Required for kind=quiz',
  })
  .openapi('CourseModuleInput', { description: "A module that keeps its id keeps its learners' progress." });
export type ModuleInput = z.infer<typeof ModuleInputSchema>;

const COURSE_SHAPE = {
  title: NameSchema,
  description: createTextSchema(2000).nullable(),
  roles: z.array(RoleSchema).max(5),
  jobTitleIds: createIdListSchema(200),
  daysToComplete: z.int().min(1).max(365).nullable(),
};

export const CourseInputSchema = z
  .object({ ...COURSE_SHAPE, userIds: createIdListSchema(500), modules: z.array(ModuleInputSchema).max(30) })
  .openapi('CourseInput');
export type CourseInput = z.infer<typeof CourseInputSchema>;

export const CourseUpdateSchema = z
  .object({ ...CourseInputSchema.shape, version: z.int() })
  .openapi('CourseUpdate');
export type CourseUpdate = z.infer<typeof CourseUpdateSchema>;

export const CourseAssigneeSchema = z
  .object({ id: z.uuid(), displayName: z.string() })
  .openapi('CourseAssignee');

export const CourseDefinitionSchema = z
  .object({
    id: z.uuid(),
    version: z.int(),
    status: CourseStatusSchema,
    ...COURSE_SHAPE,
    assignees: z.array(CourseAssigneeSchema),
    modules: z.array(
      z
        .object({ id: z.uuid(), ...MODULE_SHAPE, media: allowNull(FileRefSchema) })
        .openapi('CourseModuleDefinition'),
    ),
  })
  .openapi('CourseDefinition');
