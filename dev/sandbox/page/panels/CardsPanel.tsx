import { useState, type ReactElement } from 'react';
import { cardCalls } from '../../cards/contract';
import CardTerminal from '../components/CardTerminal';
import ErrorNotice from '../components/ErrorNotice';
import Panel from '../components/Panel';
import { useSandboxMutation, useSandboxQuery } from '../sandboxQueries';

interface CardsPanelProps {
  email: string;
}

export default function CardsPanel({ email }: CardsPanelProps): ReactElement {
  const cards =
    useSandboxQuery(cardCalls.listCards, { query: { email } }).data?.items ??
    [];
  const shipment = useSandboxMutation(cardCalls.shipCard);
  const [selectedId, setSelectedId] = useState('');
  const card = cards.find(({ id }) => id === selectedId) ?? cards[0];

  return (
    <Panel title="Pay with the card" icon="credit-card-outline">
      {card ? (
        <>
          <div className="inline-form">
            <label className="grow">
              Card
              <select
                value={card.id}
                onChange={event => setSelectedId(event.target.value)}
              >
                {cards.map(({ id, program, last4, status }) => (
                  <option key={id} value={id}>
                    {program.replace('_', ' ')} ···· {last4} · {status}
                  </option>
                ))}
              </select>
            </label>
            {card.status === 'ordered' && (
              <button
                type="button"
                className="primary"
                onClick={() => shipment.mutate({ params: { id: card.id } })}
              >
                Ship now
              </button>
            )}
          </div>
          <ErrorNotice error={shipment.error} />
          {card.status === 'shipped' && (
            <p className="notice">
              The card has arrived. Activate it in the app before paying.
            </p>
          )}
          <CardTerminal key={card.id} cardId={card.id} />
        </>
      ) : (
        <p className="empty">Order a card in the app’s Cards tab first.</p>
      )}
    </Panel>
  );
}
