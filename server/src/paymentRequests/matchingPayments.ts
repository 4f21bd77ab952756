import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import type { PaymentRequestRow } from './tables';

// No rail says which request a payment is for, so a match is only a suggestion to the holder.

/** Selects the credited payments of the request's amount and term that paid no request. */
export function selectMatchingPayments(
  database: Database,
  request: PaymentRequestRow,
): SelectQueryBuilder<Tables, 'transactions', TransactionRow> {
  const payments = database
    .selectFrom('transactions')
    .where('profileId', '=', request.profileId)
    .where('currency', '=', request.currency)
    .where('type', 'in', ['deposit', 'transfer_in'])
    .where('status', '=', 'completed')
    .where('amount', '=', request.amount)
    .where('createdAt', '>=', request.createdAt)
    .where('createdAt', '<', request.revokedAt ?? request.expiresAt);
  // The subquery reads only the index of monthly totals, so that only its matches are fetched.
  return payments
    .selectAll()
    .where(
      'createdAt',
      '=',
      sql<Date>`any (array${payments.select('createdAt')})`,
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('paymentRequests').whereRef(
            'paymentRequests.transactionId',
            '=',
            'transactions.id',
          ),
        ),
      ),
    );
}

/** Finds the oldest request for exactly this amount that was open when `deposit` was first seen. */
export function findMatchingRequest(
  database: Database,
  deposit: TransactionRow,
): Promise<PaymentRequestRow | undefined> {
  return database
    .selectFrom('paymentRequests')
    .selectAll()
    .where('profileId', '=', deposit.profileId)
    .where('currency', '=', deposit.currency)
    .where('amount', '=', deposit.amount)
    .where('transactionId', 'is', null)
    .where('revokedAt', 'is', null)
    .where('createdAt', '<=', deposit.createdAt)
    .where('expiresAt', '>', deposit.createdAt)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}
