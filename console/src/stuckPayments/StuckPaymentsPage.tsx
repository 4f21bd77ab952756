import type { StuckPayment } from '@orilla/contract/staff/stuckPayments';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import Amount from '../components/Amount';
import HolderLink from '../components/HolderLink';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import Timestamp from '../components/Timestamp';
import { formatRailName } from '../reconciliation/formatRailName';
import FlagBadge from './FlagBadge';

const POLL_INTERVAL_MS = 10_000;

const Column = DataTable.Col<StuckPayment>;

export default function StuckPaymentsPage(): ReactElement {
  return (
    <Page
      title="Stuck payments"
      subtitle="Past their expected time, or reported both as paid and as failed. Oldest first."
    >
      <PagedTable
        rowClick="show"
        refetchInterval={POLL_INTERVAL_MS}
        emptyMessage="No payment is stuck."
      >
        <Column
          label="Payment"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ id, reference }) => (
            <RecordLink resource="stuck-payments" id={id} label={reference} />
          )}
        />
        <Column
          label="Holder"
          render={({ profileId, holderName }) => (
            <HolderLink profileId={profileId} name={holderName} />
          )}
        />
        <Column label="Rail" render={({ rail }) => formatRailName(rail)} />
        <Column
          label="Expected by"
          render={payment => <Timestamp value={payment.expectedAt} />}
        />
        <Column
          label="Amount"
          align="right"
          render={({ amount, currency }) => (
            <Amount amount={amount} currency={currency} />
          )}
        />
        <Column
          label="Problem"
          render={payment => <FlagBadge payment={payment} />}
        />
      </PagedTable>
    </Page>
  );
}
