import {
  suspenseStatusSchema,
  type SuspenseItem,
} from '@orilla/contract/staff/suspense';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import Amount from '../components/Amount';
import ChoiceFilter from '../components/ChoiceFilter';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import Timestamp from '../components/Timestamp';
import { formatRailName } from '../reconciliation/formatRailName';
import { REASONS } from './reasons';
import SuspenseStatusBadge from './SuspenseStatusBadge';

const Column = DataTable.Col<SuspenseItem>;

export default function SuspensePage(): ReactElement {
  return (
    <Page
      title="Unmatched money"
      subtitle="Held in the suspense account until two staff members agree where it belongs."
    >
      <PagedTable
        filterInputs={
          <ChoiceFilter source="status" values={suspenseStatusSchema.options} />
        }
        filterDefaultValues={{ status: 'held' }}
        rowClick="show"
        emptyMessage="No unmatched money has this status."
      >
        <Column
          label="Payment"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ id, reference }) => (
            <RecordLink resource="suspense" id={id} label={reference} />
          )}
        />
        <Column
          label="Reported"
          render={item => <Timestamp value={item.createdAt} />}
        />
        <Column label="Rail" render={item => formatRailName(item.rail)} />
        <Column
          label="Counterparty"
          render={item => item.counterparty ?? '—'}
        />
        <Column label="Reason" render={item => REASONS[item.reason].label} />
        <Column
          label="Amount"
          align="right"
          render={({ amount, currency }) => (
            <Amount amount={amount} currency={currency} showSign />
          )}
        />
        <Column
          label="Status"
          render={item => <SuspenseStatusBadge item={item} />}
        />
      </PagedTable>
    </Page>
  );
}
