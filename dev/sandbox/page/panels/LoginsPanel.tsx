import type { ReactElement } from 'react';
import { SAMPLE_ACCOUNTS } from '../../../samples/sampleAccounts';
import { SANDBOX_PIN } from '../../accounts/contract';
import CopyButton from '../components/CopyButton';
import Panel from '../components/Panel';

export default function LoginsPanel(): ReactElement {
  return (
    <Panel
      title="Sample accounts"
      icon="account-multiple-outline"
      initiallyOpen
    >
      <p className="muted">
        Sign in with one of these, or sign up with any other address.
      </p>
      <ul className="rows">
        {Object.values(SAMPLE_ACCOUNTS).map(account => (
          <li key={account.email} className="row">
            <span className="avatar" aria-hidden>
              {account.fullName[0]}
            </span>
            <div className="grow">
              <strong>{account.email}</strong>
              <p className="muted">{account.description}</p>
            </div>
            <CopyButton text={account.email} />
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
