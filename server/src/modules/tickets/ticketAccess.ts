import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { CurrentUser, UserContext } from '../../context.js';
import { tickets } from '../../db/schema/tickets.js';
import { requireFound } from '../../http/errors.js';
import { buildScopeCondition } from '../../http/scope.js';

function buildTicketScopeCondition(currentUser: CurrentUser) {
  return or(
    buildScopeCondition(currentUser, 'ticket.assign', tickets.creatorId),
    buildScopeCondition(currentUser, 'ticket.assign', tickets.assigneeId),
  );
}

export function buildIsInScopeField(currentUser: CurrentUser) {
  return sql<boolean>`${buildTicketScopeCondition(currentUser)} is true`;
}

export function buildVisibilityCondition(currentUser: CurrentUser) {
  return and(
    eq(tickets.orgId, currentUser.orgId),
    or(
      eq(tickets.creatorId, currentUser.id),
      eq(tickets.assigneeId, currentUser.id),
      buildTicketScopeCondition(currentUser),
    ),
  );
}

function selectVisibleTicket({ db, currentUser }: UserContext, id: string) {
  return db
    .select({ ...getTableColumns(tickets), isInScope: buildIsInScopeField(currentUser) })
    .from(tickets)
    .where(and(eq(tickets.id, id), buildVisibilityCondition(currentUser)));
}

export async function assertTicketVisible(context: UserContext, id: string): Promise<void> {
  const [ticket] = await selectVisibleTicket(context, id);
  requireFound(ticket, 'Ticket', id);
}

/** Serializes the changes to one ticket. Throws 404 unless the current user can see it. */
export async function getTicketForUpdate(context: UserContext, id: string) {
  const [ticket] = await selectVisibleTicket(context, id).for('no key update');
  return requireFound(ticket, 'Ticket', id);
}
