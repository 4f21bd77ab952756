import { describe, expect, test } from 'vitest';
import { buildStatusReport } from '../../../../../dev/bankMessages';
import { IBAN } from '../../../../../test/accountFixtures';
import { createSepaTestServer } from '../../../../../test/server/createSepaTestServer';
import { describePayoutRail } from '../../../../../test/server/describePayoutRail';
import {
  fetchReceipt,
  fetchWallets,
  requestWithdrawal,
} from '../../../../../test/server/moneyRequests';
import { findOrders } from '../../../../../test/server/paymentFiles';
import { settleOutgoingPayment } from '../../../outgoing/settleOutgoingPayment';
import { sendFiles } from '../exchangeFiles';
import { toIsoIdentifier } from '../iso20022/identifiers';
import { quarantinePayouts } from './quarantinePayouts';

const server = await createSepaTestServer();
const { context, bank } = server;

async function startPayout() {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(holder, '40', 'EUR');
  return {
    id,
    endToEndId: toIsoIdentifier(id),
    getOrders: () => findOrders(bank.receivedFiles, id),
    getReceipt: () => fetchReceipt(holder, id),
    getWallet: async () => (await fetchWallets(holder)).EUR,
  };
}

async function sendPayout() {
  const payout = await startPayout();
  await server.sendPayouts();
  return { ...payout, ...payout.getOrders()[0] };
}

function receiveStatus({ messageId, endToEndId }, code, reasonCode) {
  return server.receiveFile(
    buildStatusReport({
      originalMessageId: messageId,
      payments: [{ endToEndId, code, reasonCode }],
    }),
  );
}

function receiveBatchStatus({ messageId }, code, reasonCode) {
  return server.receiveFile(
    buildStatusReport({ originalMessageId: messageId, code, reasonCode }),
  );
}

function buildDebit({ endToEndId }) {
  return { amount: '-40.00', endToEndId, bankReference: `D${endToEndId}` };
}

function buildReturn({ endToEndId }) {
  return {
    amount: '40.00',
    endToEndId,
    bankReference: `R${endToEndId}`,
    returnCode: 'AC04',
  };
}

async function failNextUpload() {
  bank.upload.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(server.sendPayouts()).rejects.toThrow('Connection lost');
}

describePayoutRail('The SEPA adapter', {
  rail: context.rails.payouts.SEPA,
  payout: {
    currency: 'EUR',
    amount: '20.00',
    payee: {
      kind: 'iban',
      name: 'Marta Ejemplo',
      accountRef: IBAN,
      taxId: null,
    },
  },
  async settle({ id }, status) {
    await server.sendPayouts();
    const [order] = findOrders(bank.receivedFiles, id);
    await receiveStatus(order, status === 'completed' ? 'ACSC' : 'RJCT');
  },
  async countOrders({ id }) {
    await server.sendPayouts();
    return findOrders(bank.receivedFiles, id).length;
  },
});

describe('a batch', () => {
  test('is sent with the same bytes after a failed upload', async () => {
    const payout = await startPayout();
    await failNextUpload();
    const [, firstContent] = bank.upload.mock.lastCall;
    await server.sendPayouts();
    expect(payout.getOrders()).toHaveLength(1);
    expect(bank.receivedFiles.at(-1)).toBe(firstContent.toString());
  });

  test('is not sent again after a rename with an unknown result', async () => {
    const payout = await startPayout();
    bank.rename.mockRejectedValueOnce(new Error('Connection lost'));
    await expect(server.sendPayouts()).rejects.toThrow('Connection lost');
    await server.runJobs({ includeDelayed: true });
    await server.sendPayouts();
    expect(payout.getOrders()).toEqual([]);
    expect((await payout.getWallet()).heldAmount).toBe('40.00');
  });

  test('is sent once by concurrent workers', async () => {
    const payout = await startPayout();
    await failNextUpload();
    await Promise.all([
      sendFiles(context),
      sendFiles(context),
      sendFiles(context),
    ]);
    expect(payout.getOrders()).toHaveLength(1);
  });

  test.each([
    ['queued', () => server.runJobs()],
    ['in an unsent batch', failNextUpload],
  ])(
    'never carries a payment that staff failed while it was %s',
    async (_name, prepare) => {
      const payout = await startPayout();
      await prepare();
      await settleOutgoingPayment(context, payout.id, {
        status: 'failed',
        reason: 'rejected_by_rail',
      });
      await server.sendPayouts();
      expect(payout.getOrders()).toEqual([]);
    },
  );
});

describe('a status report', () => {
  test('with a rejection releases the hold and gives the reason', async () => {
    const payout = await sendPayout();
    await receiveStatus(payout, 'RJCT', 'AC04');
    expect(await payout.getReceipt()).toMatchObject({
      status: 'failed',
      failureReason: 'account_closed',
    });
    expect(await payout.getWallet()).toMatchObject({
      balance: '100.00',
      heldAmount: '0.00',
    });
  });

  test.each([
    ['ACSC', undefined, 'completed'],
    ['RJCT', 'FF01', 'failed'],
    ['RJCT', 'DU01', 'pending'],
    ['ACCP', undefined, 'pending'],
    ['RVNM', undefined, 'pending'],
  ])(
    'with the batch status %s (%s) leaves its payments %s',
    async (code, reasonCode, expectedStatus) => {
      const payout = await sendPayout();
      await receiveBatchStatus(payout, code, reasonCode);
      expect((await payout.getReceipt()).status).toBe(expectedStatus);
    },
  );

  test('that rejects one payment leaves the others pending', async () => {
    const otherPayout = await startPayout();
    await receiveStatus(await sendPayout(), 'RJCT', 'AC01');
    expect((await otherPayout.getReceipt()).status).toBe('pending');
  });

  test('on another message changes nothing and needs a review', async () => {
    const payout = await sendPayout();
    const file = await receiveStatus({ ...payout, messageId: 'OTHER' }, 'RJCT');
    expect(file.needsReview).toBe(true);
    expect((await payout.getReceipt()).status).toBe('pending');
  });
});

describe('a debit', () => {
  test('completes its payment once', async () => {
    const payout = await sendPayout();
    await receiveStatus(payout, 'ACSC');
    await server.receiveNotification([buildDebit(payout)]);
    const file = await server.receiveStatement([buildDebit(payout)]);
    expect(file.result.outcomeCounts).toEqual({ repeated: 1 });
    expect(await payout.getWallet()).toMatchObject({
      balance: '60.00',
      heldAmount: '0.00',
    });
  });

  test('of a whole batch completes the payments that were not rejected', async () => {
    const paidPayout = await startPayout();
    const rejectedPayout = await sendPayout();
    await receiveStatus(rejectedPayout, 'RJCT');
    await server.receiveStatement([
      {
        ...buildDebit(paidPayout),
        batchReference: rejectedPayout.messageId,
        payments: [],
      },
    ]);
    expect((await paidPayout.getReceipt()).status).toBe('completed');
  });

  test('of another amount is held', async () => {
    const payout = await sendPayout();
    await server.receiveStatement([
      { ...buildDebit(payout), amount: '-41.00' },
    ]);
    expect(await server.getLatestSuspenseItem()).toMatchObject({
      amount: '-41.00',
      reason: 'unmatched_debit',
    });
    expect((await payout.getReceipt()).status).toBe('pending');
  });

  test('that pays a payment for the second time is held', async () => {
    const debit = buildDebit(await sendPayout());
    const file = await server.receiveStatement([
      debit,
      { ...debit, bankReference: 'SECOND' },
    ]);
    expect(file.result.outcomeCounts).toEqual({ completed: 1, held: 1 });
  });
});

describe('a return', () => {
  test.each([
    ['after', [buildDebit, buildReturn]],
    ['before', [buildReturn, buildDebit]],
  ])('%s its debit refunds the holder', async (_name, builders) => {
    const payout = await sendPayout();
    const file = await server.receiveStatement(
      builders.map(buildEntry => buildEntry(payout)),
    );
    expect(file.result.outcomeCounts).toEqual({ completed: 1, returned: 1 });
    expect(await payout.getReceipt()).toMatchObject({
      status: 'reversed',
      failureReason: 'account_closed',
    });
    expect((await payout.getWallet()).balance).toBe('100.00');
  });

  test.each([
    ['no end-to-end id', { endToEndId: undefined }],
    ['a fee deducted', { amount: '37.00' }],
  ])('with %s is held', async (_name, changes) => {
    const payout = await sendPayout();
    await server.receiveStatement([
      buildDebit(payout),
      { ...buildReturn(payout), ...changes },
    ]);
    expect(await server.getLatestSuspenseItem()).toMatchObject({
      reason: 'unmatched_return',
      externalRef: buildReturn(payout).bankReference,
    });
    expect((await payout.getWallet()).balance).toBe('60.00');
  });
});

describe('after a restore', () => {
  test.each([
    ['not submitted', async () => {}],
    ['queued', () => server.runJobs()],
    ['in an unsent batch', failNextUpload],
  ])(
    'a payout that was %s is not sent, and the bank can complete it',
    async (_name, prepare) => {
      const payout = await startPayout();
      await prepare();
      await quarantinePayouts(context.database);
      await server.sendPayouts();
      await server.receiveStatement([buildDebit(payout)]);
      expect(payout.getOrders()).toEqual([]);
      expect((await payout.getReceipt()).status).toBe('completed');
    },
  );
});
