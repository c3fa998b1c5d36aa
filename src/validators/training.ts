import { z } from 'zod';
import type { PickedFile } from '../device/FileAccess';
import type { CourseAssignee, CourseModuleDefinition, FileRef } from '../services/generated/api';
import { createCourseBody } from '../services/generated/bodySchemas';
import { formatFileSize, MEGABYTE } from '../utils/files';
import { createOptionalNumberSchema, createOptionalTextSchema, createTextSchema } from './fields';

export const MAX_MEDIA_BYTES = 500 * MEGABYTE;

/** A module in the course form. It has no id until the course is saved. */
export type ModuleDraft = Omit<CourseModuleDefinition, 'id'> & { id?: string };

const courseShape = createCourseBody.shape;
const moduleShape = courseShape.modules.element.shape;
const questionsSchema = moduleShape.questions.unwrap();
const questionShape = questionsSchema.element.shape;

export const courseFormSchema = createCourseBody.extend({
  title: createTextSchema(courseShape.title),
  description: createOptionalTextSchema(courseShape.description.optional()),
  daysToComplete: createOptionalNumberSchema(
    courseShape.daysToComplete.unwrap().int('Enter whole days').nullish(),
  ),
  userIds: z
    .custom<CourseAssignee[]>()
    .transform((assignees) => assignees.map((assignee) => assignee.id))
    .pipe(courseShape.userIds),
  modules: z
    .custom<ModuleDraft[]>()
    .transform((modules): z.input<typeof courseShape.modules> => modules)
    .pipe(courseShape.modules),
});

export const mediaModuleFormSchema = z.object({
  title: createTextSchema(moduleShape.title),
  file: z
    .custom<PickedFile | FileRef | null>()
    .pipe(
      z
        .custom<PickedFile | FileRef>(Boolean, 'Choose a file')
        .refine(
          (file) => file.size <= MAX_MEDIA_BYTES,
          `Choose a file of up to ${formatFileSize(MAX_MEDIA_BYTES)}`,
        ),
    ),
});

export const quizModuleFormSchema = z.object({
  title: createTextSchema(moduleShape.title),
  passMark: z
    .string()
    .transform(Number)
    .pipe(moduleShape.passMark.unwrap().unwrap().int('Enter a whole number')),
  questions: questionsSchema.min(1, 'Add at least one question'),
});

export const questionFormSchema = z.object({
  text: createTextSchema(questionShape.text),
  options: z.array(createTextSchema(questionShape.options.element)),
  correctOptionIndex: z.number().nullable().pipe(z.number('Choose the correct answer')),
});
