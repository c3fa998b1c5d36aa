import { sql } from 'drizzle-orm';
import {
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
import { defineOrgIdColumn } from './organization.js';
import { shifts } from './shifts.js';

export const overtimePolicies = pgTable(
  'overtime_policies',
  {
    orgId: defineOrgIdColumn(),
    effectiveFrom: date().notNull(),
    /** The start of `effectiveFrom` in `timezone`. */
    effectiveAt: defineInstantColumn().notNull(),
    timezone: text().notNull(),
    /** 0 is Sunday and 6 is Saturday. */
    weekStartsOn: integer().notNull(),
    /** Null disables a threshold. */
    overtimeDailyMin: integer(),
    overtimeWeeklyMin: integer(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.effectiveFrom] })],
);

export const workSessionStatus = pgEnum('work_session_status', [
  'open',
  'completed',
  'unfinished',
  'closed_after_deadline',
]);

export const workSessions = pgTable(
  'work_sessions',
  {
    /** The id of the check-in event. */
    id: uuid().notNull(),
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    shiftId: uuid().references(() => shifts.id),
    date: date().notNull(),
    status: workSessionStatus().notNull(),
    checkInAt: defineInstantColumn().notNull(),
    checkOutAt: defineInstantColumn(),
    deadline: defineInstantColumn().notNull(),
    eventIds: uuid().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('work_sessions_time_index').on(table.userId, table.checkInAt),
    index('work_sessions_date_index').on(table.userId, table.date),
  ],
);

export const timesheetStatus = pgEnum('timesheet_status', ['open', 'approved', 'locked']);

export const timesheets = pgTable(
  'timesheets',
  {
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    date: date().notNull(),
    workedMin: integer().notNull(),
    breakMin: integer().notNull(),
    dailyOvertimeMin: integer().notNull(),
    weeklyOvertimeMin: integer().notNull(),
    late: boolean().notNull(),
    status: timesheetStatus().notNull().default('open'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('timesheets_org_index').on(table.orgId, table.date, table.userId),
  ],
);

export const exceptionKind = pgEnum('exception_kind', [
  'rejected_event',
  'unscheduled',
  'site_mismatch',
  'missing_check_in',
  'missing_check_out',
  'excessive_break',
  'absent',
]);
export type ExceptionKind = (typeof exceptionKind.enumValues)[number];

export const exceptionStatus = pgEnum('exception_status', ['open', 'resolved']);

export const attendanceExceptions = pgTable(
  'attendance_exceptions',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    kind: exceptionKind().notNull(),
    /** The event, work session or shift that caused the exception. */
    subjectId: uuid().notNull(),
    date: date().notNull(),
    status: exceptionStatus().notNull().default('open'),
  },
  (table) => [
    uniqueIndex('attendance_exceptions_subject_unique').on(table.userId, table.kind, table.subjectId),
    index('attendance_exceptions_open_index')
      .on(table.userId, table.date)
      .where(sql`status = 'open'`),
  ],
);
