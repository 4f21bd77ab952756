import type { CardPayment } from '@orilla/contract/cardPayments';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

interface DisputeRowProps {
  transactionId: string;
  payment: CardPayment;
}

export default function DisputeRow({
  transactionId,
  payment: { disputeTicketId: ticketId, merchant },
}: DisputeRowProps): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();

  return (
    <ListRow
      icon="flag-outline"
      title={t(ticketId ? 'dispute.view' : 'dispute.action')}
      onPress={() =>
        ticketId
          ? navigate('Ticket', { ticketId })
          : navigate('Dispute', { transactionId, merchantName: merchant.name })
      }
    />
  );
}
