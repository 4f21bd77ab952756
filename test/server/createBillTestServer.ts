import { beforeEach, vi } from 'vitest';
import { SAMPLE_CARRIERS } from '../../dev/samples/billers/sampleCatalogue';
import { storeCatalogue } from '../../server/src/billers/syncCatalogue';
import type { BillRail } from '../../server/src/rails/bills/BillRail';
import { createMoneyTestServer } from './createMoneyTestServer';
import { TEST_BILLERS, TEST_INVOICE } from './railFixtures';

/** Each test starts with `TEST_BILLERS`, where every customer owes `TEST_INVOICE` and every payment completes. */
export async function createBillTestServer() {
  const billRail = {
    listBillers: vi.fn<BillRail['listBillers']>(),
    listCarriers: vi.fn<BillRail['listCarriers']>(async () => SAMPLE_CARRIERS),
    getCustomer: vi.fn<BillRail['getCustomer']>(async (_id, customerRef) => ({
      customerRef,
      customerName: 'Marta Ejemplo',
      invoices: [TEST_INVOICE],
    })),
    submit: vi.fn<BillRail['submit']>(async () => ({
      status: 'completed',
      externalRef: 'CODE-1',
    })),
    enquire: vi.fn<BillRail['enquire']>(),
  };
  const server = await createMoneyTestServer({ rails: { bills: billRail } });
  beforeEach(async () => {
    Object.values(billRail).forEach(mock => mock.mockReset());
    await storeCatalogue(server.context, {
      billers: TEST_BILLERS,
      carriers: SAMPLE_CARRIERS,
    });
  });
  return { ...server, billRail };
}
