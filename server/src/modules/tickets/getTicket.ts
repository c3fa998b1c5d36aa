import { and, eq, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { files } from '../../db/schema/files.js';
import { ticketAttachments, ticketComments, tickets } from '../../db/schema/tickets.js';
import { requireFound } from '../../http/errors.js';
import { FILE_REF_COLUMNS } from '../files/files.js';
import type { FileRef } from '../files/schemas.js';
import { LIST_ITEM_COLUMNS } from './listTickets.js';
import { assertTicketVisible, buildIsInScopeField, buildVisibilityCondition } from './ticketAccess.js';
import { listAllowedActions } from './ticketRules.js';

const creators = alias(users, 'creators');

export async function getTicket({ db, currentUser }: UserContext, id: string) {
  const [row] = await db
    .select({
      ...LIST_ITEM_COLUMNS,
      orgId: tickets.orgId,
      description: tickets.description,
      creatorId: tickets.creatorId,
      creatorName: creators.displayName,
      proof: FILE_REF_COLUMNS,
      proofNote: tickets.proofNote,
      createdAt: tickets.createdAt,
      isInScope: buildIsInScopeField(currentUser),
    })
    .from(tickets)
    .innerJoin(creators, eq(creators.id, tickets.creatorId))
    .leftJoin(users, eq(users.id, tickets.assigneeId))
    .leftJoin(files, eq(files.key, tickets.proofKey))
    .where(and(eq(tickets.id, id), buildVisibilityCondition(currentUser)));
  const { isInScope, ...ticket } = requireFound(row, 'Ticket', id);
  const attachments = await db
    .select(FILE_REF_COLUMNS)
    .from(ticketAttachments)
    .innerJoin(files, eq(files.key, ticketAttachments.fileKey))
    .where(eq(ticketAttachments.ticketId, id))
    .orderBy(ticketAttachments.position);
  return {
    ...ticket,
    attachments,
    allowedActions: listAllowedActions({ ...ticket, isInScope }, currentUser.id),
  };
}

/** An attachment of the ticket, or the proof of any of its completions. */
export async function getTicketFile(context: UserContext, ticketId: string, key: string): Promise<FileRef> {
  const { db } = context;
  await assertTicketVisible(context, ticketId);
  const proofKeys = db
    .select({ key: ticketComments.proofKey })
    .from(ticketComments)
    .where(eq(ticketComments.ticketId, ticketId));
  const attachmentKeys = db
    .select({ key: ticketAttachments.fileKey })
    .from(ticketAttachments)
    .where(eq(ticketAttachments.ticketId, ticketId));
  const [file] = await db
    .select(FILE_REF_COLUMNS)
    .from(files)
    .where(and(eq(files.key, key), inArray(files.key, proofKeys.unionAll(attachmentKeys))));
  return requireFound(file, 'File', key);
}
