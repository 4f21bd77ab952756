import { usernameRoutes } from '@orilla/contract/usernames';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { withLedger } from '../ledger/withLedger';
import { getRecipient } from './recipients';
import { setUsername } from './setUsername';
import { findUsername, releaseUsername } from './usernameRecords';

export const LOOKUPS_PER_HOUR = 30;

function consumeLookupLimit(
  context: ServerContext,
  profileId: string,
): Promise<void> {
  return consumeRateLimit(context, {
    name: 'username lookups per holder',
    subject: profileId,
    maxCount: LOOKUPS_PER_HOUR,
    windowSeconds: secondsInHour,
  });
}

export function registerUsernameRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, usernameRoutes.getUsername, async ({ session }) => ({
    username: await findUsername(database, session.profileId),
  }));

  registerRoute(
    api,
    usernameRoutes.setUsername,
    async ({ session: { profileId }, body }) => {
      // A refusal reveals that the username exists, so it counts as a look-up.
      await consumeLookupLimit(context, profileId);
      await withLedger(context, [profileId], ledger =>
        setUsername(ledger, profileId, body.username),
      );
      return body;
    },
  );

  registerRoute(
    api,
    usernameRoutes.releaseUsername,
    async ({ session: { profileId } }) => {
      await withLedger(context, [profileId], ledger =>
        releaseUsername(ledger, profileId),
      );
      return { username: null };
    },
  );

  registerRoute(
    api,
    usernameRoutes.lookUpRecipient,
    async ({ session: { profileId }, body: { username } }) => {
      await consumeLookupLimit(context, profileId);
      const match = await getRecipient(
        database,
        profileId,
        'username',
        username,
      );
      return match.recipient;
    },
  );
}
