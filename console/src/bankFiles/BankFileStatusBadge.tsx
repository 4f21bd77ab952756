import type { BankFile } from '@orilla/contract/staff/bankFiles';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

const BADGE_PROPS = {
  ready: { tone: 'info', label: 'Sending' },
  unconfirmed: { tone: 'warning' },
  sent: { tone: 'success' },
  awaiting_approval: { tone: 'info' },
  not_approved: { tone: 'neutral' },
  queued: { tone: 'info', label: 'Importing' },
  processed: { tone: 'success', label: 'Imported' },
  needs_review: { tone: 'warning' },
  refused: { tone: 'error' },
} as const;

interface BankFileStatusBadgeProps {
  file: BankFile;
}

export default function BankFileStatusBadge({
  file,
}: BankFileStatusBadgeProps): ReactElement {
  const status =
    file.status === 'processed' && file.needsReview
      ? 'needs_review'
      : file.status;
  return <StatusBadge status={status} {...BADGE_PROPS[status]} />;
}
