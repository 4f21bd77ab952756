import { hasValidPrecision } from '@orilla/contract/amount';
import type { Database } from '../../../database/tables';
import { negateAmount } from '../../../ledger/journal';
import { parseIsoIdentifier, toIsoIdentifier } from '../iso20022/identifiers';
import type { EntryDetail } from '../iso20022/readEntry';
import { sumAmounts } from '../iso20022/readStatement';
import type { Money } from '../iso20022/values';
import { listBatchPayouts } from '../payouts/payoutRecords';
import type { Booking, KeyedEntry } from './Booking';

const EMPTY_DETAIL: EntryDetail = { debtor: {}, creditor: {}, isReturn: false };

export function isEuroCents({ currency, amount }: Money): boolean {
  return currency === 'EUR' && hasValidPrecision(amount, 'EUR');
}

/** The key of the booking that stands for a whole entry whose payments are not known. */
export function getTotalKey(entry: KeyedEntry): string {
  return `${entry.key}/total`;
}

export function isTotal({ key, entry }: Booking): boolean {
  return key === getTotalKey(entry);
}

/** Returns undefined unless `details` account for the entry's amount exactly. */
function toBookings(
  entry: KeyedEntry,
  details: EntryDetail[],
): Booking[] | undefined {
  const bookings: Booking[] = [];
  for (const [index, { money, ...detail }] of details.entries()) {
    if (!money || !isEuroCents(money) || money.amount === '0') {
      return undefined;
    }
    bookings.push({
      ...detail,
      key: `${entry.key}/${index}`,
      amount: money.amount,
      isReturn: detail.isReturn || entry.isReturn,
      entry,
    });
  }
  return sumAmounts(bookings).eq(entry.amount) ? bookings : undefined;
}

function getStatedDetails({
  details,
  isBatch,
  currency,
  amount,
  description,
}: KeyedEntry): EntryDetail[] {
  const [detail] = details;
  if (!detail || details.length > 1 || isBatch) {
    return details;
  }
  // An only detail can state the amount in the sender's currency, or none.
  const money =
    detail.money?.currency === currency ? detail.money : { currency, amount };
  return [{ ...detail, money, remittance: detail.remittance ?? description }];
}

/** Some banks debit one of our batches as a single amount, less the payments that they rejected. */
async function getBatchDetails(
  database: Database,
  entry: KeyedEntry,
): Promise<EntryDetail[]> {
  if (entry.details.some(detail => detail.endToEndId)) {
    return [];
  }
  const payouts = await listBatchPayouts(
    database,
    parseIsoIdentifier(entry.batchReference),
  );
  return payouts
    .filter(payout => payout.status !== 'failed')
    .map(({ id, amount }) => ({
      ...EMPTY_DETAIL,
      endToEndId: toIsoIdentifier(id),
      money: { currency: 'EUR', amount: negateAmount(amount) },
    }));
}

/** Returns bookings that add up to the entry's amount: its payments, or else one total. */
export async function splitEntry(
  database: Database,
  entry: KeyedEntry,
): Promise<Booking[]> {
  const statedDetails = getStatedDetails(entry);
  const total: Booking = {
    ...EMPTY_DETAIL,
    remittance: entry.description,
    ...(statedDetails.length === 1 && statedDetails[0]),
    key: getTotalKey(entry),
    amount: entry.amount,
    entry,
  };
  return (
    toBookings(entry, await getBatchDetails(database, entry)) ??
    toBookings(entry, statedDetails) ?? [total]
  );
}
