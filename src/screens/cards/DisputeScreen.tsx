import { cardRoutes } from '@orilla/contract/cards';
import { transactionRoutes } from '@orilla/contract/transactions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FreezeCardsRow from '../../components/cards/FreezeCardsRow';
import DiscardGuard from '../../components/DiscardGuard';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';

const REASONS = [
  'unrecognized',
  'wrongAmount',
  'duplicate',
  'notReceived',
  'other',
] as const;
const MAX_DETAILS_LENGTH = 3000;

export default function DisputeScreen({
  route,
  navigation,
}: ScreenProps<'Dispute'>): ReactElement {
  const { transactionId, merchantName } = route.params;
  const { t } = useTranslation('cards');
  const [selectedReason, setSelectedReason] =
    useState<(typeof REASONS)[number]>();
  const [details, setDetails] = useState('');
  const dispute = useApiMutation(cardRoutes.disputePayment, {
    invalidates: [transactionRoutes.listTransactions.path],
  });

  function submitDispute(): void {
    const summary = t('dispute.summary', {
      merchantName,
      reason: t(`dispute.reasons.${selectedReason ?? 'other'}`),
    });
    dispute.mutate(
      {
        params: { id: transactionId },
        body: { message: `${summary}\n\n${details}` },
      },
      {
        onSuccess: ({ ticketId }) => navigation.replace('Ticket', { ticketId }),
      },
    );
  }

  return (
    <Screen
      title={t('dispute.title')}
      footer={
        <>
          {dispute.error && (
            <Notice tone="error" message={getErrorMessage(dispute.error)} />
          )}
          <Button
            label={t('dispute.submit')}
            disabled={!selectedReason}
            loading={dispute.isPending}
            onPress={submitDispute}
          />
        </>
      }
    >
      <Text role="heading" variant="heading">
        {t('dispute.question', { merchantName })}
      </Text>
      <ListGroup>
        {REASONS.map(reason => (
          <ListRow
            key={reason}
            title={t(`dispute.reasons.${reason}`)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      {selectedReason === 'unrecognized' && (
        <ListGroup>
          <FreezeCardsRow />
        </ListGroup>
      )}
      <TextField
        label={t('dispute.details')}
        hint={t('dispute.hint')}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
      <DiscardGuard isDirty={details !== ''} />
    </Screen>
  );
}
