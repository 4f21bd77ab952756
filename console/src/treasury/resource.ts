import ExchangeIcon from '@mui/icons-material/CurrencyExchange';
import { treasuryRoutes } from '@orilla/contract/staff/treasury';
import type { ConsoleResource } from '../ConsoleResource';
import TreasuryPage from './TreasuryPage';

export const treasuryResource: ConsoleResource = {
  name: 'treasury',
  menu: { label: 'Treasury', icon: ExchangeIcon },
  list: TreasuryPage,
  listRoute: treasuryRoutes.listPriceChanges,
  attentionLabels: {
    outdatedPrices: 'Prices stale or about to expire',
    exposuresOverLimit: 'Currencies over the exposure limit',
  },
};
