import { sql } from 'drizzle-orm';
import { bigint, date, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../columns.js';
import { defineUserIdColumn } from './accounts.js';
import { defineOrgIdColumn } from './organization.js';

export const notificationSubjectType = pgEnum('notification_subject_type', [
  'employee_documents',
  'onboarding_run',
  'onboarding_overview',
  'shift',
  'roster',
  'attendance_day',
  'ticket',
  'course',
]);

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subjectType: notificationSubjectType().notNull(),
    /** The user for `employee_documents` and `attendance_day`, otherwise the named entity. */
    subjectId: uuid(),
    /** For `roster` and `attendance_day`. */
    subjectDate: date(),
    deduplicationKey: text(),
    createdAt: defineInstantColumn().notNull(),
    readAt: defineInstantColumn(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.id),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`read_at is null`),
    uniqueIndex('notifications_deduplication_unique').on(table.userId, table.deduplicationKey),
  ],
);
