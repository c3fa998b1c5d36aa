import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineOrgIdColumn } from './organization.js';

export const role = pgEnum('role', ['employee', 'manager', 'hr', 'finance', 'admin']);
export type Role = (typeof role.enumValues)[number];

export const permissionKey = pgEnum('permission_key', [
  'attendance.record',
  'attendance.view',
  'attendance.correct',
  'schedule.edit',
  'report.view',
  'period.lock',
  'period.unlock',
  'hr.view',
  'hr.edit',
  'onboarding.manage',
  'training.manage',
  'account.manage',
  'ticket.create',
  'ticket.assign',
  'organization.manage',
  'checkpoint.manage',
  'permission.manage',
  'audit.view',
]);
export type PermissionKey = (typeof permissionKey.enumValues)[number];

export const users = pgTable(
  'users',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    displayName: text().notNull(),
    /** Lowercase and without accents, for sorting and search. */
    normalizedName: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_text(display_name)`),
    username: text(),
    email: text(),
    roles: role().array().notNull(),
    active: boolean().notNull().default(true),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('users_username_unique').on(table.orgId, table.username),
    uniqueIndex('users_email_unique').on(table.orgId, table.email),
    index('users_name_index').on(table.orgId, table.normalizedName, table.id),
    check('users_identifier_required', sql`username is not null or email is not null`),
  ],
);

export const defineUserIdColumn = () => uuid().references(() => users.id);

export const teams = pgTable(
  'teams',
  { id: defineIdColumn(), orgId: defineOrgIdColumn(), name: text().notNull() },
  (table) => [uniqueIndex('teams_name_unique').on(table.orgId, sql`lower(${table.name})`)],
);

export const teamMembers = pgTable(
  'team_members',
  {
    orgId: defineOrgIdColumn(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: defineUserIdColumn().notNull(),
    isManager: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index('team_members_user_index').on(table.userId),
  ],
);

/** An organization's overrides of the default permissions. */
export const permissions = pgTable(
  'permissions',
  {
    orgId: defineOrgIdColumn(),
    role: role().notNull(),
    key: permissionKey().notNull(),
    allowed: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.role, table.key] })],
);
