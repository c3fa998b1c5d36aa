import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineUserIdColumn } from './accounts.js';
import { defineOrgIdColumn } from './organization.js';

export const files = pgTable(
  'files',
  {
    key: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    uploaderId: defineUserIdColumn().notNull(),
    /** Detected from the content, never taken from the request. */
    mime: text().notNull(),
    size: integer().notNull(),
    createdAt: defineInstantColumn().notNull(),
    /** Null until a record owns the file. */
    attachedAt: defineInstantColumn(),
  },
  (table) => [
    index('files_unattached_index')
      .on(table.createdAt)
      .where(sql`attached_at is null`),
  ],
);
