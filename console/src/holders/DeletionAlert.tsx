import { Alert } from '@mui/material';
import type { Holder } from '@orilla/contract/staff/holders';
import type { ReactElement } from 'react';
import { formatDateTime } from '../format';

interface DeletionAlertProps {
  holder: Holder;
}

export default function DeletionAlert({
  holder: { deletionRequestedAt, erasureDueAt },
}: DeletionAlertProps): ReactElement | null {
  if (!deletionRequestedAt) {
    return null;
  }
  return (
    <Alert severity="warning">
      Asked for deletion on {formatDateTime(deletionRequestedAt)}.{' '}
      {erasureDueAt
        ? `Personal data will be erased on ${formatDateTime(erasureDueAt)}, unless the holder withdraws the request or money arrives.`
        : 'It goes ahead once the account is empty and the holder confirms.'}
    </Alert>
  );
}
