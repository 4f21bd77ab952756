import { Typography } from '@mui/material';
import {
  APPROVAL_LIFETIME_HOURS,
  type Approval,
} from '@orilla/contract/staff/approvals';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import HolderLink from '../components/HolderLink';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import StatusBadge from '../components/StatusBadge';
import Timestamp from '../components/Timestamp';
import ApprovalActions from './ApprovalActions';

const POLL_INTERVAL_MS = 10_000;

const Column = DataTable.Col<Approval>;

const SHARED_COLUMNS = [
  <Column
    key="request"
    label="Request"
    render={({ summary, profileId, holderName }) => (
      <>
        <div>{summary}</div>
        {profileId && <HolderLink profileId={profileId} name={holderName} />}
      </>
    )}
  />,
  <Column
    key="requester"
    label="Requested by"
    render={approval => approval.requesterName}
  />,
  <Column
    key="time"
    label="Time"
    render={approval => <Timestamp value={approval.createdAt} />}
  />,
];

export default function ApprovalsPage(): ReactElement {
  return (
    <Page
      title="Approvals"
      subtitle={`These take effect only if a second staff member approves within ${APPROVAL_LIFETIME_HOURS} hours.`}
    >
      <PagedTable
        filter={{ state: 'pending' }}
        refetchInterval={POLL_INTERVAL_MS}
        emptyMessage="Nothing is waiting for approval."
      >
        {SHARED_COLUMNS}
        <Column
          label="Actions"
          align="right"
          render={approval => <ApprovalActions approval={approval} />}
        />
      </PagedTable>
      <Typography variant="h2" mb={-1}>
        Earlier requests
      </Typography>
      <PagedTable
        filter={{ state: 'closed' }}
        emptyMessage="No request has been decided yet."
      >
        {SHARED_COLUMNS}
        <Column
          label="Outcome"
          render={approval => <StatusBadge status={approval.status} />}
        />
        <Column label="Decided by" render={approval => approval.deciderName} />
      </PagedTable>
    </Page>
  );
}
