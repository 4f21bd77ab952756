import {
  Decimal,
  hasValidPrecision,
  MAX_INTEGER_DIGITS,
} from '@orilla/contract/amount';
import { DECIMAL_PLACES, type Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import type { WalletState } from './account';

const AMOUNT_UPPER_BOUND = new Decimal(`1e${MAX_INTEGER_DIGITS}`);

export function assertValidPrecision(amount: string, currency: Currency): void {
  if (!hasValidPrecision(amount, currency)) {
    const decimalPlaces = DECIMAL_PLACES[currency];
    throw new ApiError(
      'amount_precision',
      `${currency} amounts have at most ${decimalPlaces} decimal places`,
      { currency, decimalPlaces },
    );
  }
}

export function assertStorableAmount(amount: string | Decimal): void {
  if (AMOUNT_UPPER_BOUND.lte(amount)) {
    throw new ApiError(
      'amount_too_large',
      `Amounts and balances have at most ${MAX_INTEGER_DIGITS} integer digits`,
    );
  }
}

export function assertCreditFits(wallet: WalletState, amount: string): void {
  assertStorableAmount(new Decimal(wallet.balance).plus(amount));
}
