import ForumIcon from '@mui/icons-material/ForumOutlined';
import { staffTicketRoutes } from '@orilla/contract/staff/tickets';
import type { ConsoleResource } from '../ConsoleResource';
import TicketPage from './TicketPage';
import TicketQueuePage from './TicketQueuePage';

export const ticketsResource: ConsoleResource = {
  name: 'tickets',
  menu: { label: 'Tickets', icon: ForumIcon },
  list: TicketQueuePage,
  show: TicketPage,
  listRoute: staffTicketRoutes.listTickets,
  attentionLabels: { openTickets: 'Tickets to answer' },
};
