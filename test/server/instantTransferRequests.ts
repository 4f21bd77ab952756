import { randomBytes } from 'node:crypto';
import {
  instantTransferRoutes,
  type TransferFunding,
} from '@orilla/contract/instantTransfers';
import type { Transaction } from '@orilla/contract/transactions';
import { usernameRoutes, type Recipient } from '@orilla/contract/usernames';
import type { TestHolder } from './createTestHolder';

export function requestUsername(holder: TestHolder, username: string) {
  return holder.request(usernameRoutes.setUsername, { body: { username } });
}

export function lookUpRecipient(
  sender: TestHolder,
  username: string,
): Promise<Recipient> {
  return sender.request(usernameRoutes.lookUpRecipient, { body: { username } });
}

/** Gives `holder` a random username, and looks it up as `sender`. */
export async function createRecipient(
  sender: TestHolder,
  holder: TestHolder,
): Promise<Recipient> {
  const username = `user_${randomBytes(6).toString('hex')}`;
  await requestUsername(holder, username);
  return lookUpRecipient(sender, username);
}

export function requestInstantTransfer(
  sender: TestHolder,
  recipient: Recipient,
  funding: TransferFunding,
  idempotencyKey?: string,
): Promise<Transaction> {
  return sender.request(instantTransferRoutes.createInstantTransfer, {
    body: {
      recipientId: recipient.id,
      funding,
      confirmation: { pin: sender.pin },
    },
    idempotencyKey,
  });
}
