import type { RecoverySummary } from '@orilla/contract/staff/recoveries';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

interface RecoveryStatusBadgeProps {
  recovery: RecoverySummary;
}

export default function RecoveryStatusBadge({
  recovery: { status, firstApproverId },
}: RecoveryStatusBadgeProps): ReactElement {
  const needsSecondApproval = status === 'pending' && firstApproverId !== null;
  return (
    <StatusBadge
      status={status}
      label={needsSecondApproval ? 'Needs a second approval' : undefined}
    />
  );
}
