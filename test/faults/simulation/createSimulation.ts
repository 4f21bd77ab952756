import { randomUUID } from 'node:crypto';
import { cardProgramSchema } from '@orilla/contract/cardPrograms';
import { CURRENCIES } from '@orilla/contract/currency';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import { expect } from 'vitest';
import { signPartnerEvent } from '../../../dev/sandbox/partner/signPartnerEvent';
import { createRouteServer, STUB_RAILS } from '../../routes/createRouteServer';
import { createRequester } from '../../server/createRequester';
import { findBiller } from '../../server/findBiller';
import { WEBHOOK_SECRET } from '../../server/railFixtures';
import { createPayingHolder } from '../createPayingHolder';
import { createRandom } from '../createRandom';
import { createFaultyRail } from './createFaultyRail';
import type { ModelHolder, Prices } from './model';
import type { Purchase } from './operations/cards';
import type { Deposit } from './operations/deposits';
import type { Payment } from './operations/payments';

const HOLDER_COUNT = 6;

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

function createServer(rail: ReturnType<typeof createFaultyRail>) {
  return createRouteServer({
    rails: {
      payouts: { SEPA: rail, AR: rail, PE: rail, TRC20: rail, ERC20: rail },
      bills: {
        ...STUB_RAILS.bills,
        submit: rail.submit,
        enquire: rail.enquire,
      },
    },
    settings: {
      // The model leaves out these limits.
      DAILY_EXCHANGE_LIMIT_EUR: '999999999999',
      MARKET_PRICE_MAX_AGE_SECONDS: 1e9,
      STABLECOIN_MINIMUM_PAYOUT: '0.000001',
      STABLECOIN_PAYOUTS_PER_DAY: 1e9,
      TREASURY_PRICE_MAX_AGE_HOURS: 1e6,
    },
  });
}

/** A server on a new database, and the model of what it should hold. */
export async function createSimulation(seed: number) {
  const random = createRandom(seed);
  const rail = createFaultyRail();
  const server = await createServer(rail);

  const holders: ModelHolder[] = [];
  while (holders.length < HOLDER_COUNT) {
    const holder = await createPayingHolder(server, {
      program: random.drawItem(cardProgramSchema.options),
      fundingCurrency: random.drawItem(CURRENCIES),
    });
    const wallets = CURRENCIES.map(currency => [
      currency,
      { balance: 0n, held: 0n },
    ]);
    holders.push({ ...holder, wallets: Object.fromEntries(wallets) });
  }

  async function createStaffRequester() {
    const { cookie } = await server.createStaff();
    return createRequester(server.api, undefined, { cookie });
  }

  return {
    random,
    rail,
    server,
    holders,
    biller: await findBiller(holders[0], 'Energía del Ceibo'),
    requestAsAgent: await createStaffRequester(),
    requestAsApprover: await createStaffRequester(),
    prices: {} as Prices,
    deposits: [] as Deposit[],
    payments: new Map<string, Payment>(),
    purchases: [] as Purchase[],
    /** Each sends an earlier request again, and checks that it gets the first response. */
    repeats: [] as (() => Promise<void>)[],

    async sendEvent(type: string, data: object, id: string = randomUUID()) {
      const response = await server.api.inject({
        method: partnerEventRoute.method,
        url: partnerEventRoute.path,
        ...signPartnerEvent(WEBHOOK_SECRET, { id, type, data }),
      });
      expect(response.statusCode, response.body).toBe(200);
      return response.json();
    },
  };
}
