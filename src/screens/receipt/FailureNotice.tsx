import type { Transaction } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { isOutgoing } from '../../utils/transactions';

interface FailureNoticeProps {
  transaction: Transaction;
}

/** Says why a transaction failed or was reversed, and where the money is now. */
export default function FailureNotice({
  transaction,
}: FailureNoticeProps): ReactElement {
  const { t } = useTranslation('receipt');
  const { failureReason, status, currency } = transaction;

  return (
    <Notice
      tone={status === 'failed' ? 'error' : 'info'}
      title={failureReason ? t(`failureReasons.${failureReason}`) : undefined}
      message={t(
        isOutgoing(transaction) ? 'fundsReturned' : 'fundsNotCredited',
        { currency },
      )}
    />
  );
}
