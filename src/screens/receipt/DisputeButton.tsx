import type { Receipt } from '@orilla/contract/transactions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { isOutgoing, isVoided } from '../../utils/transactions';

interface DisputeButtonProps {
  receipt: Receipt;
}

/** Renders nothing unless the receipt is a card payment that is or can be disputed. */
export default function DisputeButton({
  receipt,
}: DisputeButtonProps): ReactElement | null {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const { id, cardPayment } = receipt;
  const ticketId = cardPayment?.disputeTicketId;

  if (ticketId) {
    return (
      <Button
        variant="secondary"
        label={t('dispute.view')}
        onPress={() => navigate('Ticket', { ticketId })}
      />
    );
  }
  if (!cardPayment || !isOutgoing(receipt) || isVoided(receipt)) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      label={t('dispute.action')}
      onPress={() =>
        navigate('Dispute', {
          transactionId: id,
          merchantName: cardPayment.merchant.name,
        })
      }
    />
  );
}
