import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { messageCalls } from './contract';
import type { Inbox } from './createInbox';

export function createMessagesFeature(inbox: Inbox): Feature {
  return {
    registerRoutes(api) {
      registerRoute(api, messageCalls.listMessages, async ({ query }) => ({
        items: inbox.listMessages(query.to),
      }));
    },
  };
}
