import {
  purchaseEvents,
  type CardDecision,
  type PurchaseEventKind,
  type PurchaseMessage,
} from '@orilla/contract/partner/cards';
import { findCardProfileId } from '../cards/cardRecords';
import {
  definePartnerEventHandler,
  type PartnerEventHandler,
} from '../rails/partner/PartnerEventHandler';
import { applyPurchaseEvent } from './applyPurchaseEvent';
import { REQUEST_KINDS } from './summarizePurchase';
import type { CardEventRow } from './tables';

function toDecision({ declineReason }: CardEventRow): CardDecision {
  return declineReason
    ? { approved: false, reason: declineReason }
    : { approved: true };
}

function createHandler(kind: PurchaseEventKind): PartnerEventHandler {
  return definePartnerEventHandler<PurchaseMessage>({
    event: purchaseEvents[kind],
    findProfileId: findCardProfileId,
    async apply(ledger, profileId, message) {
      const event = await applyPurchaseEvent(ledger, profileId, kind, message);
      return REQUEST_KINDS.includes(kind) ? toDecision(event) : undefined;
    },
  });
}

export const purchaseEventHandlers = (
  Object.keys(purchaseEvents) as PurchaseEventKind[]
).map(createHandler);
