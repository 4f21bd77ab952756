import { holderRoutes } from '@orilla/contract/staff/holders';
import type { ConsoleResource } from '../ConsoleResource';
import ReceiptPage from './ReceiptPage';

export const transactionsResource: ConsoleResource = {
  name: 'transactions',
  show: ReceiptPage,
  listRoute: holderRoutes.listTransactions,
};
