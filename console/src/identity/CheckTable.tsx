import { getCountryName } from '@orilla/contract/countryNames';
import type { StaffKycCheck } from '@orilla/contract/staff/kyc';
import type { ComponentProps, ReactElement } from 'react';
import { DataTable } from 'react-admin';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import StatusBadge from '../components/StatusBadge';
import Timestamp from '../components/Timestamp';
import { REJECT_REASON_LABELS } from './rejectReasonLabels';

const Column = DataTable.Col<StaffKycCheck>;

type CheckTableProps = Omit<
  ComponentProps<typeof PagedTable>,
  'children' | 'emptyMessage' | 'rowClick'
>;

export default function CheckTable(tableProps: CheckTableProps): ReactElement {
  return (
    <PagedTable
      {...tableProps}
      rowClick="show"
      emptyMessage="No identity checks to show."
    >
      <Column
        label="Holder"
        render={({ id, holderName }) => (
          <RecordLink resource="identity" id={id} label={holderName} />
        )}
      />
      <Column
        label="Submitted"
        render={check => <Timestamp value={check.createdAt} />}
      />
      <Column
        label="Sent from"
        render={check => getCountryName(check.locationCountry, 'en')}
      />
      <Column
        label="Status"
        render={({ status, rejectReason }) => (
          <>
            <StatusBadge status={status} />{' '}
            {rejectReason && REJECT_REASON_LABELS[rejectReason]}
          </>
        )}
      />
      <Column label="Reviewer" render={check => check.reviewerName ?? '—'} />
    </PagedTable>
  );
}
