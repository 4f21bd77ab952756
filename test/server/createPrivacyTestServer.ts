import { vi } from 'vitest';
import { SAMPLE_CARRIERS } from '../../dev/samples/billers/sampleCatalogue';
import {
  deriveCbu,
  deriveChainAddress,
} from '../../dev/sandbox/accountNumbers';
import { storeCatalogue } from '../../server/src/billers/syncCatalogue';
import { createCardTestServer } from './createCardTestServer';
import { COLLECTION_ACCOUNT, TEST_BILLERS, TEST_INVOICE } from './railFixtures';

/** A `createCardTestServer` with every other rail through which personal data gets stored. */
export async function createPrivacyTestServer() {
  const server = await createCardTestServer();
  const ibanRail = { closeIban: vi.fn() };
  Object.assign(server.context.rails, {
    ibans: ibanRail,
    collectionAccount: COLLECTION_ACCOUNT,
    depositAddresses: {
      TRC20: {
        deriveAddress: index => deriveChainAddress('TRC20', String(index)),
      },
    },
    localDeposits: {
      openAccount: async ({ holderId, holderName }) => ({
        accountRef: deriveCbu(holderId),
        alias: null,
        bankName: 'Banco Ejemplo',
        holderName,
      }),
    },
    bills: {
      getCustomer: async (_billerId, customerRef) => ({
        customerRef,
        customerName: null,
        invoices: [TEST_INVOICE],
      }),
      submit: async () => ({ status: 'completed' }),
    },
  });
  await storeCatalogue(server.context, {
    billers: TEST_BILLERS,
    carriers: SAMPLE_CARRIERS,
  });
  return { ...server, ibanRail };
}

export type PrivacyTestServer = Awaited<
  ReturnType<typeof createPrivacyTestServer>
>;
