import type { Ticket, TicketFilter } from '../../services/generated/api';

export type TicketsScreenParams = {
  Tickets: { filter: TicketFilter } | undefined;
  Ticket: { ticketId: string };
  /** Without parameters, a new ticket. */
  TicketForm: { ticket: Ticket } | undefined;
};
