import { noticeRoutes } from '@orilla/contract/notices/inbox';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import {
  countUnreadNotices,
  listNotices,
  markNoticesRead,
  markRepliesRead,
} from './inbox';

export function registerNoticeRoutes(
  api: FastifyInstance,
  { database }: ServerContext,
): void {
  registerRoute(api, noticeRoutes.listNotices, ({ session, query }) =>
    listNotices(database, session.profileId, query),
  );

  registerRoute(api, noticeRoutes.countUnread, async ({ session }) => ({
    count: await countUnreadNotices(database, session.profileId),
  }));

  registerRoute(api, noticeRoutes.markRead, async ({ session, body }) => {
    await markNoticesRead(database, session.profileId, body.newestId);
    return {};
  });

  registerRoute(
    api,
    noticeRoutes.markRepliesRead,
    async ({ session, body }) => {
      await markRepliesRead(database, session.profileId, body.ticketId);
      return {};
    },
  );
}
