import BuildIcon from '@mui/icons-material/BuildOutlined';
import { restrictionRoutes } from '@orilla/contract/staff/restrictions';
import type { ConsoleResource } from '../ConsoleResource';
import MaintenancePage from './MaintenancePage';

export const maintenanceResource: ConsoleResource = {
  name: 'maintenance',
  menu: { label: 'Maintenance', icon: BuildIcon },
  list: MaintenancePage,
  listRoute: restrictionRoutes.listRestrictions,
  attentionLabels: { overdueMaintenance: 'Maintenance past its expected end' },
};
