import type { Locale } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import type { WalletStatus } from '@orilla/contract/wallets';
import type { GeneratedAlways } from 'kysely';

export interface WalletsTable {
  id: string;
  profileId: string;
  currency: Currency;
  /** Maintained by a trigger on `journal_entries`. */
  balance: GeneratedAlways<string>;
  /** Maintained by a trigger on `transactions`. */
  heldAmount: GeneratedAlways<string>;
}

export interface WalletRestrictionRow {
  id: string;
  profileId: string | null;
  currency: Currency;
  status: Exclude<WalletStatus, 'active'>;
  message: Record<Locale, string>;
  startsAt: Date;
  expectedEndAt: Date | null;
  endedAt: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    wallets: WalletsTable;
    walletRestrictions: WalletRestrictionRow;
  }
}
