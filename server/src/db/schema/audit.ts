import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../columns.js';
import { defineUserIdColumn } from './accounts.js';
import { defineOrgIdColumn } from './organization.js';

export interface FieldChange {
  field: string;
  oldValue: unknown;
  newValue: unknown;
}

/** Append-only, enforced by a trigger. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: defineOrgIdColumn(),
    /** Null for a server command or a job. */
    actorId: defineUserIdColumn(),
    /** `<entity>.<past-tense verb>`, such as `checkpoint.revoked`. */
    action: text().$type<`${string}.${string}`>().notNull(),
    /** The user for entries about a person, otherwise the changed entity. */
    subjectId: uuid().notNull(),
    changes: jsonb().$type<FieldChange[]>().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('audit_entries_org_index').on(table.orgId, table.id),
    index('audit_entries_subject_index').on(table.subjectId, table.id),
  ],
);
