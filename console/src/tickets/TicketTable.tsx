import { Typography } from '@mui/material';
import type { StaffTicketSummary } from '@orilla/contract/staff/tickets';
import {
  ticketStatusSchema,
  ticketTopicSchema,
} from '@orilla/contract/tickets';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import ChoiceFilter from '../components/ChoiceFilter';
import HolderLink from '../components/HolderLink';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import Timestamp from '../components/Timestamp';
import { LANGUAGE_NAMES } from '../format';
import TicketStatusBadge from './TicketStatusBadge';
import { TOPIC_LABELS } from './topicLabels';

const POLL_INTERVAL_MS = 15_000;
const QUEUE_FILTER = { status: 'open' };

const Column = DataTable.Col<StaffTicketSummary>;

interface TicketTableProps {
  /** Lists all of this holder's tickets instead of the queue. */
  profileId?: string;
}

export default function TicketTable({
  profileId,
}: TicketTableProps): ReactElement {
  return (
    <PagedTable
      resource={profileId && 'tickets'}
      filter={{ profileId }}
      filterDefaultValues={profileId ? undefined : QUEUE_FILTER}
      filterInputs={
        <>
          <ChoiceFilter source="status" values={ticketStatusSchema.options} />
          <ChoiceFilter
            source="topic"
            values={ticketTopicSchema.options}
            getLabel={topic => TOPIC_LABELS[topic]}
          />
        </>
      }
      refetchInterval={POLL_INTERVAL_MS}
      rowClick="show"
      emptyMessage="No tickets to show."
    >
      <Column
        label="Ticket"
        render={({ id, topic, preview }) => (
          <>
            <RecordLink
              resource="tickets"
              id={id}
              label={TOPIC_LABELS[topic]}
            />
            <Typography
              variant="body2"
              color="textSecondary"
              noWrap
              maxWidth={360}
            >
              {preview}
            </Typography>
          </>
        )}
      />
      <Column
        label="Holder"
        render={ticket => (
          <HolderLink profileId={ticket.profileId} name={ticket.holderName} />
        )}
      />
      <Column
        label="Language"
        render={({ locale }) => LANGUAGE_NAMES[locale]}
      />
      <Column
        label="Status"
        render={({ status }) => <TicketStatusBadge status={status} />}
      />
      <Column
        label="Since"
        render={({ statusChangedAt }) => <Timestamp value={statusChangedAt} />}
      />
    </PagedTable>
  );
}
