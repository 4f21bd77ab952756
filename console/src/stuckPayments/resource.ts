import StuckIcon from '@mui/icons-material/HourglassEmpty';
import { stuckPaymentRoutes } from '@orilla/contract/staff/stuckPayments';
import type { ConsoleResource } from '../ConsoleResource';
import StuckPaymentPage from './StuckPaymentPage';
import StuckPaymentsPage from './StuckPaymentsPage';

export const stuckPaymentsResource: ConsoleResource = {
  name: 'stuck-payments',
  menu: { label: 'Stuck payments', icon: StuckIcon },
  list: StuckPaymentsPage,
  show: StuckPaymentPage,
  listRoute: stuckPaymentRoutes.listPayments,
  attentionLabels: { stuckPayments: 'Stuck payments' },
};
