import { Decimal } from '@orilla/contract/amount';
import {
  formatAmount,
  formatRate,
  formatRateValue,
  type AmountFormatOptions,
  type Separators,
} from '@orilla/contract/amountFormat';
import type { Currency } from '@orilla/contract/currency';
import type { TFunction } from 'i18next';
import { getNumberFormatSettings } from 'react-native-localize';

type AmountFormatter = (
  amount: string,
  currency: Currency,
  options?: AmountFormatOptions,
) => string;

export interface AmountFormat {
  separators: Separators;
  formatAmount: AmountFormatter;
  /** For screen readers: `minus 4,500.00 Argentine pesos`. */
  formatSpokenAmount: AmountFormatter;
  formatRate(quote: { from: string; to: string; rate: string }): string;
  formatRateValue(rate: string): string;
}

/** Formats amounts with the separators of the device's region, in any language. */
export function createAmountFormat(t: TFunction): AmountFormat {
  const separators = getNumberFormatSettings();

  const formatSpokenAmount: AmountFormatter = (amount, currency, options) => {
    const value = new Decimal(amount);
    const number = formatAmount(value.abs().toFixed(), currency, separators, {
      precision: options?.precision,
      showUnit: false,
    });
    const unsignedText = t(`spokenAmount.${currency}`, { number });
    if (value.lt('0')) {
      return t('spokenAmount.negative', { amount: unsignedText });
    }
    return options?.showSign
      ? t('spokenAmount.positive', { amount: unsignedText })
      : unsignedText;
  };

  return {
    separators,
    formatAmount: (amount, currency, options) =>
      formatAmount(amount, currency, separators, options),
    formatSpokenAmount,
    formatRate: quote => formatRate(quote, separators),
    formatRateValue: rate => formatRateValue(rate, separators),
  };
}
