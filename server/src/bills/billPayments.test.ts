import { randomInt } from 'node:crypto';
import { billerRoutes } from '@orilla/contract/billers';
import { billRoutes } from '@orilla/contract/bills';
import { ApiError } from '@orilla/contract/errors';
import { describe, expect, test } from 'vitest';
import { createBillTestServer } from '../../../test/server/createBillTestServer';
import { findBiller } from '../../../test/server/findBiller';
import {
  fetchReceipt,
  fetchTransactions,
  fetchWallets,
  requestQuote,
} from '../../../test/server/moneyRequests';
import { TEST_INVOICE } from '../../../test/server/railFixtures';

const server = await createBillTestServer();
const { billRail } = server;
const REFUSAL = { status: 'failed', reason: 'rejected_by_biller' } as const;

async function createPayer({
  billerName = 'Energía del Ceibo',
  country = 'AR',
  customerRef = String(randomInt(1e9, 1e10)),
  balances = { ARS: '10000' },
} = {}) {
  const holder = await server.createHolder({ balances });
  const { id: billerId } = await findBiller(holder, billerName, country);
  const account = { billerId, customerRef };
  return {
    ...holder,
    customerRef,
    listInvoices: async () =>
      (await holder.request(billRoutes.enquireBill, { body: account }))
        .invoices,
    payBill: (overrides = {}, idempotencyKey = undefined) =>
      holder.request(billRoutes.createBillPayment, {
        body: {
          ...account,
          invoiceNumber: TEST_INVOICE.number,
          amount: '4500.00',
          confirmation: { pin: holder.pin },
          ...overrides,
        },
        idempotencyKey,
      }),
  };
}

function setInvoices({ customerRef }, invoices) {
  billRail.getCustomer.mockResolvedValue({
    customerRef,
    customerName: null,
    invoices,
  });
}

function expectRefusal(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

describe('an invoice', () => {
  test('of 4,500 leaves 5,500 of 10,000 pesos', async () => {
    const payer = await createPayer();
    await payer.payBill();
    await server.runJobs();
    expect((await fetchWallets(payer)).ARS.balance).toBe('5500.00');
  });

  test('of a Peruvian biller is paid in soles', async () => {
    const payer = await createPayer({
      billerName: 'Cantuta',
      country: 'PE',
      balances: { PEN: '100' },
    });
    setInvoices(payer, [{ ...TEST_INVOICE, amount: '45' }]);
    expect(await payer.payBill({ amount: '45' })).toMatchObject({
      currency: 'PEN',
      amount: '-45.00',
    });
  });

  test("has a receipt with the biller's confirmation code", async () => {
    const payer = await createPayer();
    const { id } = await payer.payBill();
    await server.runJobs();
    expect(await fetchReceipt(payer, id)).toMatchObject({
      externalRef: 'CODE-1',
      bill: {
        biller: { name: 'Energía del Ceibo' },
        customerRef: payer.customerRef,
        invoiceNumber: TEST_INVOICE.number,
      },
    });
  });

  test('is refused if its amount changed', async () => {
    const payer = await createPayer();
    setInvoices(payer, [{ ...TEST_INVOICE, amount: '4860' }]);
    await expectRefusal(payer.payBill(), 'invoice_amount_changed');
  });

  test('must be named for a biller with fetched amounts', async () => {
    const payer = await createPayer();
    await expectRefusal(
      payer.payBill({ invoiceNumber: undefined }),
      'invalid_request',
    );
  });

  test('is submitted under a new id if its id expired meanwhile', async () => {
    const payer = await createPayer();
    setInvoices(payer, [
      { ...TEST_INVOICE, expiresAt: '2000-01-01T00:00:00Z' },
    ]);
    await payer.payBill();
    setInvoices(payer, [{ ...TEST_INVOICE, id: 'new-id' }]);
    await server.runJobs();
    expect(billRail.submit.mock.lastCall[0].service.invoiceId).toBe('new-id');
  });

  test('puts its biller first in the search', async () => {
    const payer = await createPayer({ billerName: 'Hornero' });
    await payer.payBill();
    const { items } = await payer.request(billerRoutes.searchBillers, {
      query: { country: 'AR' },
    });
    expect(items[0]).toMatchObject({ name: 'Hornero Fibra', isRecent: true });
  });
});

describe('an enquiry', () => {
  test('lists the earliest due date first', async () => {
    const payer = await createPayer();
    setInvoices(payer, [
      TEST_INVOICE,
      { ...TEST_INVOICE, number: 'overdue', dueDate: '2026-11-30' },
    ]);
    expect((await payer.listInvoices())[0].number).toBe('overdue');
  });

  test('marks an invoice that is being paid', async () => {
    const payer = await createPayer();
    await payer.payBill();
    expect(await payer.listInvoices()).toEqual([
      {
        number: TEST_INVOICE.number,
        amount: '4500.00',
        dueDate: TEST_INVOICE.dueDate,
        status: 'pending',
      },
    ]);
  });

  test('omits a paid invoice that the biller still lists', async () => {
    const payer = await createPayer();
    await payer.payBill();
    await server.runJobs();
    expect(await payer.listInvoices()).toEqual([]);
  });

  test('refuses a reference in another format', async () => {
    const payer = await createPayer({ customerRef: '123' });
    await expectRefusal(payer.listInvoices(), 'customer_ref_invalid');
  });
});

describe('one payment', () => {
  test('results from a double tap', async () => {
    const payer = await createPayer();
    const [first, second] = await Promise.all([
      payer.payBill({}, 'key'),
      payer.payBill({}, 'key'),
    ]);
    expect(second).toEqual(first);
    expect((await fetchWallets(payer)).ARS.availableBalance).toBe('5500.00');
  });

  test('is returned to a retry while the biller is down', async () => {
    const payer = await createPayer();
    const expected = await payer.payBill({}, 'key');
    billRail.getCustomer.mockRejectedValue(
      new ApiError('biller_unavailable', 'Down'),
    );
    expect(await payer.payBill({}, 'key')).toEqual(expected);
  });

  test('results from two keys', async () => {
    const payer = await createPayer();
    await payer.payBill();
    await expectRefusal(payer.payBill(), 'invoice_already_paid');
  });

  test('results from two holders at once', async () => {
    const first = await createPayer();
    const payers = [
      first,
      await createPayer({ customerRef: first.customerRef }),
    ];
    await Promise.allSettled(payers.map(payer => payer.payBill()));
    const payments = await Promise.all(
      payers.map(payer => fetchTransactions(payer, { type: 'bill' })),
    );
    expect(payments.flat()).toHaveLength(1);
  });

  test('results from two spellings of a reference', async () => {
    const payer = await createPayer({
      billerName: 'Pampero',
      customerRef: '0012345678',
    });
    setInvoices(payer, [TEST_INVOICE]);
    await payer.payBill();
    await expectRefusal(
      payer.payBill({ customerRef: '12345678' }),
      'invoice_already_paid',
    );
  });
});

describe('a refusal by the biller', () => {
  async function createRefusedPayment() {
    const payer = await createPayer();
    billRail.submit.mockResolvedValueOnce(REFUSAL);
    const { id } = await payer.payBill();
    await server.runJobs();
    return { payer, id };
  }

  test('releases the hold and gives the reason', async () => {
    const { payer, id } = await createRefusedPayment();
    expect((await fetchReceipt(payer, id)).failureReason).toBe(REFUSAL.reason);
    expect((await fetchWallets(payer)).ARS.availableBalance).toBe('10000.00');
  });

  test('lets the invoice be paid again', async () => {
    const { payer } = await createRefusedPayment();
    expect((await payer.payBill()).status).toBe('pending');
  });
});

test('a timeout keeps the hold until an enquiry settles the payment', async () => {
  const payer = await createPayer();
  billRail.submit.mockRejectedValue(new Error('timeout'));
  await payer.payBill();
  await server.runJobs();
  expect((await fetchWallets(payer)).ARS.heldAmount).toBe('4500.00');

  billRail.enquire.mockResolvedValue({ status: 'completed' });
  await server.runJobs({ includeDelayed: true });
  expect((await fetchWallets(payer)).ARS.balance).toBe('5500.00');
  expect(billRail.submit).toHaveBeenCalledOnce();
});

describe('a shortfall', () => {
  async function payWithQuote(payer, toAmount, to = 'ARS') {
    const quote = await requestQuote(payer, { from: 'EUR', to, toAmount });
    return payer.payBill({ quoteId: quote.id });
  }
  const balances = { ARS: '1500', EUR: '10' };

  test('is exchanged together with the payment', async () => {
    const payer = await createPayer({ balances });
    await payWithQuote(payer, '3000');
    expect(await fetchWallets(payer)).toMatchObject({
      EUR: { balance: '8.00' },
      ARS: { availableBalance: '0.00' },
    });
  });

  test('is not exchanged if the payment is refused', async () => {
    const payer = await createPayer({ balances });
    await expectRefusal(payWithQuote(payer, '1500'), 'insufficient_balance');
    expect((await fetchWallets(payer)).EUR.balance).toBe('10.00');
  });

  test('is refused in another currency', async () => {
    const payer = await createPayer({ balances });
    await expectRefusal(payWithQuote(payer, '8', 'PEN'), 'currency_mismatch');
  });
});

describe('an entered amount', () => {
  async function payTuition(amount) {
    const payer = await createPayer({ billerName: 'Universidad' });
    return payer.payBill({ amount, invoiceNumber: undefined });
  }

  test('may be paid repeatedly', async () => {
    const payer = await createPayer({ billerName: 'Universidad' });
    await payer.payBill({ amount: '1000', invoiceNumber: undefined });
    await payer.payBill({ amount: '1000', invoiceNumber: undefined });
    expect((await fetchWallets(payer)).ARS.heldAmount).toBe('2000.00');
  });

  test.each([
    ['999.99', 'amount_too_small'],
    ['2000000.01', 'amount_too_large'],
    ['1000.001', 'amount_precision'],
  ])('of %s is refused with %s', async (amount, code) => {
    await expectRefusal(payTuition(amount), code);
  });
});
