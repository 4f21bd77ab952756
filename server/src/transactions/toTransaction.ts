import { toAmountString } from '@orilla/contract/amount';
import type { Transaction } from '@orilla/contract/transactions';
import type { TransactionRow } from '../ledger/tables';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Writes the last 40 bits of a UUID v7, which are random, in Crockford's base 32. */
export function toReference(transactionId: string): string {
  const digits = parseInt(transactionId.slice(-10), 16)
    .toString(32)
    .padStart(8, '0');
  const code = [...digits]
    .map(digit => CROCKFORD_ALPHABET[parseInt(digit, 32)])
    .join('');
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function toTransaction(row: TransactionRow): Transaction {
  return {
    id: row.id,
    profileId: row.profileId,
    walletId: row.walletId,
    type: row.type,
    amount: toAmountString(row.amount, row.currency),
    currency: row.currency,
    status: row.status,
    queued: row.queued,
    failureReason: row.failureReason,
    counterparty: row.counterparty,
    reference: toReference(row.id),
    externalRef: row.externalRef,
    exchangeId: row.exchangeId,
    createdAt: row.createdAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
  };
}
