import { DECIMAL_PLACES, type Currency } from '@orilla/contract/currency';

export function formatAmount(amount: string, currency: Currency): string {
  const digits = new Intl.NumberFormat('en', {
    minimumFractionDigits: 2,
    maximumFractionDigits: DECIMAL_PLACES[currency],
  }).format(amount as Intl.StringNumericLiteral);
  return `${digits} ${currency}`;
}
