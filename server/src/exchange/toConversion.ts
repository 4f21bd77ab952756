import { toAmountString } from '@orilla/contract/amount';
import type { Conversion } from '@orilla/contract/transactions';
import type { ConversionColumns } from './tables';

export function toConversion(row: ConversionColumns): Conversion {
  return {
    from: row.fromCurrency,
    to: row.toCurrency,
    fromAmount: toAmountString(row.fromAmount, row.fromCurrency),
    toAmount: toAmountString(row.toAmount, row.toCurrency),
    rate: row.rate,
    fee: toAmountString('0', row.fromCurrency),
  };
}
