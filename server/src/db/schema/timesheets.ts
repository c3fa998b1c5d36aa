import { sql } from 'drizzle-orm';
import {
  jsonb,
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
import type { EventType, RejectReason } from './attendance.js';
import { sites, defineOrgIdColumn } from './organization.js';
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
    /** The site of the check-in's checkpoint. */
    siteId: uuid().references(() => sites.id),
    breaks: jsonb().$type<{ start: string; end: string | null }[]>().notNull(),
    eventIds: uuid().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('work_sessions_time_index').on(table.userId, table.checkInAt),
    index('work_sessions_org_index').on(table.orgId, table.date),
    index('work_sessions_open_index')
      .on(table.orgId, table.deadline)
      .where(sql`status = 'open'`),
    index('work_sessions_date_index').on(table.userId, table.date),
  ],
);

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
    isApproved: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('timesheets_org_index').on(table.orgId, table.date, table.userId),
    index('timesheets_unapproved_index')
      .on(table.orgId, table.date, table.userId)
      .where(sql`not is_approved`),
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
  'correction_conflict',
]);
export type ExceptionKind = (typeof exceptionKind.enumValues)[number];

/** `resolved` means that the cause has disappeared, with or without a decision. */
export const exceptionStatus = pgEnum('exception_status', ['open', 'decided', 'resolved']);

export const exceptionDecision = pgEnum('exception_decision', [
  'count_event',
  'exclude_event',
  'keep_time',
  'trim_to_shifts',
  'void_time',
  'sick',
  'leave',
  'unexcused',
  'keep_correction',
  'keep_scan',
  'keep_both',
]);
export type ExceptionDecision = (typeof exceptionDecision.enumValues)[number];

/** What the app needs to word an exception. `start` and `end` are those of its event, work session or shift. */
export interface ExceptionDetails {
  eventType?: EventType;
  rejectReason?: RejectReason;
  start?: string;
  end?: string;
  correctedTime?: string;
  breakMin?: number;
}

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
    details: jsonb().$type<ExceptionDetails>().notNull(),
    availableDecisions: exceptionDecision().array().notNull(),
    status: exceptionStatus().notNull().default('open'),
    decision: exceptionDecision(),
  },
  (table) => [
    uniqueIndex('attendance_exceptions_subject_unique').on(table.userId, table.kind, table.subjectId),
    index('attendance_exceptions_user_index').on(table.userId, table.date),
    index('attendance_exceptions_org_index').on(table.orgId, table.date),
    index('attendance_exceptions_open_index')
      .on(table.orgId, table.date, table.id)
      .where(sql`status = 'open'`),
  ],
);

/** One row per locked day. */
export const periodLocks = pgTable(
  'period_locks',
  {
    orgId: defineOrgIdColumn(),
    date: date().notNull(),
    lockedBy: defineUserIdColumn().notNull(),
    lockedAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.date] })],
);
