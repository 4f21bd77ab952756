import type { TicketPrefill } from '../../hooks/support/useNewTicketForm';
import HelpScreen from '../../screens/support/HelpScreen';
import NewTicketScreen from '../../screens/support/NewTicketScreen';
import TicketScreen from '../../screens/support/TicketScreen';
import TicketsScreen from '../../screens/support/TicketsScreen';
import type { FlowScreens } from '../types';

export type SupportParams = {
  Help: undefined;
  Tickets: undefined;
  NewTicket: TicketPrefill | undefined;
  Ticket: { ticketId: string };
};

export const supportScreens: FlowScreens<SupportParams> = {
  Help: HelpScreen,
  Tickets: TicketsScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
};
