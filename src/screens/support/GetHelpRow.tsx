import type { TicketTopic } from '@orilla/contract/tickets';
import type {
  Transaction,
  TransactionType,
} from '@orilla/contract/transactions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

const TOPICS_BY_TYPE: Record<TransactionType, TicketTopic> = {
  deposit: 'deposit',
  transfer_in: 'deposit',
  withdrawal: 'payment',
  transfer_out: 'payment',
  exchange_out: 'exchange',
  exchange_in: 'exchange',
  card_payment: 'card',
  atm: 'card',
  refund: 'card',
  bill: 'bill',
  topup: 'bill',
  adjustment: 'wallet',
};

interface GetHelpRowProps {
  transaction: Transaction;
}

export default function GetHelpRow({
  transaction,
}: GetHelpRowProps): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();

  return (
    <ListRow
      icon="lifebuoy"
      title={t('getHelp')}
      onPress={() =>
        navigation.navigate('NewTicket', {
          topic: TOPICS_BY_TYPE[transaction.type],
          transactionId: transaction.id,
        })
      }
    />
  );
}
