import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';

export const organizations = pgTable('organizations', {
  id: defineIdColumn(),
  code: text().notNull().unique('organizations_code_unique'),
  name: text().notNull(),
  createdAt: defineInstantColumn().notNull(),
});

export const defineOrgIdColumn = () =>
  uuid()
    .notNull()
    .references(() => organizations.id);

export const sites = pgTable(
  'sites',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [uniqueIndex('sites_name_unique').on(table.orgId, sql`lower(${table.name})`)],
);

export const checkpointKind = pgEnum('checkpoint_kind', ['qr', 'nfc']);
export const checkpointStatus = pgEnum('checkpoint_status', ['active', 'revoked']);

export const checkpoints = pgTable(
  'checkpoints',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    kind: checkpointKind().notNull(),
    label: text().notNull(),
    /** Not hashed, because a poster can be printed again. */
    secret: text().notNull(),
    status: checkpointStatus().notNull().default('active'),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('checkpoints_site_index').on(table.siteId),
    uniqueIndex('checkpoints_active_secret_unique')
      .on(table.orgId, table.secret)
      .where(sql`status = 'active'`),
  ],
);
