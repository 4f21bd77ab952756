import { createSession } from '../../../server/src/auth/createSession';
import type { Database } from '../../../server/src/database/tables';
import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { accountCalls, type AccountSummary } from './contract';
import { createAccount } from './createAccount';

const MAX_LISTED_ACCOUNTS = 20;

function listAccounts(database: Database): Promise<AccountSummary[]> {
  return database
    .selectFrom('profiles')
    .leftJoin('sessions', 'sessions.profileId', 'profiles.id')
    .select(['profiles.email', 'profiles.fullName'])
    .select(({ selectFrom }) =>
      selectFrom('kycChecks')
        .select('kycChecks.id')
        .whereRef('kycChecks.profileId', '=', 'profiles.id')
        .where('kycChecks.status', '=', 'pending')
        .as('pendingCheckId'),
    )
    .groupBy('profiles.id')
    .orderBy(
      ({ fn }) => fn.max('sessions.createdAt'),
      order => order.desc().nullsLast(),
    )
    .orderBy('profiles.id')
    .limit(MAX_LISTED_ACCOUNTS)
    .execute();
}

export const accountsFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, accountCalls.createAccount, ({ body }) =>
      createAccount(context, body ?? {}),
    );
    registerRoute(api, accountCalls.createSession, ({ body }) =>
      createSession(context, {
        email: body.email,
        isPinProved: true,
        deviceName: 'Browser preview',
      }),
    );
    registerRoute(api, accountCalls.listAccounts, async () => ({
      items: await listAccounts(context.database),
    }));
  },
};
