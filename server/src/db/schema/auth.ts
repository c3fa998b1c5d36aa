import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  varchar,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineUserIdColumn } from './accounts.js';
import { defineOrgIdColumn } from './organization.js';

/** Created at a user's first sign-in. */
export const credentials = pgTable('credentials', {
  userId: defineUserIdColumn().primaryKey(),
  orgId: defineOrgIdColumn(),
  passwordHash: text(),
  lastSignInAt: defineInstantColumn().notNull(),
});

export const authSessions = pgTable(
  'auth_sessions',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    refreshTokenHash: text().notNull().unique('auth_sessions_refresh_token_unique'),
    previousRefreshTokenHash: text().unique('auth_sessions_previous_refresh_token_unique'),
    /** True from a sign-in by one-time code until the password is set. */
    mustChoosePassword: boolean().notNull(),
    expiresAt: defineInstantColumn().notNull(),
    endedAt: defineInstantColumn(),
  },
  (table) => [index('auth_sessions_user_index').on(table.userId)],
);

/** One code per kind, so that an anonymous reset request cannot invalidate an invitation. */
export const signInCodeKind = pgEnum('sign_in_code_kind', ['displayed', 'mailed_invitation', 'mailed_reset']);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    kind: signInCodeKind().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
