import { reconciliationRoutes } from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import Page from '../components/Page';
import QueryView from '../components/QueryView';
import ReconciliationReport from './ReconciliationReport';

export default function PastReconciliationPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(reconciliationRoutes.getReconciliation, {
    params: { id },
  });

  return (
    <Page
      title="Reconciliation report"
      backLink={{ to: '/reconciliation', label: 'Reconciliation' }}
    >
      <QueryView query={query}>
        {report => <ReconciliationReport report={report} />}
      </QueryView>
    </Page>
  );
}
