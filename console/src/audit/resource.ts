import HistoryIcon from '@mui/icons-material/History';
import { auditRoutes } from '@orilla/contract/staff/audit';
import type { ConsoleResource } from '../ConsoleResource';
import AuditLogPage from './AuditLogPage';

export const auditResource: ConsoleResource = {
  name: 'audit-log',
  menu: { label: 'Audit log', icon: HistoryIcon },
  list: AuditLogPage,
  listRoute: auditRoutes.listEntries,
};
