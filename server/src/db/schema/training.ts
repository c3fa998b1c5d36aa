import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineUserIdColumn, role } from './accounts.js';
import { files } from './files.js';
import { defineOrgIdColumn } from './organization.js';

export interface QuizQuestion {
  text: string;
  options: string[];
  correctOptionIndex: number;
}

export const courseStatus = pgEnum('course_status', ['draft', 'published', 'archived']);
export const moduleKind = pgEnum('course_module_kind', ['video', 'doc', 'quiz']);

export const courses = pgTable(
  'courses',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    version: integer().notNull().default(1),
    status: courseStatus().notNull().default('draft'),
    title: text().notNull(),
    normalizedTitle: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_text(title)`),
    description: text(),
    roles: role().array().notNull(),
    /** Can hold the id of a deleted job title, which `getCourseDefinition` omits. */
    jobTitleIds: uuid().array().notNull(),
    userIds: uuid().array().notNull(),
    /** Null for a course without a due date. */
    daysToComplete: integer(),
  },
  (table) => [index('courses_status_index').on(table.orgId, table.status)],
);
export type Course = typeof courses.$inferSelect;

export const courseModules = pgTable(
  'course_modules',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    order: integer().notNull(),
    kind: moduleKind().notNull(),
    title: text().notNull(),
    /** Null for a quiz. */
    mediaKey: uuid().references(() => files.key),
    /** A percentage. Null unless the module is a quiz. */
    passMark: integer(),
    questions: jsonb().$type<QuizQuestion[]>().notNull(),
  },
  (table) => [
    index('course_modules_course_index').on(table.courseId, table.order),
    index('course_modules_media_index').on(table.mediaKey),
  ],
);
export type CourseModule = typeof courseModules.$inferSelect;

/** A row does not assign the course: `buildAssignmentCondition` derives that on every read. */
export const courseProgress = pgTable(
  'course_progress',
  {
    orgId: defineOrgIdColumn(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    userId: defineUserIdColumn().notNull(),
    /** Written by `recordAssignments`, and null while the course is not assigned. */
    assignedDate: date(),
    /** Can hold the id of a removed module. */
    completedModuleIds: uuid().array().notNull().default([]),
    /** The best percentage per quiz module id. */
    quizScores: jsonb().$type<Record<string, number>>().notNull().default({}),
    completedAt: defineInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.courseId, table.userId] }),
    index('course_progress_user_index').on(table.userId),
  ],
);
