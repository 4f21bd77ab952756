import { billerRoutes } from '@orilla/contract/billers';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { requireHomeCountry } from '../servicePayments/requireHomeCountry';
import { createIndexLoader } from './createIndexLoader';
import { searchBillers } from './searchBillers';
import { syncCatalogueIfStale, syncCatalogueJob } from './syncCatalogue';

export const billersFeature: Feature = {
  registerRoutes(api, { database }) {
    const loadIndex = createIndexLoader(database);
    registerRoute(
      api,
      billerRoutes.searchBillers,
      async ({ session, query }) => {
        await requireHomeCountry(database, session.profileId);
        const index = await loadIndex(query.country);
        return searchBillers(database, index, session.profileId, query);
      },
    );
  },
  jobHandlers: [createJobHandler(syncCatalogueJob, syncCatalogueIfStale)],
};
