import { DECLINE_TEXTS } from '@orilla/contract/cardDeclineTexts';
import {
  getMerchantCategory,
  type MerchantCategory,
} from '@orilla/contract/cardPayments';
import type { CardTransaction } from '@orilla/contract/cards';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Badge from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import MoneyRow from '../../components/MoneyRow';
import RoundIcon from '../../components/RoundIcon';
import Text from '../../components/Text';
import TransactionAmount from '../../components/transactions/TransactionAmount';
import { STATUS_ICONS } from '../../components/transactions/transactionIcons';
import TransactionStatusBadge from '../../components/transactions/TransactionStatusBadge';
import { useMerchantAmount } from '../../hooks/cards/useMerchantAmount';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { isVoided } from '../../utils/transactions';

const CATEGORY_ICONS: Record<MerchantCategory, IconName> = {
  airline: 'airplane',
  hotel: 'bed-outline',
  transport: 'train',
  groceries: 'cart-outline',
  fuel: 'gas-station-outline',
  dining: 'silverware-fork-knife',
  cash: 'cash',
  other: 'shopping-outline',
};

interface CardTransactionRowProps {
  transaction: CardTransaction;
  style?: StyleProp<ViewStyle>;
}

function CardTransactionRow({
  transaction,
  style,
}: CardTransactionRowProps): ReactElement {
  const { id, status, currency, createdAt, cardPayment } = transaction;
  const { merchant, merchantCurrency, declineReason } = cardPayment;
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const language = useLanguage();
  const { formatDay } = useDateFormat();
  const merchantAmount = useMerchantAmount(cardPayment);
  const hideBalances = usePreferencesStore(state => state.hideBalances);
  const icon = isVoided(transaction)
    ? STATUS_ICONS[status]
    : { icon: CATEGORY_ICONS[getMerchantCategory(merchant)] };

  function renderDetail(): ReactElement {
    if (declineReason) {
      const [cause] = DECLINE_TEXTS[language][declineReason];
      return <Badge tone="error" label={t('declined', { cause })} />;
    }
    return status === 'completed' ? (
      <Text variant="caption" color="muted">
        {formatDay(createdAt)}
      </Text>
    ) : (
      <TransactionStatusBadge transaction={transaction} />
    );
  }

  return (
    <MoneyRow
      icon={<RoundIcon {...icon} />}
      title={merchant.name}
      amount={<TransactionAmount transaction={transaction} />}
      detail={renderDetail()}
      amountDetail={
        merchantCurrency !== currency &&
        !declineReason &&
        !hideBalances && (
          <Text variant="caption" color="muted">
            {merchantAmount}
          </Text>
        )
      }
      onPress={() => navigate('Receipt', { transactionId: id })}
      style={style}
    />
  );
}

export default memo(CardTransactionRow);
