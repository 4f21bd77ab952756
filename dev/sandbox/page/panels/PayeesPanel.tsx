import { getAccountLabel } from '@orilla/contract/accounts/format';
import { CURRENCIES } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { buildSamplePayee } from '../../../samples/buildSamplePayee';
import CopyButton from '../components/CopyButton';
import Panel from '../components/Panel';

const PAYEES = CURRENCIES.map(currency =>
  buildSamplePayee('Sample payee', currency),
);

export default function PayeesPanel(): ReactElement {
  return (
    <Panel title="Accounts to send to" icon="bank-outline">
      <ul className="rows">
        {PAYEES.map(payee => (
          <li key={payee.currency} className="row">
            <div className="grow">
              <strong>
                {payee.currency} · {getAccountLabel(payee)}
              </strong>
              <p className="muted">{payee.accountRef}</p>
            </div>
            <CopyButton text={payee.accountRef} />
          </li>
        ))}
      </ul>
      <p className="muted">
        The bank confirms any name. Put the word “similar”, “mismatch” or
        “unknown” in it to see the other answers.
      </p>
    </Panel>
  );
}
