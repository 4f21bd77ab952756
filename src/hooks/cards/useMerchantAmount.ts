import { formatDecimal } from '@orilla/contract/amountFormat';
import type { CardPayment } from '@orilla/contract/cardPayments';
import { currencySchema } from '@orilla/contract/currency';
import { useAmountFormat } from '../useAmountFormat';

/** Formats what the merchant charged, which can be in any currency: `JPY 4,800`. */
export function useMerchantAmount({
  merchantAmount,
  merchantCurrency,
}: CardPayment): string {
  const { formatAmount, separators } = useAmountFormat();
  const walletCurrency = currencySchema.safeParse(merchantCurrency).data;
  return walletCurrency
    ? formatAmount(merchantAmount, walletCurrency)
    : `${merchantCurrency}\u00a0${formatDecimal(merchantAmount, separators)}`;
}
