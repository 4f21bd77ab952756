import RecoveryIcon from '@mui/icons-material/LockReset';
import { staffRecoveryRoutes } from '@orilla/contract/staff/recoveries';
import type { ConsoleResource } from '../ConsoleResource';
import RecoveryPage from './RecoveryPage';
import RecoveryQueuePage from './RecoveryQueuePage';

export const recoveriesResource: ConsoleResource = {
  name: 'recoveries',
  menu: { label: 'Recoveries', icon: RecoveryIcon },
  list: RecoveryQueuePage,
  show: RecoveryPage,
  listRoute: staffRecoveryRoutes.listRecoveries,
  attentionLabels: { pendingRecoveries: 'Account recoveries to review' },
};
