import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineUserIdColumn } from './accounts.js';
import { defineOrgIdColumn, sites } from './organization.js';

export const shiftStatus = pgEnum('shift_status', ['draft', 'published', 'cancelled']);
export const shiftChangeKind = pgEnum('shift_change_kind', ['added', 'changed', 'cancelled']);

/** The exclusion constraint `shifts_no_overlap` is defined in a SQL migration. */
export const shifts = pgTable(
  'shifts',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    start: defineInstantColumn().notNull(),
    end: defineInstantColumn().notNull(),
    unpaidBreakMin: integer().notNull(),
    jobRole: text(),
    note: text(),
    status: shiftStatus().notNull().default('draft'),
    /** Incremented by each edit, publication and cancellation, for optimistic locking. */
    version: integer().notNull().default(1),
    /** The change that the shift's user has not acknowledged. */
    pendingChange: shiftChangeKind(),
    /** The times before the first unacknowledged edit. */
    previousStart: defineInstantColumn(),
    previousEnd: defineInstantColumn(),
    updatedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('shifts_user_index').on(table.userId, table.start),
    index('shifts_org_index').on(table.orgId, table.start, table.id),
    index('shifts_pending_change_index')
      .on(table.orgId, sql`greatest("end", previous_end)`)
      .where(sql`pending_change is not null`),
    check('shifts_end_after_start', sql`"end" > "start"`),
  ],
);
