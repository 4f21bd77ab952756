import { parseIban } from '@orilla/contract/accounts/iban';
import type { SuspenseReason } from '@orilla/contract/staff/suspense';
import { holdInSuspense } from '../../../suspense/holdInSuspense';
import { isDebit } from '../iso20022/readStatement';
import type { Booking, BookingAction } from './Booking';

/** The debtor of a returned payout can be our own account, so only a plain credit has a sender. */
function getSenderAccount(booking: Booking): string | undefined {
  const { iban = '' } = booking.debtor;
  const isReturnable =
    !isDebit(booking) &&
    !booking.isReturn &&
    parseIban(iban).status === 'valid';
  return isReturnable ? iban : undefined;
}

export function createHoldAction(
  booking: Booking,
  reason: SuspenseReason,
): BookingAction {
  const { key, amount, entry, debtor, creditor, remittance } = booking;
  return {
    async apply(ledger) {
      await holdInSuspense(ledger, {
        rail: 'SEPA',
        key,
        currency: 'EUR',
        amount,
        reason,
        counterparty: (isDebit(booking) ? creditor : debtor).name,
        senderAccount: getSenderAccount(booking),
        description: remittance,
        externalRef: entry.bankReference,
      });
      return 'held';
    },
  };
}
