import type { Locale } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import type { JSONColumnType, Selectable } from 'kysely';

export interface StatedBalance {
  currency: Currency;
  amount: string;
  euroValue: string;
}

interface BalanceLettersTable {
  id: string;
  profileId: string;
  tokenHash: Buffer;
  locale: Locale;
  timeZone: string;
  iban: string | null;
  balances: JSONColumnType<StatedBalance[]>;
  createdAt: Date;
  expiresAt: Date;
}

export type BalanceLetterRow = Selectable<BalanceLettersTable>;

declare module '../database/tables' {
  interface Tables {
    balanceLetters: BalanceLettersTable;
  }
}
