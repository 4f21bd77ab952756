import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { Currency } from '@orilla/contract/currency';
import type { ConversionTerms } from './ConversionTerms';

/** A send may convert from another wallet; a withdrawal may not. */
export type PayoutKind = 'send' | 'withdrawal';

export interface PayoutPrefill {
  kind: PayoutKind;
  beneficiary: Beneficiary;
  /** The wallet that pays for a send. */
  sourceCurrency?: Currency;
  /** In the beneficiary's currency. */
  amount?: string;
}

export interface PayoutDraft {
  kind: PayoutKind;
  beneficiary: Beneficiary;
  terms: ConversionTerms;
}
