import { Decimal } from '@orilla/contract/amount';
import { formatDecimal } from '@orilla/contract/amountFormat';
import { SEPARATORS } from '../format';

/** Keeps every significant digit, and at least two decimals. */
export function formatPrice(unitsPerEuro: string): string {
  const [integer, fraction = ''] = new Decimal(unitsPerEuro)
    .toFixed()
    .split('.');
  return formatDecimal(`${integer}.${fraction.padEnd(2, '0')}`, SEPARATORS);
}
