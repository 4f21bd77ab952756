import { Decimal } from '@orilla/contract/amount';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/tables';
import { findDeposit } from '../../../incoming/depositRecords';
import { applyRecall } from '../../../incoming/deposits';
import type { IncomingDepositRow } from '../../../incoming/tables';
import { getTransactionRow } from '../../../ledger/posting';
import type { Ledger } from '../../../ledger/withLedger';
import { releaseFromSuspense } from '../../../suspense/releaseFromSuspense';
import { parseIsoIdentifier } from '../iso20022/identifiers';
import { findPayout } from '../payouts/payoutRecords';
import { settlePayout } from '../payouts/settlePayout';
import type { Booking, BookingAction } from './Booking';
import { findRecalledKey } from './bookingRecords';
import { createHoldAction } from './createHoldAction';

/** Returns false if the money is neither with its holder nor in suspense any more. */
async function reverseCredit(
  ledger: Ledger,
  deposit: IncomingDepositRow,
): Promise<boolean> {
  if (!deposit.transactionId) {
    return releaseFromSuspense(ledger, deposit, 'recalled');
  }
  const transaction = await getTransactionRow(ledger, deposit.transactionId);
  return (await applyRecall(ledger, deposit.rail, transaction)) !== undefined;
}

async function matchRecall(
  context: ServerContext,
  booking: Booking,
): Promise<BookingAction> {
  const holdAction = createHoldAction(booking, 'unmatched_recall');
  const key = await findRecalledKey(context, booking);
  const deposit =
    key && (await findDeposit(context.database, { rail: 'SEPA', key }));
  if (!deposit) {
    return holdAction;
  }
  return {
    profileId: deposit.profileId,
    apply: async ledger =>
      (await reverseCredit(ledger, deposit))
        ? 'recalled'
        : holdAction.apply(ledger),
  };
}

async function matchPayout(
  database: Database,
  booking: Booking,
): Promise<BookingAction> {
  const payout = await findPayout(
    database,
    parseIsoIdentifier(booking.endToEndId),
  );
  if (
    !payout ||
    payout.status === 'failed' ||
    !new Decimal(payout.amount).neg().eq(booking.amount)
  ) {
    return createHoldAction(booking, 'unmatched_debit');
  }
  if (payout.isDebited) {
    return createHoldAction(booking, 'possible_duplicate');
  }
  return {
    profileId: payout.profileId,
    async apply(ledger) {
      await ledger.database
        .updateTable('sepaPayouts')
        .set({ isDebited: true })
        .where('id', '=', payout.id)
        .execute();
      await settlePayout(ledger, payout, {
        status: 'completed',
        externalRef: booking.entry.bankReference,
      });
      return 'completed';
    },
  };
}

export function matchDebit(
  context: ServerContext,
  booking: Booking,
): Promise<BookingAction> {
  return booking.isReturn
    ? matchRecall(context, booking)
    : matchPayout(context.database, booking);
}
