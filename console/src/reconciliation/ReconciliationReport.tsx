import { Alert, Stack, Typography } from '@mui/material';
import type { Reconciliation } from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { formatDateTime } from '../format';
import CoverageTable from './CoverageTable';
import RailTable from './RailTable';
import ResultBadge from './ResultBadge';

interface ReconciliationReportProps {
  report: Reconciliation;
  /** Only the latest report offers corrections. */
  isLatest?: boolean;
}

export default function ReconciliationReport({
  report,
  isLatest = false,
}: ReconciliationReportProps): ReactElement {
  return (
    <>
      <Stack direction="row" spacing={1.5} alignItems="center">
        <ResultBadge report={report} />
        <Typography variant="body2" color="textSecondary">
          As of {formatDateTime(report.createdAt)}
        </Typography>
      </Stack>
      {report.ledgerDiscrepancyCount > 0 && (
        <Alert severity="error">
          The ledger disagrees with itself. Tell an engineer now: the server’s
          log lists each discrepancy.
        </Alert>
      )}
      <Typography variant="h2" mb={-1}>
        What we owe and what we hold
      </Typography>
      <CoverageTable coverage={report.coverage} />
      {report.railLines.length > 0 && (
        <>
          <Typography variant="h2" mb={-1}>
            Rails
          </Typography>
          <RailTable lines={report.railLines} canCorrect={isLatest} />
        </>
      )}
    </>
  );
}
