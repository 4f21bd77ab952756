import { trackingRoutes } from '@orilla/contract/tracking';
import { transactionRoutes, type Receipt } from '@orilla/contract/transactions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface RevokeTrackingRowProps {
  receipt: Receipt;
}

/** Shows only while the payment has a tracking link. */
export default function RevokeTrackingRow({
  receipt: { id, hasTrackingLink },
}: RevokeTrackingRowProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const mutation = useApiMutation(trackingRoutes.revokeTrackingLink, {
    invalidates: [transactionRoutes.listTransactions.path],
    onSuccess: closeSheet,
  });

  return (
    <>
      {hasTrackingLink && (
        <ListGroup>
          <ListRow
            icon="link-variant-off"
            title={t('tracking.revoke')}
            subtitle={t('tracking.visibility')}
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('revokeLink.title')}
        message={t('revokeLink.message')}
        confirmLabel={t('revokeLink.action')}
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
