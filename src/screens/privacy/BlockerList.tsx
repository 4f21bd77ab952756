import type { DeletionBlocker } from '@orilla/contract/deletion';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CurrencyIcon from '../../components/CurrencyIcon';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { getTransactionTitle } from '../../components/transactions/getTransactionTitle';
import { useOpenCard } from '../../hooks/cards/useOpenCard';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import BalanceBlockerRow from './BalanceBlockerRow';

interface BlockerListProps {
  blockers: DeletionBlocker[];
}

export default function BlockerList({
  blockers,
}: BlockerListProps): ReactElement {
  const { t } = useTranslation(['privacy', 'wallets']);
  const { t: translateActivity } = useTranslation('activity');
  const { navigate } = useNavigation();
  const { formatAmount } = useAmountFormat();
  const openCard = useOpenCard();

  function renderBlocker(blocker: DeletionBlocker): ReactElement {
    switch (blocker.kind) {
      case 'balance':
        return <BalanceBlockerRow key={blocker.currency} blocker={blocker} />;
      case 'debt': {
        const { currency, amount } = blocker;
        return (
          <ListRow
            key={currency}
            left={<CurrencyIcon currency={currency} />}
            title={t(`wallets:titles.${currency}`)}
            subtitle={t('blockers.debt', {
              amount: formatAmount(amount, currency),
            })}
            onPress={() => navigate('Deposit', { currency, amount })}
          />
        );
      }
      case 'card':
        return (
          <ListRow
            key={blocker.cardId}
            icon="credit-card-outline"
            title={t('blockers.cardTitle', { last4: blocker.last4 })}
            subtitle={t('blockers.card')}
            onPress={() => openCard(blocker.cardId)}
          />
        );
      case 'pending': {
        const { transaction } = blocker;
        return (
          <ListRow
            key={transaction.id}
            icon="clock-outline"
            title={getTransactionTitle(transaction, translateActivity)}
            subtitle={t('blockers.pending')}
            onPress={() =>
              navigate('Receipt', { transactionId: transaction.id })
            }
          />
        );
      }
    }
  }

  return <ListGroup>{blockers.map(renderBlocker)}</ListGroup>;
}
