import { useState, type FormEvent, type ReactElement } from 'react';
import { rateCalls } from '../../rates/contract';
import ErrorNotice from '../components/ErrorNotice';
import Panel from '../components/Panel';
import { useSandboxMutation, useSandboxQuery } from '../sandboxQueries';

export default function RatesPanel(): ReactElement {
  const rates = useSandboxQuery(rateCalls.listRates, {}).data?.items ?? [];
  const [editedRates, setEditedRates] = useState<Record<string, string>>({});
  const pin = useSandboxMutation(rateCalls.pinRates);
  const unpin = useSandboxMutation(rateCalls.unpinRates);

  function submitRates(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    pin.mutate(
      { body: Object.fromEntries(new FormData(event.currentTarget)) },
      { onSuccess: () => setEditedRates({}) },
    );
  }

  return (
    <Panel title="Rates" icon="chart-line">
      <form className="field-grid" onSubmit={submitRates}>
        {rates.map(({ currency, unitsPerEuro, pinned }) => (
          <label key={currency}>
            {currency} per euro{pinned && ' · pinned'}
            <input
              name={currency}
              type="number"
              min="0"
              step="any"
              required
              value={editedRates[currency] ?? unitsPerEuro}
              onChange={event =>
                setEditedRates({
                  ...editedRates,
                  [currency]: event.target.value,
                })
              }
            />
          </label>
        ))}
        <button
          type="button"
          disabled={!rates.some(rate => rate.pinned)}
          onClick={() => unpin.mutate({})}
        >
          Unpin
        </button>
        <button className="primary">Pin rates</button>
      </form>
      <ErrorNotice error={pin.error ?? unpin.error} />
    </Panel>
  );
}
