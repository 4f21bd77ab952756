import type { Endpoint } from '../route';
import { partnerBalanceRoutes } from './balances';
import { partnerBillRoutes } from './bills';
import { partnerCardRoutes } from './cards';
import { partnerDepositRoutes } from './deposits';
import { partnerIbanRoutes } from './ibans';
import { partnerPayeeNameRoutes } from './payeeNames';
import { partnerPayoutRoutes } from './payouts';

/** Every operation that a partner implements, by operation id. */
export const PARTNER_ENDPOINTS: Record<string, Endpoint> = {
  ...partnerIbanRoutes,
  ...partnerPayeeNameRoutes,
  ...partnerDepositRoutes,
  ...partnerPayoutRoutes,
  ...partnerBillRoutes,
  ...partnerCardRoutes,
  ...partnerBalanceRoutes,
};
