import { formatDecimal, formatRate } from '@orilla/contract/amountFormat';
import type { Receipt } from '@orilla/contract/transactions';
import {
  formatDateTime,
  formatEnumValue,
  formatMoney,
  SEPARATORS,
} from '../format';
import { formatCardName } from './formatCardName';

export function getCardPaymentDetails({
  cardPayment: payment,
  currency,
}: Receipt): Record<string, string | null> | undefined {
  if (!payment) {
    return undefined;
  }
  const { merchant, billingCurrency, rate, declineReason, holdExpiresAt } =
    payment;
  return {
    Card: formatCardName(payment),
    'Decline reason': declineReason && formatEnumValue(declineReason),
    Channel: formatEnumValue(payment.channel),
    'Merchant country': merchant.country,
    'Merchant category code': merchant.categoryCode,
    'Merchant amount': `${payment.merchantCurrency} ${formatDecimal(payment.merchantAmount, SEPARATORS)}`,
    Billed: formatMoney(payment.billingAmount, billingCurrency),
    Rate:
      currency === billingCurrency
        ? null
        : formatRate({ from: currency, to: billingCurrency, rate }, SEPARATORS),
    'Hold expires': holdExpiresAt && formatDateTime(holdExpiresAt),
  };
}
