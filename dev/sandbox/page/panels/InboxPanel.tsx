import type { ReactElement } from 'react';
import { messageCalls } from '../../messages/contract';
import MessageRow from '../components/MessageRow';
import Panel from '../components/Panel';
import { useSandboxQuery } from '../sandboxQueries';

export default function InboxPanel(): ReactElement {
  const { data } = useSandboxQuery(messageCalls.listMessages, { query: {} });

  return (
    <Panel title="Inbox" icon="inbox-arrow-down-outline" initiallyOpen>
      <ul className="rows inbox" aria-live="polite">
        {data?.items.length === 0 && (
          <li className="empty">
            Every e-mail and text lands here. Ask the app for a sign-in code to
            get the first.
          </li>
        )}
        {data?.items.map((message, index) => (
          <MessageRow
            key={message.id}
            message={message}
            isNewest={index === 0}
          />
        ))}
      </ul>
    </Panel>
  );
}
