import { compact } from 'es-toolkit/array/compact';
import type { TicketFilter } from '../../services/generated/api';
import { formatCount, joinDetails } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';
import { describeTicket } from './ticketDisplay';

export function listTicketsTodos({
  dashboard: { tickets },
  timeFormat,
  navigation,
}: TodoContext): TodoItem[] {
  if (!tickets) return [];
  const { nextTickets, ownOpenCount, unassignedCount, awaitingClosureCount } = tickets;
  const remainingCount = ownOpenCount - nextTickets.length;

  const ticketTodos = nextTickets.map((ticket) => {
    const { icon, tone, duePill } = describeTicket(ticket, Date.now(), timeFormat);
    return {
      key: `tickets.${ticket.id}`,
      title: ticket.title,
      detail: joinDetails(`Ticket ${ticket.number}`, duePill?.label ?? ticket.category),
      icon,
      tone,
      onPress: () => navigation.navigate('Ticket', { ticketId: ticket.id }),
    };
  });
  const buildLink = (filter: TicketFilter) => () => navigation.navigate('Tickets', { filter });

  return compact<TodoItem | false>([
    ...ticketTodos,
    remainingCount > 0 && {
      key: 'tickets.remaining',
      title: formatCount(remainingCount, 'more open ticket'),
      detail: 'Waiting for you',
      icon: 'chatbox-ellipses-outline',
      tone: 'indigo',
      onPress: buildLink('open'),
    },
    unassignedCount > 0 && {
      key: 'tickets.unassigned',
      title: `${formatCount(unassignedCount, 'ticket')} to assign`,
      detail: 'Choose who takes care of it',
      icon: 'person-add-outline',
      tone: 'amber',
      onPress: buildLink('open'),
    },
    awaitingClosureCount > 0 && {
      key: 'tickets.done',
      title: `${formatCount(awaitingClosureCount, 'ticket')} to close`,
      detail: 'Done. Check the proof',
      icon: 'checkmark-done-outline',
      tone: 'green',
      onPress: buildLink('done'),
    },
  ]);
}
