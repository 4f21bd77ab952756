import type { ReactElement } from 'react';
import { staffCalls } from '../../staff/contract';
import { useSandboxQuery } from '../sandboxQueries';
import CopyButton from './CopyButton';
import OpenConsoleButton from './OpenConsoleButton';

interface StaffRowProps {
  email: string;
  consoleUrl: string;
}

export default function StaffRow({
  email,
  consoleUrl,
}: StaffRowProps): ReactElement {
  const { data } = useSandboxQuery(staffCalls.getAuthenticatorCode, {
    query: { email },
  });

  return (
    <li className="row">
      <div className="grow">
        <strong>{email}</strong>
        <p className="muted">Authenticator {data?.code}</p>
      </div>
      {data && <CopyButton text={data.code} />}
      <OpenConsoleButton
        staffEmail={email}
        url={consoleUrl}
        aria-label={`Open the console as ${email}`}
      >
        Open
      </OpenConsoleButton>
    </li>
  );
}
