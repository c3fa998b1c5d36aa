import { useCurrentUser } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { useNow } from '../../hooks/useNow';
import type { TicketListItem } from '../../services/generated/api';
import { MINUTE_MS } from '../../utils/duration';
import { describeTicket, STATUS_PILLS } from './ticketDisplay';

export function useTicketDisplay(ticket: TicketListItem) {
  const isAssignee = useCurrentUser().id === ticket.assigneeId;
  return {
    ...describeTicket(ticket, useNow(MINUTE_MS), useTimeFormat()),
    statusPill: STATUS_PILLS[ticket.status],
    assigneeText: isAssignee ? 'You' : (ticket.assigneeName ?? 'Unassigned'),
  };
}
