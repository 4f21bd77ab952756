import { CODE_LENGTH } from '@orilla/contract/auth';
import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';

const CODE_PATTERN = new RegExp(
  `(?<![\\w.,])\\d{${CODE_LENGTH}}\\b(?![.,]\\d)`,
);

const messageSchema = z.object({
  id: z.string(),
  channel: z.enum(['mail', 'sms']),
  to: z.string(),
  subject: z.string().nullable(),
  text: z.string(),
  html: z.string().nullable(),
  receivedAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageCalls = {
  listMessages: defineRoute({
    method: 'GET',
    path: '/messages',
    summary: 'List caught mail and texts, newest first',
    access: 'public',
    query: z.object({ to: z.string().optional() }),
    response: z.object({ items: z.array(messageSchema) }),
  }),
};

export function findCode(message: Message): string | undefined {
  return CODE_PATTERN.exec(message.text)?.[0];
}
