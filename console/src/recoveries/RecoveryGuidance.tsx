import { Alert } from '@mui/material';
import type { Recovery } from '@orilla/contract/staff/recoveries';
import type { ReactElement } from 'react';
import { formatDateTime } from '../format';

function getInstruction({ profileId, firstCheckPhotos }: Recovery): string {
  if (!profileId) {
    return 'No account has this e-mail address. Rejecting the request erases its photos.';
  }
  return firstCheckPhotos
    ? 'Approve only if the new photos show the same person as the first check.'
    : 'This holder has no approved identity check. Two staff members must each compare the passport with the selfie and the profile.';
}

interface RecoveryGuidanceProps {
  recovery: Recovery;
}

export default function RecoveryGuidance({
  recovery,
}: RecoveryGuidanceProps): ReactElement {
  const { status, effectiveAt, refusedRequestCount } = recovery;

  return (
    <>
      {status === 'pending' && (
        <Alert severity="info">{getInstruction(recovery)}</Alert>
      )}
      {status === 'approved' && effectiveAt && (
        <Alert severity="info">
          Takes effect on {formatDateTime(effectiveAt)}, unless the holder
          cancels it.
        </Alert>
      )}
      {refusedRequestCount > 0 && (
        <Alert severity="warning">
          Other requests for this account that were rejected or cancelled:{' '}
          {refusedRequestCount}.
        </Alert>
      )}
    </>
  );
}
