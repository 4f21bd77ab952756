import { Decimal } from '@orilla/contract/amount';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/tables';
import { findProfileIdByRemittance } from '../../../deposits/depositReferences';
import { receiveDeposit } from '../../../incoming/deposits';
import { parseIsoIdentifier } from '../iso20022/identifiers';
import { findPayout } from '../payouts/payoutRecords';
import { settlePayout, toFailureReason } from '../payouts/settlePayout';
import type { Booking, BookingAction } from './Booking';
import { hasSimilarBooking } from './bookingRecords';
import { createHoldAction } from './createHoldAction';

async function matchReturn(
  database: Database,
  booking: Booking,
): Promise<BookingAction> {
  const payout = await findPayout(
    database,
    parseIsoIdentifier(booking.endToEndId),
  );
  const isReturnable =
    payout?.status === 'pending' || payout?.status === 'completed';
  if (!isReturnable || !new Decimal(payout.amount).eq(booking.amount)) {
    return createHoldAction(booking, 'unmatched_return');
  }
  return {
    profileId: payout.profileId,
    async apply(ledger) {
      await settlePayout(ledger, payout, {
        status: 'reversed',
        reason: toFailureReason(booking.returnCode),
      });
      return 'returned';
    },
  };
}

/** A holder's own IBAN decides, even if the text has another holder's reference. */
async function matchDeposit(
  context: ServerContext,
  booking: Booking,
): Promise<BookingAction> {
  const { database } = context;
  const { key, amount, entry, debtor, creditor, remittance = '' } = booking;
  if (entry.isReferenceReused || (await hasSimilarBooking(context, booking))) {
    return createHoldAction(booking, 'possible_duplicate');
  }
  const ownIban = creditor.iban
    ? await database
        .selectFrom('ibans')
        .select(['profileId', 'status'])
        .where('iban', '=', creditor.iban)
        .executeTakeFirst()
    : undefined;
  if (ownIban?.status === 'closed') {
    return createHoldAction(booking, 'closed_account');
  }
  const profileId =
    ownIban?.profileId ??
    (await findProfileIdByRemittance(database, remittance));
  if (!profileId) {
    return createHoldAction(booking, 'unknown_recipient');
  }
  return {
    profileId,
    async apply(ledger) {
      await receiveDeposit(ledger, {
        rail: 'SEPA',
        key,
        profileId,
        currency: 'EUR',
        amount,
        counterparty: debtor.name,
        externalRef: entry.bankReference,
      });
      return 'credited';
    },
  };
}

export function matchCredit(
  context: ServerContext,
  booking: Booking,
): Promise<BookingAction> {
  return booking.isReturn
    ? matchReturn(context.database, booking)
    : matchDeposit(context, booking);
}
