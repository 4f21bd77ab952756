import { randomUUID } from 'node:crypto';
import { authRoutes, type SessionTokens } from '@orilla/contract/auth';
import { createRequester, type Requester } from './createRequester';
import type { TestServer } from './createTestServer';

export interface SignIn extends SessionTokens {
  email: string;
  request: Requester;
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Signs in with the e-mailed code alone, so the PIN is not proved. */
export async function signIn(
  server: TestServer,
  email = generateEmail(),
): Promise<SignIn> {
  await server.request(authRoutes.requestCode, { body: { email } });
  const tokens = await server.request(authRoutes.verifyCode, {
    body: { email, code: server.outbox.getLatestCode(email) },
  });
  return {
    ...tokens,
    email,
    request: createRequester(server.api, tokens.token),
  };
}
