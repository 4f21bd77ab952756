import { toAmountString } from '@orilla/contract/amount';
import type { Transaction } from '@orilla/contract/transactions';
import { toIsoString } from '../calendar/toIsoString';
import type { TransactionRow } from '../ledger/tables';
import { toReference } from './reference';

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
    createdAt: toIsoString(row.createdAt),
    completedAt: row.completedAt && toIsoString(row.completedAt),
  };
}
