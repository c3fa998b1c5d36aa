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
import { files } from './files.js';
import { jobTitles } from './hr.js';
import { defineOrgIdColumn } from './organization.js';

export const documentCategory = pgEnum('document_category', [
  'identity',
  'contract',
  'certificate',
  'screening',
  'other',
]);
export const documentRequirement = pgEnum('document_requirement', ['everyone', 'job_titles', 'optional']);
export const reviewStatus = pgEnum('review_status', ['pending_review', 'verified', 'rejected']);

export const documentTypes = pgTable(
  'document_types',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    category: documentCategory().notNull(),
    instructions: text(),
    requirement: documentRequirement().notNull(),
    hasExpiry: boolean().notNull(),
    isVisibleToEmployee: boolean().notNull(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex('document_types_name_unique').on(table.orgId, sql`lower(${table.name})`)],
);

/** Rows exist only for a type whose requirement is `job_titles`. */
export const documentTypeJobTitles = pgTable(
  'document_type_job_titles',
  {
    orgId: defineOrgIdColumn(),
    documentTypeId: uuid()
      .notNull()
      .references(() => documentTypes.id),
    jobTitleId: uuid()
      .notNull()
      .references(() => jobTitles.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.documentTypeId, table.jobTitleId] })],
);

/** An EmployeeDocument is all versions of one user and document type. */
export const documentVersions = pgTable(
  'document_versions',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    userId: defineUserIdColumn().notNull(),
    documentTypeId: uuid()
      .notNull()
      .references(() => documentTypes.id),
    versionNumber: integer().notNull(),
    fileKey: uuid()
      .notNull()
      .references(() => files.key),
    expiryDate: date(),
    uploaderId: defineUserIdColumn().notNull(),
    uploadedAt: defineInstantColumn().notNull(),
    reviewStatus: reviewStatus().notNull(),
    reviewerId: defineUserIdColumn(),
    reviewedAt: defineInstantColumn(),
    rejectionReason: text(),
    /** The threshold, in days before `expiryDate`, of the last reminder sent. */
    lastReminderDays: integer(),
    /** Both flags are derived by `refreshDocumentState`, so that counts need no sorting. */
    isLatest: boolean().notNull().default(false),
    isLatestVerified: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('document_versions_number_unique').on(
      table.userId,
      table.documentTypeId,
      table.versionNumber,
    ),
    uniqueIndex('document_versions_file_unique').on(table.fileKey),
    index('document_versions_expiry_index').on(table.orgId, table.expiryDate),
  ],
);
