import { expect } from '@playwright/test';
import {
  createJsonClient,
  type JsonClient,
} from '../../../dev/createJsonClient';
import type { Urls } from '../../../dev/ports';
import {
  accountCalls,
  type Account,
  type AccountRequest,
} from '../../../dev/sandbox/accounts/contract';
import { findCode, messageCalls } from '../../../dev/sandbox/messages/contract';

/** `request` calls the API as this holder, in a session apart from the app's. */
export type Holder = Account & JsonClient;

/** `request` makes any sandbox call. */
export interface SandboxDriver extends JsonClient {
  createHolder(account?: AccountRequest): Promise<Holder>;
  /** Waits for a code to an e-mail address or a phone that no earlier call has returned. */
  readCode(recipient: string): Promise<string>;
}

export function createSandboxDriver(urls: Urls): SandboxDriver {
  const { request } = createJsonClient(urls.sandbox);
  const readMessageIds = new Set<string>();

  async function findUnreadCode(to: string): Promise<string | undefined> {
    const { items } = await request(messageCalls.listMessages, {
      query: { to },
    });
    const message = items.find(findCode);
    if (!message || readMessageIds.has(message.id)) {
      return undefined;
    }
    readMessageIds.add(message.id);
    return findCode(message);
  }

  return {
    request,
    async createHolder(body = {}) {
      const account = await request(accountCalls.createAccount, { body });
      return { ...account, ...createJsonClient(urls.api, account.token) };
    },
    async readCode(recipient) {
      let code: string | undefined;
      await expect
        .poll(async () => (code = await findUnreadCode(recipient)), {
          message: `A code is sent to ${recipient}`,
        })
        .toBeDefined();
      return code!;
    },
  };
}
