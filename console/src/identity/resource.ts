import BadgeIcon from '@mui/icons-material/BadgeOutlined';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import type { ConsoleResource } from '../ConsoleResource';
import CheckPage from './CheckPage';
import QueuePage from './QueuePage';

export const identityResource: ConsoleResource = {
  name: 'identity',
  menu: { label: 'Identity', icon: BadgeIcon },
  list: QueuePage,
  show: CheckPage,
  listRoute: staffKycRoutes.listChecks,
  attentionLabels: { identityChecks: 'Identity checks to review' },
};
