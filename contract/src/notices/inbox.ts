import { z } from 'zod';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { defineRoute } from '../route';

/** Counting stops here, so that its cost does not grow with the inbox. */
export const MAX_UNREAD_COUNT = 100;

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.string(),
  params: z.record(z.string(), z.unknown()),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeRoutes = {
  listNotices: defineRoute({
    method: 'GET',
    path: '/notices',
    summary: 'List notices, newest first',
    access: 'holder',
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
  }),
  countUnread: defineRoute({
    method: 'GET',
    path: '/notices/unread-count',
    summary: `Count unread notices, up to ${MAX_UNREAD_COUNT}`,
    access: 'holder',
    response: z.object({ count: z.number().int() }),
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark a notice and all older ones as read',
    access: 'holder',
    body: z.object({ newestId: idSchema }),
    response: emptySchema,
  }),
  markRepliesRead: defineRoute({
    method: 'POST',
    path: '/notices/read-replies',
    summary: "Mark the notices of a ticket's replies as read",
    access: 'holder',
    body: z.object({ ticketId: idSchema }),
    response: emptySchema,
  }),
};
