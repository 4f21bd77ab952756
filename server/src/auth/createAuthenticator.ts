import type { ServerContext } from '../context';
import { createSessionLoader } from './createSessionLoader';
import type { Session } from './Session';

export type Authenticator = (token: string) => Promise<Session>;

export function createAuthenticator(context: ServerContext): Authenticator {
  const loadSession = createSessionLoader(context, {
    statementName: 'select_sessions',
  });
  return async token => (await loadSession(token, {})).session;
}
