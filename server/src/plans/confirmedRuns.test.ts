import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { billRoutes } from '@orilla/contract/bills';
import { ApiError } from '@orilla/contract/errors';
import { planRoutes } from '@orilla/contract/plans';
import { beforeEach, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createBillTestServer } from '../../../test/server/createBillTestServer';
import { findBiller } from '../../../test/server/findBiller';
import { fetchWallets, requestQuote } from '../../../test/server/moneyRequests';
import {
  countPayments,
  createPlan,
  fetchPlan,
  PLAN_PARAMS as params,
  prepareRun,
  savePlan,
} from '../../../test/server/planRequests';
import { TEST_INVOICE } from '../../../test/server/railFixtures';

const server = await createBillTestServer();
let holder;
let plan;

beforeEach(async () => {
  holder = await server.createHolder({
    balances: { EUR: '500', ARS: '200000' },
  });
  plan = await createPlan(holder);
});

function createRun(body, idempotencyKey?: string) {
  return holder.request(planRoutes.createRun, { params, body, idempotencyKey });
}

async function payPlan() {
  const { id } = await createRun(await prepareRun(holder));
  return holder.request(planRoutes.getRun, { params: { id } });
}

function setInvoices(invoices) {
  server.billRail.getCustomer.mockImplementation(async (_id, customerRef) => ({
    customerRef,
    customerName: null,
    invoices,
  }));
}

test('one confirmation exchanges once and gives each payment a receipt', async () => {
  expect(await payPlan()).toMatchObject({
    totalAmount: '157500.00',
    cost: '105.00',
    transactions: [
      { type: 'transfer_out', amount: '-150000.00' },
      { type: 'bill', amount: '-4500.00' },
      { type: 'topup', amount: '-3000.00' },
    ],
  });
  expect(await fetchWallets(holder)).toMatchObject({
    EUR: { balance: '395.00' },
    ARS: { availableBalance: '200000.00' },
  });
});

test('an extra run leaves the schedule as it is', async () => {
  await payPlan();
  expect(await fetchPlan(holder)).toMatchObject({ nextRunAt: plan.nextRunAt });
});

test('the peso wallet pays an entered bill without a quote', async () => {
  const biller = await findBiller(holder, 'Universidad Abierta Jacarandá');
  const savedBill = await holder.request(billRoutes.saveBill, {
    body: { billerId: biller.id, customerRef: '204816' },
  });
  const { version } = await savePlan(holder, {
    items: [{ kind: 'bill', savedBillId: savedBill.id, amount: '85000' }],
    fundingCurrency: 'ARS',
    costCap: null,
    schedule: null,
  });

  await createRun({
    version,
    totalAmount: '85000',
    confirmation: { pin: holder.pin },
  });

  expect(await fetchWallets(holder)).toMatchObject({
    ARS: { availableBalance: '115000.00' },
  });
});

test('a repeated request gets the first result, even after the plan is deleted', async () => {
  const body = await prepareRun(holder);
  const firstResponse = await createRun(body, 'key');
  await holder.request(planRoutes.deletePlan, { params });

  expect(await createRun(body, 'key')).toEqual(firstResponse);
  expect(await countPayments(holder)).toBe(3);
});

test('two devices that confirm the same preview pay once', async () => {
  setInvoices([]);
  const bodies = [await prepareRun(holder), await prepareRun(holder)];
  expect(await countOutcomes(bodies.map(body => createRun(body)))).toEqual({
    ok: 1,
    plan_changed: 1,
  });
});

test('pays nothing if an invoice changed after the preview', async () => {
  const body = await prepareRun(holder);
  setInvoices([{ ...TEST_INVOICE, amount: '4600' }]);
  await expect(createRun(body)).rejects.toMatchObject({ code: 'plan_changed' });
});

test('refuses a quote that does not buy the total', async () => {
  const { id: quoteId } = await requestQuote(holder, {
    from: 'EUR',
    to: 'ARS',
    toAmount: '15',
  });
  await expect(
    createRun({ ...(await prepareRun(holder)), quoteId }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

test('pays every open invoice of a bill', async () => {
  setInvoices([
    TEST_INVOICE,
    { ...TEST_INVOICE, number: '43', amount: '1500' },
  ]);
  const { lines, transactions } = await payPlan();
  expect(lines[1].amount).toBe('6000.00');
  expect(transactions).toHaveLength(4);
});

test.each([
  ['nothing_owed', () => setInvoices([])],
  [
    'removed',
    () =>
      holder.request(billRoutes.deleteSavedBill, {
        params: { id: plan.items[1].savedBillId },
      }),
  ],
  [
    'not_payable',
    () =>
      server.billRail.getCustomer.mockRejectedValue(
        new ApiError('customer_not_found', 'Unknown'),
      ),
  ],
])('omits a bill as %s and pays the rest', async (omissionReason, arrange) => {
  await arrange();
  const { lines, totalAmount } = await payPlan();
  expect(lines[1]).toMatchObject({ item: { name: 'Luz' }, omissionReason });
  expect(totalAmount).toBe('153000.00');
});

test('omits a removed beneficiary and pays the rest', async () => {
  await holder.request(beneficiaryRoutes.deleteBeneficiary, {
    params: { id: plan.items[0].beneficiaryId },
  });
  const { lines, totalAmount } = await payPlan();
  expect(lines[0]).toMatchObject({
    item: { name: 'Marta Ejemplo' },
    omissionReason: 'removed',
  });
  expect(totalAmount).toBe('7500.00');
});

test('another holder cannot read the run', async () => {
  const { id } = await createRun(await prepareRun(holder));
  const otherHolder = await server.createHolder();
  await expect(
    otherHolder.request(planRoutes.getRun, { params: { id } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
