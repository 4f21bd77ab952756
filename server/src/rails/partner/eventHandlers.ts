import { localDepositHandler } from '../../deposits/localDepositHandler';
import type { PartnerEventHandler } from './PartnerEventHandler';
import { payoutSettledHandler } from './payoutSettledHandler';

export const PARTNER_EVENT_HANDLERS: PartnerEventHandler[] = [
  localDepositHandler,
  payoutSettledHandler,
];
