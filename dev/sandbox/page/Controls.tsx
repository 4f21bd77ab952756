import { useState, type ReactElement } from 'react';
import { accountCalls } from '../accounts/contract';
import PendingCheckNotice from './components/PendingCheckNotice';
import BillsPanel from './panels/BillsPanel';
import CardsPanel from './panels/CardsPanel';
import DepositPanel from './panels/DepositPanel';
import PayeesPanel from './panels/PayeesPanel';
import PayoutsPanel from './panels/PayoutsPanel';
import PhonePanel from './panels/PhonePanel';
import PlansPanel from './panels/PlansPanel';
import RatesPanel from './panels/RatesPanel';
import SecurityPanel from './panels/SecurityPanel';
import { useSandboxQuery } from './sandboxQueries';

interface ControlsProps {
  consoleUrl: string;
}

export default function Controls({ consoleUrl }: ControlsProps): ReactElement {
  const { data } = useSandboxQuery(accountCalls.listAccounts, {});
  const latestEmail = data?.items[0]?.email;
  // A selection lasts until another holder signs in.
  const [selection, setSelection] = useState({ latestEmail, email: '' });
  const email =
    selection.latestEmail === latestEmail ? selection.email : latestEmail;
  const pendingCheckId = data?.items.find(
    account => account.email === email,
  )?.pendingCheckId;

  return (
    <aside className="column" aria-label="Outside world">
      <header className="banner">
        <h2>The outside world</h2>
        <label>
          Play the banks and networks for
          <select
            value={email}
            onChange={event =>
              setSelection({ latestEmail, email: event.target.value })
            }
          >
            {data?.items.map(account => (
              <option key={account.email} value={account.email}>
                {account.fullName} · {account.email}
              </option>
            ))}
          </select>
        </label>
      </header>
      {pendingCheckId && (
        <PendingCheckNotice checkId={pendingCheckId} consoleUrl={consoleUrl} />
      )}
      {email && <DepositPanel email={email} />}
      <PayeesPanel />
      {email && <PayoutsPanel email={email} />}
      {email && <CardsPanel email={email} />}
      <BillsPanel />
      {email && <PlansPanel email={email} />}
      <PhonePanel />
      <RatesPanel />
      <SecurityPanel />
    </aside>
  );
}
