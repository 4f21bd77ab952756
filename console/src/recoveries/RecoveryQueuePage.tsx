import {
  recoveryStatusSchema,
  type RecoverySummary,
} from '@orilla/contract/staff/recoveries';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import ChoiceFilter from '../components/ChoiceFilter';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import Timestamp from '../components/Timestamp';
import RecoveryStatusBadge from './RecoveryStatusBadge';

const POLL_INTERVAL_MS = 15_000;

const Column = DataTable.Col<RecoverySummary>;

export default function RecoveryQueuePage(): ReactElement {
  return (
    <Page
      title="Recoveries"
      subtitle="Requests to get back into an account. Pending ones are listed oldest first."
    >
      <PagedTable
        filterDefaultValues={{ status: 'pending' }}
        filterInputs={
          <ChoiceFilter source="status" values={recoveryStatusSchema.options} />
        }
        refetchInterval={POLL_INTERVAL_MS}
        emptyMessage="No recovery request has this status."
        rowClick="show"
      >
        <Column
          label="Account e-mail"
          render={({ id, accountEmail }) => (
            <RecordLink resource="recoveries" id={id} label={accountEmail} />
          )}
        />
        <Column
          label="Holder"
          render={({ holderName }) => holderName ?? 'No account'}
        />
        <Column
          label="Sent"
          render={({ createdAt }) => <Timestamp value={createdAt} />}
        />
        <Column
          label="Status"
          render={recovery => <RecoveryStatusBadge recovery={recovery} />}
        />
      </PagedTable>
    </Page>
  );
}
