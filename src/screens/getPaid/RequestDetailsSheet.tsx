import {
  isStablecoin,
  STABLECOIN_NETWORKS,
  type Currency,
  type Network,
} from '@orilla/contract/currency';
import { getNetworkLabel } from '@orilla/contract/depositFields';
import {
  MAX_REQUEST_NOTE_LENGTH,
  paymentRequestRoutes,
  REQUEST_VALIDITY_DAYS,
} from '@orilla/contract/paymentRequests';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import PillSwitch from '../../components/PillSwitch';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface RequestDetailsSheetProps {
  visible: boolean;
  currency: Currency;
  amount: string;
  /** Called once the sheet has closed. */
  onCreated(requestId: string): void;
  onClose(): void;
}

export default function RequestDetailsSheet({
  visible,
  currency,
  amount,
  onCreated,
  onClose,
}: RequestDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['getPaid', 'deposit']);
  const { formatAmount } = useAmountFormat();
  const [note, setNote] = useState('');
  const [selectedNetwork, setSelectedNetwork] = useState<Network>();
  const networks = isStablecoin(currency) ? STABLECOIN_NETWORKS[currency] : [];
  const network =
    networks.find(value => value === selectedNetwork) ?? networks[0];
  const mutation = useApiMutation(paymentRequestRoutes.createPaymentRequest, {
    invalidates: [paymentRequestRoutes.listPaymentRequests.path],
    onSuccess: onClose,
  });

  function createRequest(): void {
    const singleLineNote = note.replace(/\s+/g, ' ').trim();
    mutation.mutate({
      body: { currency, network, amount, note: singleLineNote || undefined },
    });
  }

  return (
    <Sheet
      visible={visible || mutation.isPending}
      title={t('form.detailsTitle', { amount: formatAmount(amount, currency) })}
      onClose={onClose}
      onHidden={() =>
        mutation.data ? onCreated(mutation.data.id) : mutation.reset()
      }
      footer={
        <Button
          label={t('form.create')}
          loading={mutation.isPending || mutation.isSuccess}
          onPress={createRequest}
        />
      }
    >
      {network && networks.length > 1 && (
        <PillSwitch<Network>
          label={t('deposit:fields.network')}
          options={networks.map(value => ({
            value,
            label: getNetworkLabel(value),
          }))}
          value={network}
          onChange={setSelectedNetwork}
        />
      )}
      <TextField
        label={t('form.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REQUEST_NOTE_LENGTH}
      />
      <Text variant="caption" color="muted">
        {t('form.visibility', { days: REQUEST_VALIDITY_DAYS })}
      </Text>
      {mutation.error && (
        <Notice tone="error" message={getErrorMessage(mutation.error)} />
      )}
    </Sheet>
  );
}
