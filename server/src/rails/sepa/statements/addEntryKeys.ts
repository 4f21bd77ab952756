import type { AccountReport } from '../iso20022/readBankMessage';
import type { Statement } from '../iso20022/readStatement';
import type { KeyedEntry } from './Booking';

/**
 * Banks reuse their references, even within a statement, so a key also has the entry's date, amount
 * and occurrence. An entry without a reference is identified by the statement page that holds it.
 */
export function addEntryKeys(
  { id, pageNumber = '1', account, entries }: Statement,
  messageType: AccountReport['messageType'],
): KeyedEntry[] {
  const occurrenceCounts = new Map<string, number>();
  return entries.map(entry => {
    const { bankReference, bookingDate, amount, isBooked } = entry;
    const reference = bankReference ?? `statement:${id}:${pageNumber}`;
    const prefix = [account, reference, bookingDate, amount].join('/');
    const occurrence = occurrenceCounts.get(prefix) ?? 0;
    if (isBooked) {
      occurrenceCounts.set(prefix, occurrence + 1);
    }
    return {
      ...entry,
      key: `${prefix}/${occurrence}`,
      messageType,
      isReferenceReused: bankReference !== undefined && occurrence > 0,
    };
  });
}
