import type { ReactElement } from 'react';
import { staffCalls } from '../../staff/contract';
import { useSandboxMutation, useSandboxQuery } from '../sandboxQueries';
import CopyButton from './CopyButton';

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
  const signIn = useSandboxMutation(staffCalls.signInStaff);

  return (
    <li className="row">
      <div className="grow">
        <strong>{email}</strong>
        <p className="muted">
          Authenticator {data && <CopyButton text={data.code} variant="code" />}
        </p>
      </div>
      <button
        type="button"
        aria-label={`Open the console as ${email}`}
        onClick={() =>
          signIn.mutate(
            { body: { email } },
            { onSuccess: () => window.open(consoleUrl) },
          )
        }
      >
        Open
      </button>
    </li>
  );
}
