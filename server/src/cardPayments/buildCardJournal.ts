import { Decimal } from '@orilla/contract/amount';
import { buildJournal } from '../ledger/journal';
import type { JournalEntryRow } from '../ledger/tables';
import type { PaymentRecord } from './paymentRecords';

const RAIL_ACCOUNT = 'rail:cards';

/** What has left the wallet and what the network has billed for it. Both are negative for a refund. */
function getBookedAmounts(record: PaymentRecord | undefined): {
  debited: Decimal;
  billed: Decimal;
} {
  if (record?.transaction.status !== 'completed') {
    return { debited: new Decimal('0'), billed: new Decimal('0') };
  }
  const { transaction, payment } = record;
  const billed = new Decimal(payment.billingAmount);
  return {
    debited: new Decimal(transaction.amount).neg(),
    billed: payment.kind === 'refund' ? billed.neg() : billed,
  };
}

/** Books the difference between two states of a payment. `previous` is undefined for a new one. */
export function buildCardJournal(
  current: PaymentRecord,
  previous: PaymentRecord | undefined,
  now: Date,
): JournalEntryRow[] {
  const { transaction, payment } = current;
  const target = getBookedAmounts(current);
  const booked = getBookedAmounts(previous);
  if (target.billed.eq(booked.billed)) {
    return [];
  }

  const debit = {
    currency: transaction.currency,
    amount: target.debited.minus(booked.debited).toFixed(),
  };
  const bill = {
    currency: payment.billingCurrency,
    amount: target.billed.minus(booked.billed).toFixed(),
  };
  return buildJournal(
    debit.currency === bill.currency
      ? [{ from: transaction, to: RAIL_ACCOUNT, ...debit }]
      : [
          { from: transaction, to: 'exchange', ...debit },
          { from: 'exchange', to: RAIL_ACCOUNT, ...bill },
        ],
    now,
  );
}
