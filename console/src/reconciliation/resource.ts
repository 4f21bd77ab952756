import ReconciliationIcon from '@mui/icons-material/Balance';
import { reconciliationRoutes } from '@orilla/contract/staff/reconciliation';
import type { ConsoleResource } from '../ConsoleResource';
import PastReconciliationPage from './PastReconciliationPage';
import ReconciliationPage from './ReconciliationPage';

export const reconciliationResource: ConsoleResource = {
  name: 'reconciliation',
  menu: { label: 'Reconciliation', icon: ReconciliationIcon },
  list: ReconciliationPage,
  show: PastReconciliationPage,
  listRoute: reconciliationRoutes.listReconciliations,
  attentionLabels: {
    outgoingPaused: 'Outgoing money is paused',
    chainAlerts: 'Unknown chain transactions',
    reconciliationProblems: 'Balances that don’t match',
    shortfalls: 'Currencies not fully covered',
  },
};
