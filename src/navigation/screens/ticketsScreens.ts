import { TicketScreen } from '../../screens/tickets/detail/TicketScreen';
import { TicketFormScreen } from '../../screens/tickets/form/TicketFormScreen';
import type { TicketsScreenParams } from '../../screens/tickets/screenParams';
import { TicketsScreen } from '../../screens/tickets/TicketsScreen';
import type { ScreenTable } from '../screenDefinition';

export const TICKETS_SCREENS: ScreenTable<keyof TicketsScreenParams> = {
  Tickets: {
    component: TicketsScreen,
    entry: {
      label: 'Tickets',
      icon: 'chatbox-ellipses-outline',
      selectedIcon: 'chatbox-ellipses',
      tone: 'amber',
    },
  },
  Ticket: { component: TicketScreen },
  TicketForm: { component: TicketFormScreen },
};
