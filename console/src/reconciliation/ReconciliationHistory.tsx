import { Typography } from '@mui/material';
import {
  isShortfall,
  type Reconciliation,
} from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import { formatDateTime } from '../format';
import ResultBadge from './ResultBadge';

const Column = DataTable.Col<Reconciliation>;

function formatCoverage({ coverage }: Reconciliation): string {
  const currencies = coverage.filter(isShortfall).map(line => line.currency);
  return currencies.length > 0
    ? `Short of ${currencies.join(', ')}`
    : 'Fully covered';
}

export default function ReconciliationHistory(): ReactElement {
  return (
    <>
      <Typography variant="h2" mb={-1}>
        History
      </Typography>
      <PagedTable
        rowClick="show"
        emptyMessage="Nothing has been reconciled yet. Start with Reconcile now."
      >
        <Column
          label="Time"
          render={({ id, createdAt }) => (
            <RecordLink
              resource="reconciliation"
              id={id}
              label={formatDateTime(createdAt)}
            />
          )}
        />
        <Column label="Holders’ money" render={formatCoverage} />
        <Column
          label="Books"
          render={report => <ResultBadge report={report} />}
        />
      </PagedTable>
    </>
  );
}
