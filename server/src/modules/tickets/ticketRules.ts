import type { TicketRow, TicketStatus } from '../../db/schema/tickets.js';
import { ApiError } from '../../http/errors.js';

export const OPEN_STATUSES: TicketStatus[] = ['open', 'in_progress'];

export const TICKET_ACTIONS = ['start', 'complete', 'close', 'reopen', 'assign', 'edit'] as const;
export type TicketAction = (typeof TICKET_ACTIONS)[number];

interface TicketState extends Pick<TicketRow, 'id' | 'status' | 'creatorId' | 'assigneeId'> {
  /** True when the user's `ticket.assign` reaches the creator or the assignee. */
  isInScope: boolean;
}

type Authorizer = (ticket: TicketState, userId: string) => boolean;

const isResponsible: Authorizer = (ticket, userId) => (ticket.assigneeId ?? ticket.creatorId) === userId;
const isCreatorOrManager: Authorizer = (ticket, userId) => ticket.isInScope || ticket.creatorId === userId;
const canAssign: Authorizer = (ticket, userId) =>
  ticket.isInScope || (ticket.creatorId === userId && ticket.assigneeId === null);

const ACTION_RULES: Record<TicketAction, { statuses: TicketStatus[]; isAuthorized: Authorizer }> = {
  start: { statuses: ['open'], isAuthorized: isResponsible },
  complete: { statuses: OPEN_STATUSES, isAuthorized: isResponsible },
  close: { statuses: [...OPEN_STATUSES, 'done'], isAuthorized: isCreatorOrManager },
  reopen: { statuses: ['done', 'closed'], isAuthorized: isCreatorOrManager },
  assign: { statuses: OPEN_STATUSES, isAuthorized: canAssign },
  edit: { statuses: OPEN_STATUSES, isAuthorized: isCreatorOrManager },
};

export function listAllowedActions(ticket: TicketState, userId: string): TicketAction[] {
  return TICKET_ACTIONS.filter((action) => {
    const { statuses, isAuthorized } = ACTION_RULES[action];
    return statuses.includes(ticket.status) && isAuthorized(ticket, userId);
  });
}

export function assertActionAllowed(ticket: TicketState, userId: string, action: TicketAction): void {
  const { statuses, isAuthorized } = ACTION_RULES[action];
  if (!isAuthorized(ticket, userId))
    throw new ApiError('forbidden', `userId=${userId} may not ${action} ticketId=${ticket.id}`);
  if (!statuses.includes(ticket.status))
    throw new ApiError('ticket_status_conflict', `Cannot ${action} a ticket with status=${ticket.status}`);
}
