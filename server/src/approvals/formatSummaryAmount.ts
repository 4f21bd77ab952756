import { formatAmount } from '@orilla/contract/amountFormat';
import type { Currency } from '@orilla/contract/currency';

/** Staff in any region read these the same way. */
const NEUTRAL_SEPARATORS = {
  decimalSeparator: '.',
  groupingSeparator: '\u202f',
};

export function formatSummaryAmount(
  amount: string,
  currency: Currency,
): string {
  return formatAmount(amount, currency, NEUTRAL_SEPARATORS);
}
