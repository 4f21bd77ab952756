import type { ReactElement } from 'react';
import Page from '../components/Page';
import TicketTable from './TicketTable';

export default function TicketQueuePage(): ReactElement {
  return (
    <Page
      title="Tickets"
      subtitle="Open tickets wait for an answer. The longest wait comes first."
    >
      <TicketTable />
    </Page>
  );
}
