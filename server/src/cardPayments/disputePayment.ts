import { ApiError } from '@orilla/contract/errors';
import type { Ledger } from '../ledger/withLedger';
import { openTicket } from '../tickets/openTicket';

/** Returns the id of the payment's one dispute ticket. */
export async function disputePayment(
  ledger: Ledger,
  profileId: string,
  transactionId: string,
  message: string,
): Promise<string> {
  const { kind, status, walletId, disputeTicketId } = await ledger.database
    .selectFrom('cardPayments')
    .innerJoin('transactions', 'transactions.id', 'cardPayments.id')
    .select(['kind', 'status', 'walletId', 'disputeTicketId'])
    .where('cardPayments.id', '=', transactionId)
    .where('cardPayments.profileId', '=', profileId)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'not_found',
          `Card payment "${transactionId}" does not exist`,
        ),
    );
  if (disputeTicketId) {
    return disputeTicketId;
  }
  if (kind !== 'purchase' || status === 'reversed') {
    throw new ApiError(
      'conflict',
      'Only a payment that holds or has debited money can be disputed',
    );
  }

  const ticket = await openTicket(ledger, profileId, {
    topic: 'card',
    message,
    linkedTransactionId: transactionId,
    linkedWalletId: walletId,
  });
  await ledger.database
    .updateTable('cardPayments')
    .set({ disputeTicketId: ticket.id })
    .where('id', '=', transactionId)
    .execute();
  return ticket.id;
}
