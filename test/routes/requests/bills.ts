import { randomInt } from 'node:crypto';
import { billerRoutes } from '@orilla/contract/billers';
import { billRoutes } from '@orilla/contract/bills';
import { servicePaymentSettledEvent } from '@orilla/contract/partner/bills';
import { topupRoutes } from '@orilla/contract/topups';
import type { TestHolder } from '../../server/createTestHolder';
import { findBiller } from '../../server/findBiller';
import { TEST_INVOICE } from '../../server/railFixtures';
import { defineEventRequest, defineHolderRequest } from '../defineRequest';

const TOPUP = { phone: '+5491123456789', carrier: 'Claro', amount: '2000' };

/** An invoice can be paid once across all holders, so each call names a new customer. */
async function generateBillAccount(holder: TestHolder) {
  const biller = await findBiller(holder, 'Energía del Ceibo');
  return { billerId: biller.id, customerRef: String(randomInt(1e9, 1e10)) };
}

async function selectNewSavedBill(holder: TestHolder) {
  const { id } = await holder.request(billRoutes.saveBill, {
    body: await generateBillAccount(holder),
  });
  return { params: { id } };
}

export const BILL_REQUESTS = [
  defineHolderRequest(billerRoutes.searchBillers, () => ({
    query: { country: 'AR', q: 'energia' } as const,
  })),
  defineHolderRequest(billRoutes.enquireBill, async holder => ({
    body: await generateBillAccount(holder),
  })),
  defineHolderRequest(billRoutes.createBillPayment, async holder => ({
    body: {
      ...(await generateBillAccount(holder)),
      invoiceNumber: TEST_INVOICE.number,
      amount: '4500',
      confirmation: holder.confirmation,
    },
  })),

  defineHolderRequest(billRoutes.listSavedBills),
  defineHolderRequest(billRoutes.saveBill, async holder => ({
    body: { ...(await generateBillAccount(holder)), nickname: 'Luz' },
  })),
  defineHolderRequest(billRoutes.renameSavedBill, async holder => ({
    ...(await selectNewSavedBill(holder)),
    body: { nickname: 'Luz' },
  })),
  defineHolderRequest(billRoutes.deleteSavedBill, selectNewSavedBill),

  defineHolderRequest(topupRoutes.listCarriers),
  defineHolderRequest(topupRoutes.listRecentTopups),
  defineHolderRequest(topupRoutes.createTopup, ({ confirmation }) => ({
    body: { ...TOPUP, confirmation },
  })),
  defineEventRequest(
    servicePaymentSettledEvent,
    async ({ request, confirmation }) => {
      const { id } = await request(topupRoutes.createTopup, {
        body: { ...TOPUP, confirmation },
      });
      return { id, outcome: { status: 'completed', externalRef: 'CODE-1' } };
    },
  ),
];
