import {
  countUnmatchedLines,
  type Reconciliation,
} from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

interface ResultBadgeProps {
  report: Reconciliation;
}

export default function ResultBadge({
  report,
}: ResultBadgeProps): ReactElement {
  const unmatchedCount = countUnmatchedLines(report);
  if (report.ledgerDiscrepancyCount > 0) {
    return <StatusBadge status="failed" label="Ledger check failed" />;
  }
  return unmatchedCount > 0 ? (
    <StatusBadge
      status="failed"
      label={`${unmatchedCount} of ${report.railLines.length} unmatched`}
    />
  ) : (
    <StatusBadge status="completed" label="All rails match" />
  );
}
