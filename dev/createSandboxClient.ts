import { createJsonClient, type JsonClient } from './createJsonClient';
import type { Urls } from './ports';
import {
  accountCalls,
  type Account,
  type AccountRequest,
} from './sandbox/accounts/contract';

/** `request` calls the API as this holder. */
export type Holder = Account & JsonClient;

/** `request` makes any sandbox call. */
export interface SandboxClient extends JsonClient {
  createHolder(account?: AccountRequest): Promise<Holder>;
}

export function createSandboxClient(urls: Urls): SandboxClient {
  const { request } = createJsonClient(urls.sandbox);
  return {
    request,
    async createHolder(body = {}) {
      const account = await request(accountCalls.createAccount, { body });
      return { ...account, ...createJsonClient(urls.api, account.token) };
    },
  };
}
