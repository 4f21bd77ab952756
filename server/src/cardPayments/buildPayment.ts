import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { DeclineReason, Merchant } from '@orilla/contract/cardPayments';
import { convertAmount, type PricedPair } from '@orilla/contract/exchangeMath';
import type { CardPaymentNoticeParams } from '@orilla/contract/notices/kinds/cardPayments';
import type { NoticeContent } from '@orilla/contract/notices/registry';
import type { AmountMessage } from '@orilla/contract/partner/cards';
import type { Account } from '../ledger/account';
import { assertCreditFits } from '../ledger/amounts';
import { negateAmount } from '../ledger/journal';
import {
  buildTransaction,
  type NewTransaction,
  type Posting,
} from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import { buildCardJournal } from './buildCardJournal';
import { getPurchaseFields } from './getPurchaseFields';
import { getDebitAmount } from './pricing';
import type { PurchaseSummary } from './summarizePurchase';
import type { CardPaymentRow } from './tables';

/** The message that starts a payment, with the holder and the prices that it is booked for. */
export interface PaymentOrigin {
  account: Account;
  pair: PricedPair;
  message: AmountMessage;
  now: Date;
}

export interface PaymentPlan {
  posting: Required<
    Pick<Posting, 'transactions' | 'cardPayments' | 'journalEntries'>
  >;
  notice: NoticeContent;
}

export function toNoticeParams(
  { id, amount, currency }: TransactionRow,
  merchant: Merchant,
): CardPaymentNoticeParams {
  return {
    transactionId: id,
    amount: toAmountString(new Decimal(amount).abs(), currency),
    currency,
    merchantName: merchant.name,
  };
}

function getDebitType({ channel }: AmountMessage): NewTransaction['type'] {
  return channel === 'atm' ? 'atm' : 'card_payment';
}

function buildRows(
  { account, pair, message, now }: PaymentOrigin,
  transactionFields: NewTransaction,
  paymentFields: Pick<CardPaymentRow, 'kind'> & Partial<CardPaymentRow>,
): Pick<PaymentPlan, 'posting'> & { noticeParams: CardPaymentNoticeParams } {
  const { merchant } = message;
  const transaction = buildTransaction(
    account.wallets[pair.from],
    { ...transactionFields, counterparty: merchant.name },
    now,
  );
  const payment: CardPaymentRow = {
    ...message,
    id: transaction.id,
    profileId: account.profileId,
    spentAmount: '0',
    walletPrice: pair.fromPrice,
    billingPrice: pair.toPrice,
    declineReason: null,
    holdExpiresAt: null,
    disputeTicketId: null,
    createdAt: now,
    ...paymentFields,
  };
  return {
    posting: {
      transactions: [transaction],
      cardPayments: [payment],
      journalEntries: buildCardJournal(
        { transaction, payment },
        undefined,
        now,
      ),
    },
    noticeParams: toNoticeParams(transaction, merchant),
  };
}

export function buildPurchase(
  origin: PaymentOrigin,
  summary: PurchaseSummary,
): PaymentPlan {
  const { pair, message, now } = origin;
  const fields = getPurchaseFields(summary, pair, {
    merchant: message.merchant,
    createdAt: now,
  });
  const { posting, noticeParams } = buildRows(
    origin,
    { type: getDebitType(message), ...fields.transaction },
    { kind: 'purchase', ...fields.payment },
  );
  return { posting, notice: { kind: 'card_payment_made', ...noticeParams } };
}

export function buildDecline(
  origin: PaymentOrigin,
  reason: DeclineReason,
): PaymentPlan {
  const { pair, message } = origin;
  const { posting, noticeParams } = buildRows(
    origin,
    {
      type: getDebitType(message),
      status: 'failed',
      failureReason: 'card_declined',
      amount: negateAmount(getDebitAmount(message.billingAmount, pair)),
    },
    { kind: 'decline', declineReason: reason },
  );
  return {
    posting,
    notice: { kind: 'card_payment_declined', reason, ...noticeParams },
  };
}

export function buildRefund(origin: PaymentOrigin): PaymentPlan {
  const { account, pair, message } = origin;
  const amount = convertAmount(message.billingAmount, {
    from: pair.to,
    to: pair.from,
    fromPrice: pair.toPrice,
    toPrice: pair.fromPrice,
  });
  assertCreditFits(account.wallets[pair.from], amount);
  const { posting, noticeParams } = buildRows(
    origin,
    { type: 'refund', status: 'completed', amount },
    { kind: 'refund' },
  );
  return {
    posting,
    notice: { kind: 'card_payment_refunded', ...noticeParams },
  };
}
