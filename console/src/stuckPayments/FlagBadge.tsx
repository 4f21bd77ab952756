import type { StuckPayment } from '@orilla/contract/staff/stuckPayments';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

const FLAG_BADGES = {
  overdue: { label: 'Overdue', tone: 'warning' },
  conflict: { label: 'Conflicting reports', tone: 'error' },
} as const;

interface FlagBadgeProps {
  payment: StuckPayment;
}

export default function FlagBadge({
  payment: { flag, status },
}: FlagBadgeProps): ReactElement {
  return <StatusBadge status={status} {...(flag && FLAG_BADGES[flag])} />;
}
