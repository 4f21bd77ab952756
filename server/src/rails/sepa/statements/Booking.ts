import type { FileOutcome } from '@orilla/contract/staff/bankFiles';
import type { Ledger } from '../../../ledger/withLedger';
import type { AccountReport } from '../iso20022/readBankMessage';
import type { Entry, EntryDetail } from '../iso20022/readEntry';

/** An entry with the key that identifies it in every file that reports it. */
export interface KeyedEntry extends Entry {
  key: string;
  messageType: AccountReport['messageType'];
  /** An earlier entry of the statement has the same bank reference, date and amount. */
  isReferenceReused: boolean;
}

/** One payment of an entry. */
export interface Booking extends Omit<EntryDetail, 'money'> {
  key: string;
  /** In euros, and negative for a debit. */
  amount: string;
  entry: KeyedEntry;
}

/** What a booking does to the ledger. `apply` runs with the holder `profileId` locked. */
export interface BookingAction {
  profileId?: string | null;
  apply(ledger: Ledger): Promise<FileOutcome>;
}
