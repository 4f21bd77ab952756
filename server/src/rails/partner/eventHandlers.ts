import { servicePaymentSettledEvent } from '@orilla/contract/partner/bills';
import { payoutSettledEvent } from '@orilla/contract/partner/payouts';
import { purchaseEventHandlers } from '../../cardPayments/purchaseEventHandlers';
import { cardShippedHandler } from '../../cards/cardShippedHandler';
import { localDepositHandler } from '../../deposits/localDepositHandler';
import { ibanSettledHandler } from '../../iban/settleIban';
import { BILL_RAIL_NAME } from '../../servicePayments/billRail';
import { createSettlementHandler } from './createSettlementHandler';
import type { PartnerEventHandler } from './PartnerEventHandler';

export const PARTNER_EVENT_HANDLERS: PartnerEventHandler[] = [
  localDepositHandler,
  createSettlementHandler(payoutSettledEvent, ['AR', 'PE']),
  createSettlementHandler(servicePaymentSettledEvent, [BILL_RAIL_NAME]),
  ibanSettledHandler,
  cardShippedHandler,
  ...purchaseEventHandlers,
];
