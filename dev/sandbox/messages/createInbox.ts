import { randomUUID } from 'node:crypto';
import type { Clock } from '../../../server/src/clock';
import type { SmsRail } from '../../../server/src/rails/sms/SmsRail';
import type { Message } from './contract';

const MAX_STORED_MESSAGES = 5000;
const MAX_LISTED_MESSAGES = 50;

export interface Inbox extends SmsRail {
  addMessage(message: Omit<Message, 'id' | 'receivedAt'>): void;
  /** Newest first. */
  listMessages(recipient?: string): Message[];
}

/** A phone number's `+` arrives as a space when a query string is not encoded. */
function normalizeRecipient(recipient: string): string {
  return recipient.toLowerCase().replaceAll(' ', '+');
}

export function createInbox(clock: Clock): Inbox {
  const messages: Message[] = [];

  const addMessage: Inbox['addMessage'] = message => {
    const receivedAt = clock.now().toISOString();
    messages.unshift({ ...message, id: randomUUID(), receivedAt });
    messages.splice(MAX_STORED_MESSAGES);
  };

  return {
    addMessage,
    async sendSms(to, text) {
      addMessage({ channel: 'sms', to, text, subject: null, html: null });
    },
    listMessages: recipient =>
      messages
        .filter(({ to }) => !recipient || to === normalizeRecipient(recipient))
        .slice(0, MAX_LISTED_MESSAGES),
  };
}
