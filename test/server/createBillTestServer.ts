import { billerRoutes, type Biller } from '@orilla/contract/billers';
import type { PartnerInvoice } from '@orilla/contract/partner/bills';
import { beforeEach, vi } from 'vitest';
import {
  SAMPLE_BILLERS,
  SAMPLE_CARRIERS,
} from '../../dev/samples/billers/sampleCatalogue';
import { storeCatalogue } from '../../server/src/billers/syncCatalogue';
import type { BillRail } from '../../server/src/rails/bills/BillRail';
import { createMoneyTestServer } from './createMoneyTestServer';
import type { TestHolder } from './createTestHolder';

export const TEST_BILLERS = SAMPLE_BILLERS.filter(({ region }) =>
  region?.startsWith('Todo el país'),
);

export const TEST_INVOICE: PartnerInvoice = {
  id: 'invoice-id',
  expiresAt: '2999-01-01T00:00:00Z',
  number: '0001-00000042',
  amount: '4500',
  dueDate: '2027-01-31',
};

export async function findBiller(
  holder: TestHolder,
  q: string,
  country: Biller['country'] = 'AR',
): Promise<Biller> {
  const { items } = await holder.request(billerRoutes.searchBillers, {
    query: { country, q },
  });
  return items[0]!;
}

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
