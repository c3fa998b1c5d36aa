import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineUserIdColumn } from './accounts.js';
import { documentTypes } from './documents.js';
import { files } from './files.js';
import { defineOrgIdColumn } from './organization.js';
import { courses } from './training.js';

export const stepKind = pgEnum('onboarding_step_kind', [
  'task',
  'profile_form',
  'document',
  'acknowledgement',
  'course',
]);
export type StepKind = (typeof stepKind.enumValues)[number];
export const stepOwner = pgEnum('onboarding_step_owner', ['self', 'hr']);
export type StepOwner = (typeof stepOwner.enumValues)[number];
export const stepStatus = pgEnum('onboarding_step_status', [
  'pending',
  'pending_review',
  'rejected',
  'done',
  'waived',
]);
export const profileSection = pgEnum('onboarding_profile_section', [
  'personal_details',
  'emergency_contacts',
]);
export const runStatus = pgEnum('onboarding_run_status', ['open', 'completed', 'cancelled']);
export const runEventType = pgEnum('onboarding_event_type', [
  'started',
  'step_added',
  'step_submitted',
  'step_rejected',
  'step_completed',
  'step_waived',
  'step_reopened',
  'reminder_sent',
  'completed',
  'reopened',
  'cancelled',
]);

/** What a run copies from its template. */
const defineStepColumns = () => ({
  orgId: defineOrgIdColumn(),
  order: integer().notNull(),
  kind: stepKind().notNull(),
  title: text().notNull(),
  instructions: text(),
  owner: stepOwner().notNull(),
  /** Days after the start date. */
  dueDayOffset: integer().notNull(),
  isRequiredBeforeFirstShift: boolean().notNull(),
  // Each setting is null unless the step's kind uses it.
  profileSection: profileSection(),
  documentTypeId: uuid().references(() => documentTypes.id),
  courseId: uuid().references(() => courses.id),
  contentText: text(),
  fileKey: uuid().references(() => files.key),
  /** The template version in which `contentText` or `fileKey` last changed. */
  contentVersion: integer(),
});

export const onboardingTemplates = pgTable(
  'onboarding_templates',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    version: integer().notNull().default(1),
    /** Both lists can hold the id of a deleted entry, which `listTemplates` omits. */
    departmentIds: uuid().array().notNull(),
    jobTitleIds: uuid().array().notNull(),
    /** The default for people whose job title and department have none. */
    isFallback: boolean().notNull(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex('onboarding_templates_name_unique').on(table.orgId, sql`lower(${table.name})`)],
);

export const onboardingTemplateSteps = pgTable(
  'onboarding_template_steps',
  {
    templateId: uuid()
      .notNull()
      .references(() => onboardingTemplates.id),
    ...defineStepColumns(),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.order] })],
);
export type StepDefinition = Omit<typeof onboardingTemplateSteps.$inferSelect, 'templateId'>;

export const onboardingRuns = pgTable(
  'onboarding_runs',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    templateId: uuid()
      .notNull()
      .references(() => onboardingTemplates.id),
    templateName: text().notNull(),
    status: runStatus().notNull().default('open'),
    /** The HR record's start date overrides this while the run is open. See `RUN_START_DATE`. */
    startDate: date().notNull(),
    createdAt: defineInstantColumn().notNull(),
    closedAt: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('onboarding_runs_open_unique')
      .on(table.userId)
      .where(sql`status = 'open'`),
    index('onboarding_runs_status_index').on(table.orgId, table.status),
    index('onboarding_runs_user_index').on(table.userId),
  ],
);
export type Run = typeof onboardingRuns.$inferSelect;

export const onboardingRunSteps = pgTable(
  'onboarding_run_steps',
  {
    runId: uuid()
      .notNull()
      .references(() => onboardingRuns.id),
    ...defineStepColumns(),
    status: stepStatus().notNull().default('pending'),
    /** Set while the status is `done` or `waived`. */
    doneAt: defineInstantColumn(),
    doneById: defineUserIdColumn(),
    /** Why the step was waived or rejected. */
    reason: text(),
    signedName: text(),
    /** When HR last reopened the step after it was done. */
    reopenedAt: defineInstantColumn(),
  },
  (table) => [primaryKey({ columns: [table.runId, table.order] })],
);
export type RunStep = typeof onboardingRunSteps.$inferSelect;

export const onboardingEvents = pgTable(
  'onboarding_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: defineOrgIdColumn(),
    runId: uuid()
      .notNull()
      .references(() => onboardingRuns.id),
    type: runEventType().notNull(),
    stepTitle: text(),
    note: text(),
    /** Null for an automatic change. */
    actorId: defineUserIdColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index('onboarding_events_run_index').on(table.runId, table.id)],
);
