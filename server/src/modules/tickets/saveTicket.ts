import { randomUUID } from 'node:crypto';
import { and, eq, max } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/advisoryLocks.js';
import { getSingleRow } from '../../db/queries.js';
import { ticketAttachments, tickets } from '../../db/schema/tickets.js';
import { createFieldError, mapConstraintErrors } from '../../http/errors.js';
import { listFieldChanges } from '../audit/recordAuditEntry.js';
import { attachFile } from '../files/files.js';
import { assertAssignable } from './assignees.js';
import { insertComment } from './comments.js';
import { getTicket } from './getTicket.js';
import { notifyParticipants } from './notifyParticipants.js';
import type { TicketDetailsInput, TicketInput } from './schemas.js';
import { getTicketForUpdate } from './ticketAccess.js';
import { assertActionAllowed } from './ticketRules.js';

function buildDetailValues({ title, category, description, dueAt }: TicketDetailsInput) {
  return { title, category, description: description ?? '', dueAt: dueAt ?? null };
}

/** Holds the organization's numbering lock until the transaction ends. */
async function reserveTicketNumber({ db, currentUser: { orgId } }: UserContext): Promise<number> {
  await acquireAdvisoryLock(db, `ticket_number:${orgId}`);
  const { lastNumber } = getSingleRow(
    await db
      .select({ lastNumber: max(tickets.number) })
      .from(tickets)
      .where(eq(tickets.orgId, orgId)),
  );
  return (lastNumber ?? 0) + 1;
}

export function createTicket(
  context: UserContext,
  { id = randomUUID(), assigneeId, attachmentKeys = [], ...details }: TicketInput,
) {
  return runInTransaction(context, async (context) => {
    const { db, now, currentUser } = context;
    const { orgId, id: creatorId } = currentUser;
    // The lock comes first, so that a concurrent retry finds the ticket.
    const number = await reserveTicketNumber(context);
    const isRetry = (await db.$count(tickets, and(eq(tickets.id, id), eq(tickets.creatorId, creatorId)))) > 0;
    if (isRetry) return getTicket(context, id);

    if (assigneeId) await assertAssignable(context, assigneeId);
    const ticket = getSingleRow(
      await db
        .insert(tickets)
        .values({ ...buildDetailValues(details), id, orgId, number, creatorId, assigneeId, createdAt: now })
        .returning()
        .catch(
          mapConstraintErrors({
            tickets_pkey: createFieldError('id_taken', 'id', `Another ticket has id=${id}`),
          }),
        ),
    );
    for (const [position, fileKey] of attachmentKeys.entries()) {
      await attachFile(context, fileKey, 'attachmentKeys');
      await db.insert(ticketAttachments).values({ orgId, ticketId: id, position, fileKey });
    }
    await notifyParticipants(context, ticket, {
      actionText: `raised ticket ${number}`,
      assigneeActionText: `assigned ticket ${number} to you`,
    });
    return getTicket(context, id);
  });
}

export function updateTicket(context: UserContext, id: string, details: TicketDetailsInput) {
  return runInTransaction(context, async (context) => {
    const ticket = await getTicketForUpdate(context, id);
    assertActionAllowed(ticket, context.currentUser.id, 'edit');
    const values = buildDetailValues(details);
    if (listFieldChanges(ticket, values).length > 0) {
      await context.db.update(tickets).set(values).where(eq(tickets.id, id));
      await insertComment(context, { ticketId: id, kind: 'edit' });
      await notifyParticipants(
        context,
        { ...ticket, ...values },
        { actionText: `edited ticket ${ticket.number}` },
      );
    }
    return getTicket(context, id);
  });
}
