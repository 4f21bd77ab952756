import type {
  CardChannel,
  DeclineReason,
  Merchant,
} from '@orilla/contract/cardPayments';
import type { Currency } from '@orilla/contract/currency';
import type { PurchaseEventKind } from '@orilla/contract/partner/cards';

export interface CardEventRow {
  cardId: string;
  purchaseId: string;
  kind: PurchaseEventKind;
  id: string;
  profileId: string;
  merchantAmount: string;
  billingAmount: string;
  declineReason: DeclineReason | 'purchase_closed' | null;
  receivedAt: Date;
}

export interface CardPaymentRow {
  id: string;
  profileId: string;
  cardId: string;
  purchaseId: string;
  kind: 'purchase' | 'decline' | 'refund';
  merchant: Merchant;
  channel: CardChannel;
  merchantAmount: string;
  merchantCurrency: string;
  billingAmount: string;
  billingCurrency: Currency;
  spentAmount: string;
  walletPrice: string;
  billingPrice: string;
  declineReason: DeclineReason | null;
  holdExpiresAt: Date | null;
  disputeTicketId: string | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    cardEvents: CardEventRow;
    cardPayments: CardPaymentRow;
  }
}
