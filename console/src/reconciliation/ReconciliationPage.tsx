import { Button } from '@mui/material';
import { reconciliationRoutes } from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import { useAction } from '../api/useAction';
import { useRouteQuery } from '../api/useRouteQuery';
import ErrorAlert from '../components/ErrorAlert';
import Page from '../components/Page';
import QueryView from '../components/QueryView';
import ChainAlertSections from './ChainAlertSections';
import ReconciliationHistory from './ReconciliationHistory';
import ReconciliationReport from './ReconciliationReport';
import RestoreSection from './RestoreSection';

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
      <QueryView query={latestQuery}>
        {({ items: [latest] }) => (
          <>
            <RestoreSection />
            <ChainAlertSections />
            {latest && <ReconciliationReport report={latest} isLatest />}
            <ReconciliationHistory />
          </>
        )}
      </QueryView>
    </Page>
  );
}
