import { transactionRoutes } from '@orilla/contract/transactions';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../../components/SelectSheet';
import { getTransactionTitle } from '../../components/transactions/getTransactionTitle';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useTransactions } from '../activity/useTransactions';
import { useAmountFormat } from '../useAmountFormat';
import { useApiQuery } from '../useApiQuery';
import { useDateFormat } from '../useDateFormat';

/** The recent transactions, after the one with `prefilledId`, which may be older. */
export function useTransactionOptions(
  prefilledId: string | undefined,
): SelectOption<string>[] {
  const { t } = useTranslation('activity');
  const { formatAmount } = useAmountFormat();
  const { formatDateTime } = useDateFormat();
  const hideBalances = usePreferencesStore(state => state.hideBalances);
  const { data: recent = [] } = useTransactions();
  const { data: prefilled } = useApiQuery(
    transactionRoutes.getReceipt,
    { params: { id: prefilledId ?? '' } },
    { enabled: prefilledId !== undefined },
  );
  const transactions = prefilled
    ? [prefilled, ...recent.filter(({ id }) => id !== prefilledId)]
    : recent;

  return transactions.map(transaction => {
    const { id, amount, currency, createdAt } = transaction;
    const amountText = hideBalances
      ? currency
      : formatAmount(amount, currency, { showSign: true });
    return {
      value: id,
      label: getTransactionTitle(transaction, t),
      description: `${amountText} · ${formatDateTime(createdAt)}`,
    };
  });
}
