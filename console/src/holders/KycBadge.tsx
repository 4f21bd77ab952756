import type { KycStatus } from '@orilla/contract/profile';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

const LABELS: Record<KycStatus, string> = {
  none: 'Not verified',
  pending: 'In review',
  approved: 'Verified',
  rejected: 'Rejected',
};

interface KycBadgeProps {
  status: KycStatus;
}

export default function KycBadge({ status }: KycBadgeProps): ReactElement {
  return <StatusBadge status={status} label={LABELS[status]} />;
}
