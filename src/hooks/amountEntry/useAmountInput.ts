import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { useState } from 'react';
import { EMPTY_KEYPAD_TEXT, truncateFraction } from '../../utils/keypadText';

export interface AmountInput {
  currency: Currency;
  /** What has been typed, such as `12.`. */
  text: string;
  /** The positive amount with the currency's full places, or null while it is zero. */
  amount: string | null;
  editText(edit: (text: string) => string): void;
  setAmount(amount: string | null): void;
}

function toKeypadText(amount: string | null): string {
  if (amount === null) {
    return EMPTY_KEYPAD_TEXT;
  }
  // 12.500000 becomes 12.50, and 12.00 becomes 12.
  return new Decimal(amount).toFixed().replace(/\.\d$/, '$&0');
}

/** The state behind `AmountEntry`. */
export function useAmountInput(
  currency: Currency,
  initialAmount: string | null = null,
): AmountInput {
  const [storedText, setStoredText] = useState(() =>
    toKeypadText(initialAmount),
  );
  const text = truncateFraction(storedText, currency);
  const value = new Decimal(text);

  return {
    currency,
    text,
    amount: value.gt('0') ? toAmountString(value, currency) : null,
    editText: edit =>
      setStoredText(previousText =>
        edit(truncateFraction(previousText, currency)),
      ),
    setAmount: amount => setStoredText(toKeypadText(amount)),
  };
}
