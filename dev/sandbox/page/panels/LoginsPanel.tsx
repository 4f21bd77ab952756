import type { ReactElement } from 'react';
import { SAMPLE_ACCOUNTS } from '../../../samples/sampleAccounts';
import { SANDBOX_PIN } from '../../accounts/contract';
import CopyButton from '../components/CopyButton';
import Panel from '../components/Panel';

interface LoginsPanelProps {
  onOpen(email: string): void;
}

export default function LoginsPanel({
  onOpen,
}: LoginsPanelProps): ReactElement {
  return (
    <Panel
      title="Sample accounts"
      icon="account-multiple-outline"
      initiallyOpen
    >
      <p className="muted">
        Open one of these, or sign up with any e-mail address and mobile number.
        No message leaves this page.
      </p>
      <ul className="rows">
        {Object.values(SAMPLE_ACCOUNTS).map(account => (
          <li key={account.email} className="row">
            <div className="grow">
              <strong>{account.email}</strong>
              <p className="muted">{account.description}</p>
            </div>
            <CopyButton text={account.email} />
            <button
              type="button"
              aria-label={`Open the app as ${account.fullName}`}
              onClick={() => onOpen(account.email)}
            >
              Open
            </button>
          </li>
        ))}
        <li className="row">
          <span className="grow muted">PIN of every sample account</span>
          <CopyButton text={SANDBOX_PIN} variant="code" />
        </li>
      </ul>
    </Panel>
  );
}
