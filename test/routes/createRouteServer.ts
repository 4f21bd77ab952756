import type { Currency } from '@orilla/contract/currency';
import { railNameSchema } from '@orilla/contract/staff/reconciliation';
import { SAMPLE_CARRIERS } from '../../dev/samples/billers/sampleCatalogue';
import {
  deriveCbu,
  deriveCci,
  deriveChainAddress,
} from '../../dev/sandbox/accountNumbers';
import { storeCatalogue } from '../../server/src/billers/syncCatalogue';
import type { BalanceRail } from '../../server/src/rails/balances/BalanceRail';
import type { Rails } from '../../server/src/rails/Rails';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from '../server/createTestServer';
import {
  CARD_SECRETS,
  COLLECTION_ACCOUNT,
  TEST_BILLERS,
  TEST_INVOICE,
  WEBHOOK_SECRET,
} from '../server/railFixtures';

const PENDING_RAIL = {
  submit: async () => ({ status: 'pending' as const }),
  enquire: async () => ({ status: 'pending' as const }),
};

/** Reports what the books say, so every reconciliation matches. */
function createBalanceRail(railName: string): BalanceRail {
  return {
    async listBalances({ pool }) {
      const { rows } = await pool.query<{ currency: Currency; amount: string }>(
        `select currency, -sum(amount) as amount from journal_entries
         where house_account = $1 group by currency`,
        [`rail:${railName}`],
      );
      return rows;
    },
  };
}

export const STUB_RAILS = {
  collectionAccount: COLLECTION_ACCOUNT,
  payouts: {
    SEPA: PENDING_RAIL,
    AR: PENDING_RAIL,
    PE: PENDING_RAIL,
    TRC20: PENDING_RAIL,
    ERC20: PENDING_RAIL,
  },
  // `fundWallets` deposits from the rail `test`.
  balances: Object.fromEntries(
    [...railNameSchema.options, 'test'].map(name => [
      name,
      createBalanceRail(name),
    ]),
  ),
  bills: {
    ...PENDING_RAIL,
    listBillers: async () => ({
      items: TEST_BILLERS,
      nextCursor: null,
      totalCount: TEST_BILLERS.length,
    }),
    listCarriers: async () => SAMPLE_CARRIERS,
    getCustomer: async (_billerId, customerRef) => ({
      customerRef,
      customerName: null,
      invoices: [TEST_INVOICE],
    }),
  },
  cards: {
    issueCard: async () => ({ last4: '4821', expiry: '12/99' }),
    cancelCard: async () => ({}),
    getDetails: async () => CARD_SECRETS,
    getPin: async () => CARD_SECRETS,
  },
  depositAddresses: {
    TRC20: {
      deriveAddress: index => deriveChainAddress('TRC20', String(index)),
    },
    ERC20: {
      deriveAddress: index => deriveChainAddress('ERC20', String(index)),
    },
  },
  ibans: { requestIban: async () => ({}), closeIban: async () => ({}) },
  localDeposits: {
    openAccount: async ({ holderId, holderName, currency }) => ({
      accountRef:
        currency === 'ARS' ? deriveCbu(holderId) : deriveCci(holderId),
      alias: null,
      bankName: 'Banco Ejemplo',
      holderName,
    }),
    createCheckout: async () => ({ url: 'https://checkout.example' }),
  },
  payeeNames: {
    checkPayeeName: async ({ name }) => ({
      result: 'match',
      holderName: name,
      bankName: null,
    }),
  },
} satisfies Partial<Rails>;

/** A test server with every rail, and without the limits that all requests of one test process share. */
export async function createRouteServer({
  rails,
  settings,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const server = await createTestServer({
    ...options,
    rails: { ...STUB_RAILS, ...rails },
    settings: {
      // The source directory has an index.html too, and needs no build.
      CONSOLE_DIRECTORY: 'console',
      PARTNER_WEBHOOK_SECRET: WEBHOOK_SECRET,
      CODES_PER_CALLER_PER_HOUR: 1e9,
      REQUESTS_PER_CALLER_PER_MINUTE: 1e9,
      ...settings,
    },
  });
  await storeCatalogue(server.context, {
    billers: TEST_BILLERS,
    carriers: SAMPLE_CARRIERS,
  });
  return server;
}
