import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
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
import { defineOrgIdColumn } from './organization.js';

export const ticketStatus = pgEnum('ticket_status', ['open', 'in_progress', 'done', 'closed']);
export type TicketStatus = (typeof ticketStatus.enumValues)[number];

export const ticketCommentKind = pgEnum('ticket_comment_kind', [
  'message',
  'status_change',
  'assignment',
  'edit',
]);

const defineFileKeyColumn = () => uuid().references(() => files.key);

export const tickets = pgTable(
  'tickets',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    number: integer().notNull(),
    title: text().notNull(),
    category: text().notNull(),
    description: text().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`normalize_text('#' || number::text || ' ' || title || ' ' || category || ' ' || description)`,
      ),
    creatorId: defineUserIdColumn().notNull(),
    assigneeId: defineUserIdColumn(),
    status: ticketStatus().notNull().default('open'),
    dueAt: defineInstantColumn(),
    proofKey: defineFileKeyColumn(),
    proofNote: text(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('tickets_number_unique').on(table.orgId, table.number),
    index('tickets_status_index').on(table.orgId, table.status),
    index('tickets_creator_index').on(table.creatorId, table.status),
    index('tickets_assignee_index').on(table.assigneeId, table.status),
    check('tickets_proof_required', sql`status <> 'done' or proof_key is not null or proof_note is not null`),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;

const defineTicketIdColumn = () =>
  uuid()
    .notNull()
    .references(() => tickets.id);

export const ticketAttachments = pgTable(
  'ticket_attachments',
  {
    orgId: defineOrgIdColumn(),
    ticketId: defineTicketIdColumn(),
    position: integer().notNull(),
    fileKey: defineFileKeyColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ticketId, table.position] })],
);

/** A ticket's thread: users' messages, and one row for each change. */
export const ticketComments = pgTable(
  'ticket_comments',
  {
    id: defineIdColumn(),
    /** Orders the rows, which can share a `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    orgId: defineOrgIdColumn(),
    ticketId: defineTicketIdColumn(),
    kind: ticketCommentKind().notNull(),
    /** Null when a deactivation removed the assignee. */
    authorId: defineUserIdColumn(),
    /** Empty for a change without a comment or proof note. */
    body: text().notNull().default(''),
    /** For `status_change`. */
    status: ticketStatus(),
    /** For a change to `done`. It outlasts reopening, which clears the ticket's proof. */
    proofKey: defineFileKeyColumn(),
    /** For `assignment`. */
    assigneeId: defineUserIdColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index('ticket_comments_ticket_index').on(table.ticketId, table.sequenceNumber)],
);
