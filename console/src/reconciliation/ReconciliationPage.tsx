import { Button, Typography } from '@mui/material';
import {
  isShortfall,
  reconciliationRoutes,
  type Reconciliation,
} from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import { useAction } from '../api/useAction';
import { useRouteQuery } from '../api/useRouteQuery';
import ErrorAlert from '../components/ErrorAlert';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import QueryView from '../components/QueryView';
import RecordLink from '../components/RecordLink';
import { formatDateTime } from '../format';
import ChainAlertSections from './ChainAlertSections';
import ReconciliationReport from './ReconciliationReport';
import RestoreSection from './RestoreSection';
import ResultBadge from './ResultBadge';

const Column = DataTable.Col<Reconciliation>;

function formatCoverage({ coverage }: Reconciliation): string {
  const currencies = coverage.filter(isShortfall).map(line => line.currency);
  return currencies.length > 0
    ? `Short of ${currencies.join(', ')}`
    : 'Fully covered';
}

export default function ReconciliationPage(): ReactElement {
  const latestQuery = useRouteQuery(reconciliationRoutes.listReconciliations, {
    query: { limit: 1 },
  });
  const run = useAction(
    () => sendRequest(reconciliationRoutes.createReconciliation, {}),
    'Reconciliation finished',
  );

  return (
    <Page
      title="Reconciliation"
      subtitle="The books against the bank, the partner and the chains, every day at 06:00 UTC."
      actions={
        <Button
          variant="contained"
          loading={run.isPending}
          onClick={() => run.mutate()}
        >
          Reconcile now
        </Button>
      }
    >
      <ErrorAlert error={run.error} />
      <RestoreSection />
      <ChainAlertSections />
      <QueryView query={latestQuery}>
        {({ items: [latest] }) =>
          latest && <ReconciliationReport report={latest} isLatest />
        }
      </QueryView>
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
    </Page>
  );
}
