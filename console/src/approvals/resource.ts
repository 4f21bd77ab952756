import ApprovalIcon from '@mui/icons-material/TaskAlt';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import type { ConsoleResource } from '../ConsoleResource';
import ApprovalsPage from './ApprovalsPage';

export const approvalsResource: ConsoleResource = {
  name: 'approvals',
  menu: { label: 'Approvals', icon: ApprovalIcon },
  list: ApprovalsPage,
  listRoute: approvalRoutes.listApprovals,
  attentionLabels: { pendingApprovals: 'Waiting for a second approval' },
};
