import { and, eq } from 'drizzle-orm';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { ticketComments, tickets } from '../../db/schema/tickets.js';
import { assertAssignable } from './assignees.js';
import { insertComment } from './comments.js';
import { IS_OPEN } from './listTickets.js';
import { listAssignerIds, notifyParticipants, sendTicketNotification } from './notifyParticipants.js';
import { getTicketForUpdate } from './ticketAccess.js';
import { assertActionAllowed } from './ticketRules.js';

interface Assignee {
  id: string;
  orgId: string;
}

export function assignTicket(context: UserContext, id: string, assigneeId: string | null): Promise<void> {
  return runInTransaction(context, async (context) => {
    const ticket = await getTicketForUpdate(context, id);
    if (ticket.assigneeId === assigneeId) return;
    assertActionAllowed(ticket, context.currentUser.id, 'assign');
    if (assigneeId) await assertAssignable(context, assigneeId);

    await context.db.update(tickets).set({ assigneeId }).where(eq(tickets.id, id));
    await insertComment(context, { ticketId: id, kind: 'assignment', assigneeId });
    const assignmentVerb = ticket.assigneeId ? 'reassigned' : 'assigned';
    await notifyParticipants(
      context,
      { ...ticket, assigneeId },
      {
        actionText: `${assigneeId ? assignmentVerb : 'unassigned'} ticket ${ticket.number}`,
        assigneeActionText: `assigned ticket ${ticket.number} to you`,
        previousAssigneeId: ticket.assigneeId,
      },
    );
  });
}

function buildOpenTicketsCondition({ id, orgId }: Assignee) {
  return and(eq(tickets.orgId, orgId), eq(tickets.assigneeId, id), IS_OPEN);
}

export async function countOpenTickets({ db }: Context, assignee: Assignee): Promise<number> {
  return db.$count(tickets, buildOpenTicketsCondition(assignee));
}

/** Returns a deactivated user's open tickets to their creators' managers. The caller holds the user's lock. */
export async function unassignOpenTickets(context: Context, assignee: Assignee): Promise<void> {
  const { db, now } = context;
  const unassignedTickets = await db
    .update(tickets)
    .set({ assigneeId: null, status: 'open' })
    .where(buildOpenTicketsCondition(assignee))
    .returning();
  for (const ticket of unassignedTickets) {
    await db
      .insert(ticketComments)
      .values({ orgId: ticket.orgId, ticketId: ticket.id, kind: 'assignment', createdAt: now });
    const userIds = [ticket.creatorId, ...(await listAssignerIds(context, ticket))];
    await sendTicketNotification(context, ticket, userIds, `Ticket ${ticket.number} needs a new assignee`);
  }
}
