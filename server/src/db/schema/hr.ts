import { sql } from 'drizzle-orm';
import {
  date,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn } from '../columns.js';
import { defineUserIdColumn } from './accounts.js';
import { defineOrgIdColumn, sites } from './organization.js';

export interface EmergencyContact {
  name: string;
  relationship: string | null;
  phone: string;
}

export const departments = pgTable(
  'departments',
  { id: defineIdColumn(), orgId: defineOrgIdColumn(), name: text().notNull() },
  (table) => [uniqueIndex('departments_name_unique').on(table.orgId, sql`lower(${table.name})`)],
);

export const jobTitles = pgTable(
  'job_titles',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    normalizedName: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_text(name)`),
  },
  (table) => [uniqueIndex('job_titles_name_unique').on(table.orgId, sql`lower(${table.name})`)],
);

/** An account has no row until its record is first saved. The preferred name is `users.displayName`. */
export const hrRecords = pgTable(
  'hr_records',
  {
    userId: defineUserIdColumn().primaryKey(),
    orgId: defineOrgIdColumn(),
    /** Incremented by every change to the record or its employment terms. */
    version: integer().notNull().default(1),
    employeeNumber: text(),
    legalName: text(),
    dateOfBirth: date(),
    phone: text(),
    personalEmail: text(),
    address: text(),
    emergencyContacts: jsonb().$type<EmergencyContact[]>().notNull().default([]),
    startDate: date(),
    probationEndDate: date(),
    contractEndDate: date(),
    mainSiteId: uuid().references(() => sites.id),
    notes: text(),
    lastWorkingDate: date(),
    terminationReason: text(),
    /** Stored, because normalizing every row on each search is slow. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`normalize_text(coalesce(legal_name, '') || ' ' || coalesce(employee_number, ''))`,
      ),
  },
  (table) => [
    uniqueIndex('hr_records_employee_number_unique').on(table.orgId, sql`lower(${table.employeeNumber})`),
  ],
);

export const employmentType = pgEnum('employment_type', [
  'full_time',
  'part_time',
  'temporary',
  'casual',
  'apprentice',
  'contractor',
]);
export type EmploymentType = (typeof employmentType.enumValues)[number];

/** A term applies from `effectiveFrom` until the user's next term. */
export const employmentTerms = pgTable(
  'employment_terms',
  {
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    effectiveFrom: date().notNull(),
    jobTitleId: uuid().references(() => jobTitles.id),
    departmentId: uuid().references(() => departments.id),
    employmentType: employmentType(),
    contractHoursWeek: numeric({ precision: 5, scale: 2, mode: 'number' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.effectiveFrom] })],
);
