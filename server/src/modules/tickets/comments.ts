import { randomUUID } from 'node:crypto';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { files } from '../../db/schema/files.js';
import { ticketComments } from '../../db/schema/tickets.js';
import { createFieldError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { FILE_REF_COLUMNS } from '../files/files.js';
import { notifyParticipants } from './notifyParticipants.js';
import type { TicketCommentInput, TicketCommentQuery } from './schemas.js';
import { assertTicketVisible, getTicketForUpdate } from './ticketAccess.js';

const assignees = alias(users, 'assignees');

function selectComments({ db }: Context, ticketId: string, condition: SQL | undefined) {
  return db
    .select({
      id: ticketComments.id,
      sequenceNumber: ticketComments.sequenceNumber,
      ticketId: ticketComments.ticketId,
      kind: ticketComments.kind,
      authorId: ticketComments.authorId,
      authorName: users.displayName,
      body: ticketComments.body,
      status: ticketComments.status,
      proof: FILE_REF_COLUMNS,
      assigneeId: ticketComments.assigneeId,
      assigneeName: assignees.displayName,
      createdAt: ticketComments.createdAt,
    })
    .from(ticketComments)
    .leftJoin(users, eq(users.id, ticketComments.authorId))
    .leftJoin(assignees, eq(assignees.id, ticketComments.assigneeId))
    .leftJoin(files, eq(files.key, ticketComments.proofKey))
    .where(and(eq(ticketComments.ticketId, ticketId), condition))
    .orderBy(desc(ticketComments.sequenceNumber));
}

export async function listTicketComments(
  context: UserContext,
  ticketId: string,
  { cursor, limit }: TicketCommentQuery,
) {
  await assertTicketVisible(context, ticketId);
  const cursorCondition = cursor && lt(ticketComments.sequenceNumber, cursor[0]);
  const rows = await selectComments(context, ticketId, cursorCondition).limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.sequenceNumber]);
}

/** Appends a row by the current user to the thread. Returns false when `values.id` already exists. */
export async function insertComment(
  { db, now, currentUser }: UserContext,
  values: Omit<typeof ticketComments.$inferInsert, 'orgId' | 'authorId' | 'createdAt'>,
): Promise<boolean> {
  const insertedRows = await db
    .insert(ticketComments)
    .values({ ...values, orgId: currentUser.orgId, authorId: currentUser.id, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: ticketComments.id });
  return insertedRows.length > 0;
}

export function createTicketComment(
  context: UserContext,
  ticketId: string,
  { id = randomUUID(), body }: TicketCommentInput,
) {
  return runInTransaction(context, async (context) => {
    const ticket = await getTicketForUpdate(context, ticketId);
    const isNew = await insertComment(context, { id, ticketId, kind: 'message', body });
    if (isNew)
      await notifyParticipants(context, ticket, { actionText: `commented on ticket ${ticket.number}`, body });

    const isOwnComment = and(eq(ticketComments.id, id), eq(ticketComments.authorId, context.currentUser.id));
    const [comment] = await selectComments(context, ticketId, isOwnComment);
    if (!comment) throw createFieldError('id_taken', 'id', `Another comment has id=${id}`);
    return comment;
  });
}
