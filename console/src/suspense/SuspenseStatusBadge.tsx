import type { SuspenseItem } from '@orilla/contract/staff/suspense';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

const TONES = {
  held: 'warning',
  awaiting_approval: 'info',
  returning: 'info',
  assigned: 'success',
  returned: 'success',
  written_off: 'neutral',
  dismissed: 'neutral',
  recalled: 'neutral',
  superseded: 'neutral',
} as const;

interface SuspenseStatusBadgeProps {
  item: SuspenseItem;
}

export default function SuspenseStatusBadge({
  item,
}: SuspenseStatusBadgeProps): ReactElement {
  const status =
    item.status === 'held' && item.isAwaitingApproval
      ? 'awaiting_approval'
      : item.status;
  return <StatusBadge status={status} tone={TONES[status]} />;
}
