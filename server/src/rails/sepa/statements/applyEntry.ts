import type { FileOutcome } from '@orilla/contract/staff/bankFiles';
import type { ServerContext } from '../../../context';
import { withLedger } from '../../../ledger/withLedger';
import { releaseFromSuspense } from '../../../suspense/releaseFromSuspense';
import { isDebit } from '../iso20022/readStatement';
import type { Booking, BookingAction, KeyedEntry } from './Booking';
import { confirmEntry, insertBooking, listBookedKeys } from './bookingRecords';
import { createHoldAction } from './createHoldAction';
import { matchCredit } from './matchCredit';
import { matchDebit } from './matchDebit';
import { getTotalKey, isTotal, splitEntry } from './splitEntry';

async function matchBooking(
  context: ServerContext,
  booking: Booking,
): Promise<BookingAction> {
  if (isTotal(booking)) {
    return createHoldAction(booking, 'missing_details');
  }
  return isDebit(booking)
    ? matchDebit(context, booking)
    : matchCredit(context, booking);
}

async function applyBooking(
  context: ServerContext,
  booking: Booking,
): Promise<FileOutcome> {
  const { profileId, apply } = await matchBooking(context, booking);
  return withLedger(context, profileId ? [profileId] : [], async ledger => {
    await insertBooking(ledger, booking);
    return apply(ledger);
  });
}

/** Returns false if staff have already resolved the total, which then stands for the payments. */
function removeTotal(context: ServerContext, key: string): Promise<boolean> {
  return withLedger(context, [], async ledger => {
    const isReleased = await releaseFromSuspense(
      ledger,
      { rail: 'SEPA', key },
      'superseded',
    );
    if (isReleased) {
      await ledger.database
        .deleteFrom('sepaBookings')
        .where('key', '=', key)
        .execute();
    }
    return isReleased;
  });
}

/** Returns the bookings still to apply. An entry is booked as a total or as payments, never both. */
async function mergeWithEarlierReports(
  context: ServerContext,
  entry: KeyedEntry,
  bookings: Booking[],
): Promise<Booking[]> {
  const bookedKeys = await listBookedKeys(context.database, entry);
  if (bookedKeys.size === 0) {
    return bookings;
  }
  await confirmEntry(context.database, entry);
  if (bookings.some(isTotal)) {
    return [];
  }
  const totalKey = getTotalKey(entry);
  if (bookedKeys.has(totalKey) && !(await removeTotal(context, totalKey))) {
    return [];
  }
  return bookings.filter(({ key }) => !bookedKeys.has(key));
}

/** Each payment commits by itself, so an interrupted import resumes where it stopped. */
export async function applyEntry(
  context: ServerContext,
  entry: KeyedEntry,
): Promise<FileOutcome[]> {
  const bookings = await splitEntry(context.database, entry);
  const newBookings = new Set(
    await mergeWithEarlierReports(context, entry, bookings),
  );
  const outcomes: FileOutcome[] = [];
  for (const booking of bookings) {
    outcomes.push(
      newBookings.has(booking)
        ? await applyBooking(context, booking)
        : 'repeated',
    );
  }
  return outcomes;
}
