import { arrivalRuleRoutes as routes } from '@orilla/contract/arrivalRules';
import { ApiError } from '@orilla/contract/errors';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';

export const arrivalRulesFeature: Feature = {
  registerRoutes(api, { database }) {
    registerRoute(api, routes.listArrivalRules, async ({ session }) => ({
      items: await database
        .selectFrom('arrivalRules')
        .select(['currency', 'targetCurrency', 'percent'])
        .where('profileId', '=', session.profileId)
        .orderBy('currency')
        .execute(),
      nextCursor: null,
    }));

    registerRoute(
      api,
      routes.setArrivalRule,
      async ({ session, params, body }) => {
        if (body.targetCurrency === params.currency) {
          throw new ApiError(
            'invalid_request',
            `"targetCurrency" must differ from ${params.currency}`,
          );
        }
        const rule = { ...params, ...body };
        await database
          .insertInto('arrivalRules')
          .values({ ...rule, profileId: session.profileId })
          .onConflict(conflict =>
            conflict.columns(['profileId', 'currency']).doUpdateSet(body),
          )
          .execute();
        return rule;
      },
    );

    registerRoute(
      api,
      routes.deleteArrivalRule,
      async ({ session, params }) => {
        await database
          .deleteFrom('arrivalRules')
          .where('profileId', '=', session.profileId)
          .where('currency', '=', params.currency)
          .execute();
        return {};
      },
    );
  },
};
