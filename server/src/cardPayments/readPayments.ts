import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { CardPayment } from '@orilla/contract/cardPayments';
import type { CardTransaction } from '@orilla/contract/cards';
import type { Page, PageQuery } from '@orilla/contract/common';
import { getQuoteRate } from '@orilla/contract/exchangeMath';
import type { Receipt } from '@orilla/contract/transactions';
import { getCardRow } from '../cards/cardRecords';
import type { CardRow } from '../cards/tables';
import { filterInIndexOrder } from '../database/filterInIndexOrder';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { toTransaction } from '../transactions/toTransaction';
import { getPinnedPair } from './pricing';
import type { CardPaymentRow } from './tables';

const NETWORK_RATE_DIGITS = 12;

function getNetworkRate({
  merchantAmount,
  billingAmount,
}: CardPaymentRow): string | null {
  const amount = new Decimal(merchantAmount);
  return amount.times(billingAmount).gt('0')
    ? amount.div(billingAmount).prec(NETWORK_RATE_DIGITS).toFixed()
    : null;
}

function toCardPayment(
  payment: CardPaymentRow,
  { currency }: TransactionRow,
  card: CardRow,
): CardPayment {
  return {
    cardId: card.id,
    program: card.program,
    last4: card.last4,
    merchant: payment.merchant,
    channel: payment.channel,
    merchantAmount: payment.merchantAmount,
    merchantCurrency: payment.merchantCurrency,
    billingAmount: toAmountString(
      payment.billingAmount,
      payment.billingCurrency,
    ),
    billingCurrency: payment.billingCurrency,
    networkRate: getNetworkRate(payment),
    rate: getQuoteRate('1', getPinnedPair(payment, currency)),
    declineReason: payment.declineReason,
    holdExpiresAt: payment.holdExpiresAt?.toISOString() ?? null,
    disputeTicketId: payment.disputeTicketId,
  };
}

export async function listCardTransactions(
  database: Database,
  card: CardRow,
  query: PageQuery,
): Promise<Page<CardTransaction>> {
  const payments = database
    .selectFrom('cardPayments')
    .innerJoin('transactions', 'transactions.id', 'cardPayments.id')
    .selectAll();
  const page = await selectPageById(
    filterInIndexOrder(payments, 'cardId', card.id),
    'cardPayments.id',
    query,
  );
  return mapPage(page, row => ({
    ...toTransaction(row),
    cardPayment: toCardPayment(row, row, card),
  }));
}

export async function getCardPaymentSection(
  database: Database,
  transaction: TransactionRow,
): Promise<Pick<Receipt, 'cardPayment'> | undefined> {
  const payment = await database
    .selectFrom('cardPayments')
    .selectAll()
    .where('id', '=', transaction.id)
    .executeTakeFirst();
  if (!payment) {
    return undefined;
  }
  const card = await getCardRow(database, payment.profileId, payment.cardId);
  return { cardPayment: toCardPayment(payment, transaction, card) };
}
