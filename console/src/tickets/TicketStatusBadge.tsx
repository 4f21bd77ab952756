import type { TicketStatus } from '@orilla/contract/tickets';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

const TONES = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
} as const;

interface TicketStatusBadgeProps {
  status: TicketStatus;
}

export default function TicketStatusBadge({
  status,
}: TicketStatusBadgeProps): ReactElement {
  return <StatusBadge status={status} tone={TONES[status]} />;
}
