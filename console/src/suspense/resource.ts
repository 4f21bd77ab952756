import SuspenseIcon from '@mui/icons-material/HelpOutline';
import { suspenseRoutes } from '@orilla/contract/staff/suspense';
import type { ConsoleResource } from '../ConsoleResource';
import SuspenseItemPage from './SuspenseItemPage';
import SuspensePage from './SuspensePage';

export const suspenseResource: ConsoleResource = {
  name: 'suspense',
  menu: { label: 'Unmatched money', icon: SuspenseIcon },
  list: SuspensePage,
  show: SuspenseItemPage,
  listRoute: suspenseRoutes.listItems,
  attentionLabels: { heldSuspenseItems: 'Unmatched payments' },
};
