import { setPrices } from '../../server/src/rates/setPrices';
import type { TestServer } from '../server/createTestServer';
import { TEST_PRICES } from '../server/railFixtures';

/** Undoes what an earlier request has changed for every holder. */
export async function resetSharedState({ context }: TestServer) {
  const { database, clock } = context;
  await setPrices(context, TEST_PRICES);
  await database.updateTable('prices').set({ pausedSide: null }).execute();
  await database
    .updateTable('databaseEpochs')
    .set({ resumedAt: clock.now() })
    .where('resumedAt', 'is', null)
    .execute();
  await database
    .updateTable('walletRestrictions')
    .set({ endedAt: clock.now() })
    .where('profileId', 'is', null)
    .where('endedAt', 'is', null)
    .execute();
}
