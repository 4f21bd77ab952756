import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { verifyLedger } from '../../server/src/ledger/verifyLedger';
import { setPrices } from '../../server/src/rates/setPrices';
import {
  createTestPayoutRail,
  type TestPayoutRail,
} from './createTestPayoutRail';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from './createTestServer';
import { TEST_PRICES } from './railFixtures';

export interface MoneyTestServer extends TestServer {
  /** Serves all five payout rails. */
  payoutRail: TestPayoutRail;
}

/**
 * Call it at the top level of a test file. Each test starts with fresh `TEST_PRICES` and an empty
 * job queue, and fails if it leaves the ledger inconsistent. The server closes after the last test.
 */
export async function createMoneyTestServer(
  options: TestServerOptions = {},
): Promise<MoneyTestServer> {
  const payoutRail = createTestPayoutRail();
  const payouts = {
    SEPA: payoutRail,
    AR: payoutRail,
    PE: payoutRail,
    TRC20: payoutRail,
    ERC20: payoutRail,
  };
  const server = await createTestServer({
    ...options,
    rails: { payouts, ...options.rails },
  });
  const { context } = server;

  beforeEach(async () => {
    await setPrices(context, TEST_PRICES);
    await context.pool.query(
      'select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs',
    );
    payoutRail.submit.mockReset();
    payoutRail.enquire.mockReset();
  });
  afterEach(async () =>
    expect(await verifyLedger(context.database)).toEqual([]),
  );
  afterAll(server.close);
  return { ...server, payoutRail };
}
