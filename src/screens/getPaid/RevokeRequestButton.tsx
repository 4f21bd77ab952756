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

interface RevokeRequestButtonProps {
  request: PaymentRequest;
}

export default function RevokeRequestButton({
  request: { id, status, url },
}: RevokeRequestButtonProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const mutation = useApiMutation(paymentRequestRoutes.revokePaymentRequest, {
    invalidates: [paymentRequestRoutes.listPaymentRequests.path],
    onSuccess: closeSheet,
  });
  const action = status === 'paid' ? 'revokeLink' : 'cancelRequest';

  return (
    <>
      {url !== null && (
        <Button
          variant="text"
          label={t(`${action}.action`)}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.action`)}
        cancelLabel={t('keep')}
        loading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={() => mutation.mutate({ params: { id } })}
        onClose={closeSheet}
        onHidden={mutation.reset}
      />
    </>
  );
}
