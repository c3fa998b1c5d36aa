import { z } from '@hono/zod-openapi';
import { and, eq, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { tickets } from '../../db/schema/tickets.js';
import { IS_OPEN, listMatchingTickets } from '../tickets/listTickets.js';
import { TicketListItemSchema } from '../tickets/schemas.js';
import { buildVisibilityCondition } from '../tickets/ticketAccess.js';

const NEXT_TICKET_COUNT = 2;

export const TicketsSummarySchema = z
  .object({
    ownOpenCount: z.int(),
    nextTickets: z.array(TicketListItemSchema),
    unassignedCount: z.int(),
    awaitingClosureCount: z.int(),
  })
  .openapi('TicketsSummary');

export async function getTicketsSummary(context: UserContext) {
  const { db, currentUser } = context;
  const countVisibleTickets = (...conditions: (SQL | undefined)[]) =>
    db.$count(tickets, and(buildVisibilityCondition(currentUser), ...conditions));
  const isCreator = eq(tickets.creatorId, currentUser.id);
  const isUnassigned = isNull(tickets.assigneeId);
  const isOwnOpen = and(IS_OPEN, or(eq(tickets.assigneeId, currentUser.id), and(isUnassigned, isCreator)));
  return {
    ownOpenCount: await countVisibleTickets(isOwnOpen),
    nextTickets: (await listMatchingTickets(context, isOwnOpen, { limit: NEXT_TICKET_COUNT })).items,
    unassignedCount: await countVisibleTickets(IS_OPEN, isUnassigned, ne(tickets.creatorId, currentUser.id)),
    awaitingClosureCount: await countVisibleTickets(isCreator, eq(tickets.status, 'done')),
  };
}
