import { and, desc, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { ticketComments, tickets, type TicketStatus } from '../../db/schema/tickets.js';
import { createFieldError } from '../../http/errors.js';
import { attachFile } from '../files/files.js';
import { lockAssignee } from './assignees.js';
import { unassignOpenTickets } from './assignTicket.js';
import { insertComment } from './comments.js';
import { getTicket } from './getTicket.js';
import { notifyParticipants } from './notifyParticipants.js';
import type { TicketStatusInput } from './schemas.js';
import { getTicketForUpdate } from './ticketAccess.js';
import { assertActionAllowed, type TicketAction } from './ticketRules.js';

const TRANSITIONS: Record<TicketStatus, { action: TicketAction; verb: string }> = {
  open: { action: 'reopen', verb: 'reopened' },
  in_progress: { action: 'start', verb: 'started' },
  done: { action: 'complete', verb: 'finished' },
  closed: { action: 'close', verb: 'closed' },
};

interface StatusChange {
  status: TicketStatus;
  body: string;
  proofKey: string | null;
}

function parseStatusChange({ status, proofKey, proofNote, comment }: TicketStatusInput): StatusChange {
  if (status === 'open' && !comment)
    throw createFieldError('comment_required', 'comment', 'status=open requires comment');
  if (status !== 'done') return { status, body: comment ?? '', proofKey: null };
  if (!proofKey && !proofNote)
    throw createFieldError('proof_required', 'proofKey', 'status=done requires proofKey or proofNote');
  return { status, body: proofNote ?? '', proofKey: proofKey ?? null };
}

/** True when the ticket's latest status change is `change` by the current user, as after a lost response. */
async function isRetry({ db, currentUser }: UserContext, ticketId: string, change: StatusChange) {
  const { authorId, status, body, proofKey } = ticketComments;
  const [latestChange] = await db
    .select({ authorId, status, body, proofKey })
    .from(ticketComments)
    .where(and(eq(ticketComments.ticketId, ticketId), eq(ticketComments.kind, 'status_change')))
    .orderBy(desc(ticketComments.sequenceNumber))
    .limit(1);
  return isEqual(latestChange, { ...change, authorId: currentUser.id });
}

function buildTicketValues({ status, body, proofKey }: StatusChange) {
  if (status === 'done') return { status, proofKey, proofNote: body || null };
  // A reopened ticket needs new proof.
  return status === 'open' ? { status, proofKey: null, proofNote: null } : { status };
}

export function setTicketStatus(context: UserContext, id: string, input: TicketStatusInput) {
  return runInTransaction(context, async (context) => {
    const ticket = await getTicketForUpdate(context, id);
    const change = parseStatusChange(input);
    if (ticket.status === change.status && (await isRetry(context, id, change)))
      return getTicket(context, id);
    const { action, verb } = TRANSITIONS[change.status];
    assertActionAllowed(ticket, context.currentUser.id, action);

    if (change.proofKey) await attachFile(context, change.proofKey, 'proofKey');
    await context.db.update(tickets).set(buildTicketValues(change)).where(eq(tickets.id, id));
    await insertComment(context, { ...change, ticketId: id, kind: 'status_change' });
    await notifyParticipants(context, ticket, {
      actionText: `${verb} ticket ${ticket.number}`,
      body: change.body ? `${ticket.title}: ${change.body}` : ticket.title,
    });
    if (action === 'reopen' && ticket.assigneeId) {
      const { isActive } = await lockAssignee(context, ticket.assigneeId);
      if (!isActive) await unassignOpenTickets(context, { id: ticket.assigneeId, orgId: ticket.orgId });
    }
    return getTicket(context, id);
  });
}
