import StaffIcon from '@mui/icons-material/AdminPanelSettingsOutlined';
import { staffMemberRoutes } from '@orilla/contract/staff/members';
import type { ConsoleResource } from '../ConsoleResource';
import StaffPage from './StaffPage';

export const staffResource: ConsoleResource = {
  name: 'staff',
  menu: { label: 'Staff', icon: StaffIcon },
  list: StaffPage,
  listRoute: staffMemberRoutes.listMembers,
};
