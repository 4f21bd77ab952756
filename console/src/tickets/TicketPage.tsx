import { Alert, Box, Stack } from '@mui/material';
import { staffTicketRoutes } from '@orilla/contract/staff/tickets';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import Page from '../components/Page';
import RecordQueryView from '../components/RecordQueryView';
import Section from '../components/Section';
import Timestamp from '../components/Timestamp';
import MessageBubble from './MessageBubble';
import ReplyForm from './ReplyForm';
import TicketSidebar from './TicketSidebar';
import TicketStatusBadge from './TicketStatusBadge';
import { TOPIC_LABELS } from './topicLabels';

const POLL_INTERVAL_MS = 3000;

export default function TicketPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(
    staffTicketRoutes.getTicket,
    { params: { id } },
    { refetchInterval: POLL_INTERVAL_MS },
  );

  return (
    <RecordQueryView query={query}>
      {ticket => (
        <Page
          title={TOPIC_LABELS[ticket.topic]}
          subtitle={
            <>
              <TicketStatusBadge status={ticket.status} /> since{' '}
              <Timestamp value={ticket.statusChangedAt} />
            </>
          }
          backLink={{ to: '/tickets', label: 'Tickets' }}
        >
          {!ticket.isPinProved && (
            <Alert severity="warning">
              Opened without the PIN. The writer has the holder’s mailbox but
              may not be the holder: share no account details and change
              nothing.
            </Alert>
          )}
          <Box
            display="grid"
            gap={3}
            alignItems="start"
            gridTemplateColumns={{ xs: '100%', lg: 'minmax(0, 1fr) 360px' }}
          >
            <Section title="Conversation">
              <Stack role="log" spacing={2}>
                {ticket.messages.map(message => (
                  <MessageBubble key={message.id} message={message} />
                ))}
              </Stack>
              <ReplyForm key={ticket.id} ticket={ticket} />
            </Section>
            <TicketSidebar ticket={ticket} />
          </Box>
        </Page>
      )}
    </RecordQueryView>
  );
}
