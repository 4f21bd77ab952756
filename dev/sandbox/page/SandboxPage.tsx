import type { SessionTokens } from '@orilla/contract/auth';
import { useState, type ReactElement } from 'react';
import { accountCalls, buildSignedInUrl } from '../accounts/contract';
import { sandboxCalls } from '../contract';
import Controls from './Controls';
import markUrl from './mark.svg';
import ConsolePanel from './panels/ConsolePanel';
import InboxPanel from './panels/InboxPanel';
import LoginsPanel from './panels/LoginsPanel';
import PhoneFrame from './PhoneFrame';
import { useSandboxMutation, useSandboxQuery } from './sandboxQueries';

export default function SandboxPage(): ReactElement {
  const { data: urls, isError } = useSandboxQuery(sandboxCalls.getUrls, {});
  const signIn = useSandboxMutation(accountCalls.createSession);
  const [tokens, setTokens] = useState<SessionTokens>();

  return (
    <div className="sandbox">
      <aside className="column" aria-label="Logins and inbox">
        <header className="brand">
          <img src={markUrl} alt="" width={44} height={44} />
          <div className="grow">
            <h1>Orilla sandbox</h1>
            <p className="muted">The real app and ledger. No real money.</p>
          </div>
        </header>
        {isError && (
          <p className="notice error" role="alert">
            The sandbox is not answering. Start it with npm run dev.
          </p>
        )}
        <LoginsPanel
          onOpen={email =>
            signIn.mutate({ body: { email } }, { onSuccess: setTokens })
          }
        />
        <InboxPanel />
        {urls && <ConsolePanel consoleUrl={urls.console} />}
        {urls && (
          <nav className="links">
            <a href={urls.app} target="_blank">
              App in its own tab
            </a>
            <a href={`${urls.api}/lock`} target="_blank">
              Lost-phone page
            </a>
            <a href={`${urls.api}/openapi.json`} target="_blank">
              OpenAPI
            </a>
          </nav>
        )}
      </aside>
      <main>
        {urls && (
          <PhoneFrame
            key={tokens?.token}
            appUrl={tokens ? buildSignedInUrl(urls.app, tokens) : urls.app}
          />
        )}
      </main>
      {urls && <Controls consoleUrl={urls.console} />}
    </div>
  );
}
