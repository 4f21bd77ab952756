import type { Transaction } from '@orilla/contract/transactions';
import type { TFunction } from 'i18next';

export function getTransactionTitle(
  { type, currency, counterparty }: Transaction,
  t: TFunction<'activity'>,
): string {
  if (counterparty === null) {
    return t(`types.${type}`);
  }
  // The counterparty of an exchange leg is the other currency.
  switch (type) {
    case 'exchange_out':
      return t('exchangeTitle', { from: currency, to: counterparty });
    case 'exchange_in':
      return t('exchangeTitle', { from: counterparty, to: currency });
    default:
      return counterparty;
  }
}
