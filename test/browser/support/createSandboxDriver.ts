import { expect } from '@playwright/test';
import {
  createSandboxClient,
  type SandboxClient,
} from '../../../dev/createSandboxClient';
import type { Urls } from '../../../dev/ports';
import { findCode, messageCalls } from '../../../dev/sandbox/messages/contract';

export type { Holder } from '../../../dev/createSandboxClient';

export interface SandboxDriver extends SandboxClient {
  /** Waits for a code to an e-mail address or a phone that no earlier call has returned. */
  readCode(recipient: string): Promise<string>;
}

export function createSandboxDriver(urls: Urls): SandboxDriver {
  const client = createSandboxClient(urls);
  const readMessageIds = new Set<string>();

  async function findUnreadCode(to: string): Promise<string | undefined> {
    const { items } = await client.request(messageCalls.listMessages, {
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
    ...client,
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
