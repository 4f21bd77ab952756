import PeopleIcon from '@mui/icons-material/PeopleAltOutlined';
import { holderRoutes } from '@orilla/contract/staff/holders';
import type { ConsoleResource } from '../ConsoleResource';
import HolderPage from './HolderPage';
import HolderSearchPage from './HolderSearchPage';

export const holdersResource: ConsoleResource = {
  name: 'holders',
  menu: { label: 'Holders', icon: PeopleIcon },
  list: HolderSearchPage,
  show: HolderPage,
  listRoute: holderRoutes.searchHolders,
};
