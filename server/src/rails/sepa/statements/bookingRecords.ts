import { computeKeyedHash } from '../../../auth/secrets';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/tables';
import { negateAmount } from '../../../ledger/journal';
import type { Settings } from '../../../settings';
import type { Booking, KeyedEntry } from './Booking';

type BookingContext = Pick<ServerContext, 'database' | 'settings'>;

const OTHER_MESSAGE_TYPES = {
  'camt.053': 'camt.054',
  'camt.054': 'camt.053',
} as const;

/** Identifies a payment by its content, for when two files give it different bank references. */
function computeFingerprint(
  settings: Settings,
  { entry, amount, debtor, endToEndId }: Booking,
): Buffer {
  return computeKeyedHash(settings, 'sepa-fingerprint', [
    entry.bookingDate ?? '',
    amount,
    debtor.iban ?? '',
    endToEndId ?? '',
  ]);
}

/** Senders choose end-to-end ids, so one identifies a payment only together with their account. */
function computeSenderKey(
  settings: Settings,
  iban?: string,
  endToEndId?: string,
): Buffer | null {
  return iban && endToEndId
    ? computeKeyedHash(settings, 'sepa-sender', [iban, endToEndId])
    : null;
}

/** Throws if the key exists, which rolls back the booking's effects in the same transaction. */
export async function insertBooking(
  { database, settings }: BookingContext,
  booking: Booking,
): Promise<void> {
  const { key, amount, entry, debtor, endToEndId } = booking;
  await database
    .insertInto('sepaBookings')
    .values({
      key,
      entryKey: entry.key,
      messageType: entry.messageType,
      amount,
      bookingDate: entry.bookingDate,
      bankReference: entry.bankReference,
      fingerprint: computeFingerprint(settings, booking),
      senderKey: computeSenderKey(settings, debtor.iban, endToEndId),
    })
    .execute();
}

export async function listBookedKeys(
  database: Database,
  entry: KeyedEntry,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('sepaBookings')
    .select('key')
    .where('entryKey', '=', entry.key)
    .execute();
  return new Set(rows.map(row => row.key));
}

/** Records that the other message type has reported the entry under the same key. */
export async function confirmEntry(
  database: Database,
  entry: KeyedEntry,
): Promise<void> {
  await database
    .updateTable('sepaBookings')
    .set({ isConfirmed: true })
    .where('entryKey', '=', entry.key)
    .where('messageType', '!=', entry.messageType)
    .execute();
}

/** Whether an earlier file may have reported `booking` under another key. */
export async function hasSimilarBooking(
  { database, settings }: BookingContext,
  booking: Booking,
): Promise<boolean> {
  const { bankReference, messageType } = booking.entry;
  const fingerprint = computeFingerprint(settings, booking);
  const bookings = database.selectFrom('sepaBookings').select('key').limit(1);
  const similarBookings = bankReference
    ? bookings
        .where('messageType', '=', OTHER_MESSAGE_TYPES[messageType])
        .where('isConfirmed', '=', false)
        .where(({ and, or }) =>
          or([
            and({ fingerprint }),
            and({ bankReference, amount: booking.amount }),
          ]),
        )
    : bookings.where('fingerprint', '=', fingerprint);
  return (await similarBookings.executeTakeFirst()) !== undefined;
}

/** Returns the key of the credit that `recall` takes back, if exactly one credit fits. */
export async function findRecalledKey(
  { database, settings }: BookingContext,
  recall: Booking,
): Promise<string | undefined> {
  const { amount, entry, debtor, creditor, endToEndId } = recall;
  // Banks differ on whether a return keeps the original parties' roles or swaps them.
  const senderKeys = [debtor, creditor].map(({ iban }) =>
    computeSenderKey(settings, iban, endToEndId),
  );
  const credits = await database
    .selectFrom('sepaBookings')
    .select('key')
    .where('amount', '=', negateAmount(amount))
    .where(({ eb, or }) =>
      or([
        eb('senderKey', 'in', senderKeys),
        eb('bankReference', '=', entry.bankReference ?? null),
      ]),
    )
    .limit(2)
    .execute();
  return credits.length === 1 ? credits[0]?.key : undefined;
}
