import { Stack, Typography } from '@mui/material';
import type { Restriction } from '@orilla/contract/staff/restrictions';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import HolderLink from '../components/HolderLink';
import PagedTable from '../components/PagedTable';
import StatusBadge from '../components/StatusBadge';
import Timestamp from '../components/Timestamp';
import RestrictionActions from './RestrictionActions';

const Column = DataTable.Col<Restriction>;

const SHARED_COLUMNS = [
  <Column
    key="wallet"
    label="Wallet"
    render={({ currency, profileId, holderName }) => (
      <>
        <strong>{currency}</strong>
        <div>
          {profileId ? (
            <HolderLink profileId={profileId} name={holderName} />
          ) : (
            'All holders'
          )}
        </div>
      </>
    )}
    sx={{ minWidth: 140 }}
  />,
  <Column
    key="status"
    label="Status"
    render={({ isScheduled, status, endedAt }) => (
      <StatusBadge
        status={isScheduled ? 'scheduled' : status}
        tone={endedAt ? 'neutral' : undefined}
      />
    )}
  />,
  <Column
    key="message"
    label="Message"
    render={({ message }) => message.en}
    sx={{ minWidth: 180, overflowWrap: 'anywhere' }}
  />,
  <Column
    key="start"
    label="Start"
    render={({ startsAt }) => <Timestamp value={startsAt} />}
  />,
];

interface RestrictionTablesProps {
  profileId?: string;
}

export default function RestrictionTables({
  profileId,
}: RestrictionTablesProps): ReactElement {
  return (
    <Stack spacing={2}>
      <Typography variant="h2">Current and scheduled</Typography>
      <PagedTable
        resource="maintenance"
        filter={{ profileId, state: 'open' }}
        emptyMessage="No maintenance or freezes are set."
      >
        {SHARED_COLUMNS}
        <Column
          label="Expected end"
          render={({ expectedEndAt }) => <Timestamp value={expectedEndAt} />}
        />
        <Column
          label="Actions"
          align="right"
          render={restriction => (
            <RestrictionActions restriction={restriction} />
          )}
        />
      </PagedTable>
      <Typography variant="h2" mt={1}>
        Ended
      </Typography>
      <PagedTable
        resource="maintenance"
        filter={{ profileId, state: 'ended' }}
        emptyMessage="Nothing has ended yet."
      >
        {SHARED_COLUMNS}
        <Column
          label="End"
          render={({ endedAt }) => <Timestamp value={endedAt} />}
        />
      </PagedTable>
    </Stack>
  );
}
