import type {
  AmountMessage,
  PurchaseEventKind,
  PurchaseMessage,
} from '@orilla/contract/partner/cards';
import type { Database } from '../database/tables';
import { getTransactionRow } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import type { CardEventRow, CardPaymentRow } from './tables';

export interface PaymentRecord {
  transaction: TransactionRow;
  payment: CardPaymentRow;
}

export function buildEventRow(
  kind: PurchaseEventKind,
  {
    id,
    cardId,
    purchaseId,
    merchantAmount = '0',
    billingAmount = '0',
  }: PurchaseMessage & Partial<AmountMessage>,
  details: Pick<CardEventRow, 'profileId' | 'receivedAt'>,
): CardEventRow {
  return {
    id,
    cardId,
    purchaseId,
    kind,
    merchantAmount,
    billingAmount,
    declineReason: null,
    ...details,
  };
}

export function listPurchaseEvents(
  database: Database,
  { cardId, purchaseId }: PurchaseMessage,
): Promise<CardEventRow[]> {
  return database
    .selectFrom('cardEvents')
    .selectAll()
    .where('cardId', '=', cardId)
    .where('purchaseId', '=', purchaseId)
    .execute();
}

export async function findPurchase(
  database: Database,
  { cardId, purchaseId }: PurchaseMessage,
): Promise<PaymentRecord | undefined> {
  const payment = await database
    .selectFrom('cardPayments')
    .selectAll()
    .where('cardId', '=', cardId)
    .where('purchaseId', '=', purchaseId)
    .where('kind', '=', 'purchase')
    .executeTakeFirst();
  return (
    payment && {
      payment,
      transaction: await getTransactionRow({ database }, payment.id),
    }
  );
}
