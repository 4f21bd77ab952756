import { Decimal } from '@orilla/contract/amount';
import type { Transaction } from '@orilla/contract/transactions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAmountFormat } from '../hooks/useAmountFormat';
import { useIsRouteOpen } from '../hooks/useIsRouteOpen';
import { usePreferencesStore } from '../stores/preferencesStore';
import type { Tone } from '../theme';
import { showToast } from '../utils/showToast';
import {
  getTransactionNotice,
  type TransactionNotice,
} from './getTransactionNotice';

const NOTICE_TONES: Record<TransactionNotice, Tone> = {
  received: 'success',
  incoming: 'info',
  queued: 'info',
  delivered: 'success',
  failed: 'error',
  reversed: 'warning',
};

export function useTransactionToast(): (transaction: Transaction) => void {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const isRouteOpen = useIsRouteOpen();
  const { formatAmount } = useAmountFormat();
  const hideBalances = usePreferencesStore(state => state.hideBalances);

  return transaction => {
    const notice = getTransactionNotice(transaction);
    const { id, amount, currency, counterparty } = transaction;
    const params = { transactionId: id };
    if (!notice || isRouteOpen({ name: 'Receipt', params })) {
      return;
    }
    const amountText = hideBalances
      ? currency
      : formatAmount(new Decimal(amount).abs().toFixed(), currency, {
          precision: 'trimmed',
        });
    showToast({
      tone: NOTICE_TONES[notice],
      title: t(notice),
      message: counterparty ? `${amountText} · ${counterparty}` : amountText,
      onPress: () => navigation.navigate('Receipt', params),
    });
  };
}
