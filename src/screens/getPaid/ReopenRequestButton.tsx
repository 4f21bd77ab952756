import {
  paymentRequestRoutes,
  type PaymentRequest,
} from '@orilla/contract/paymentRequests';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface ReopenRequestButtonProps {
  request: PaymentRequest;
}

export default function ReopenRequestButton({
  request: { id, transactionId },
}: ReopenRequestButtonProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const mutation = useApiMutation(paymentRequestRoutes.reopenPaymentRequest, {
    invalidates: [paymentRequestRoutes.listPaymentRequests.path],
    onSuccess: closeSheet,
  });

  function reopenRequest(): void {
    if (transactionId !== null) {
      mutation.mutate({ params: { id }, body: { transactionId } });
    }
  }

  return (
    <>
      {transactionId !== null && (
        <Button
          variant="text"
          label={t('reopenRequest.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('reopenRequest.title')}
        message={t('reopenRequest.message')}
        confirmLabel={t('reopenRequest.confirm')}
        loading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={reopenRequest}
        onClose={closeSheet}
        onHidden={mutation.reset}
      />
    </>
  );
}
