import { trackingRoutes } from '@orilla/contract/tracking';
import { transactionRoutes } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useShareText } from '../../hooks/useShareText';
import { showErrorToast } from '../../utils/showErrorToast';

interface ShareTrackingButtonProps {
  transactionId: string;
}

export default function ShareTrackingButton({
  transactionId,
}: ShareTrackingButtonProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const shareText = useShareText();
  const mutation = useApiMutation(trackingRoutes.ensureTrackingLink, {
    invalidates: [transactionRoutes.listTransactions.path],
    onError: error => showErrorToast(error),
  });

  function shareLink(): void {
    mutation.mutate(
      { params: { id: transactionId } },
      { onSuccess: ({ url }) => shareText(t('tracking.shareText', { url })) },
    );
  }

  return (
    <Button
      variant="secondary"
      label={t('tracking.share')}
      loading={mutation.isPending}
      onPress={shareLink}
    />
  );
}
