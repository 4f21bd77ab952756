import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useMarkRepliesRead } from '../../hooks/support/useMarkRepliesRead';
import { useTicket } from '../../hooks/support/useTicket';
import type { ScreenProps } from '../../navigation/types';
import MessageComposer from './MessageComposer';
import TicketThread from './TicketThread';

export default function TicketScreen({
  route,
}: ScreenProps<'Ticket'>): ReactElement {
  const { ticketId } = route.params;
  const { t } = useTranslation('support');
  const query = useTicket(ticketId);
  useMarkRepliesRead(query.data);

  return (
    <Screen
      title={query.data && t(`topics.${query.data.topic}`)}
      scrollable={false}
      footer={
        query.data && <MessageComposer key={ticketId} ticketId={ticketId} />
      }
    >
      <QueryView query={query}>
        {ticket => <TicketThread ticket={ticket} />}
      </QueryView>
    </Screen>
  );
}
