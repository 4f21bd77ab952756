import { approvalRoutes } from '@orilla/contract/staff/approvals';
import { stuckPaymentRoutes } from '@orilla/contract/staff/stuckPayments';
import { ticketRoutes } from '@orilla/contract/tickets';
import { beforeEach, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchNoticeKinds } from '../../../test/server/fetchNotices';
import {
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { approveAsColleague } from '../../../test/server/requestAndApprove';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';
import { queueTransfer } from '../rails/chains/sending/transferRecords';

const CONFLICT = { code: 'conflict' };

const server = await createMoneyTestServer();
const staff = await server.createStaff();

let holder;
let params;
beforeEach(async () => {
  holder = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(holder, '40', 'EUR');
  params = { id };
  await server.runJobs();
  await server.advanceTime({ hours: 25 });
  await server.runJobs();
});

function fetchPayment() {
  return staff.request(stuckPaymentRoutes.getPayment, { params });
}

function reportStatus(status) {
  return settleOutgoingPayment(server.context, params.id, {
    status,
    reason: 'rejected_by_rail',
  });
}

async function requestSettlement(outcome) {
  const { approvalId } = await staff.request(
    stuckPaymentRoutes.requestSettlement,
    {
      params,
      body: { outcome, evidence: 'Bank case 1' },
    },
  );
  return approvalId;
}

async function settleByHand(outcome) {
  await approveAsColleague(server, await requestSettlement(outcome));
}

test('an overdue payment is listed for staff', async () => {
  const { items } = await staff.request(stuckPaymentRoutes.listPayments);
  expect(items.at(-1)).toMatchObject({
    ...params,
    flag: 'overdue',
    rail: 'SEPA',
  });
});

test('an overdue payment opens one ticket and sends one notice', async () => {
  await server.runJobs({ includeDelayed: true });
  const { items } = await holder.request(ticketRoutes.listTickets);
  expect(items).toMatchObject([
    { status: 'open', linkedTransactionId: params.id },
  ]);
  expect(await fetchNoticeKinds(holder)).toEqual([
    'money_received',
    'payment_delayed',
  ]);
});

test("asking again applies the rail's answer and extends the history", async () => {
  server.payoutRail.setResult(params.id, { status: 'completed' });
  await staff.request(stuckPaymentRoutes.enquirePayment, { params });
  await server.runJobs();
  const { events } = await fetchPayment();
  expect(events.map(event => event.type)).toEqual([
    'completed',
    'enquiry_requested',
    'overdue',
    'submitted',
  ]);
});

test('the requester cannot approve a settlement', async () => {
  const id = await requestSettlement('not_paid');
  await expect(
    staff.request(approvalRoutes.decideApproval, {
      params: { id },
      body: { decision: 'approved' },
    }),
  ).rejects.toMatchObject({ code: 'forbidden' });
  expect(await fetchPayment()).toMatchObject({
    status: 'pending',
    isAwaitingApproval: true,
  });
});

test('a second request is refused while one waits', async () => {
  await requestSettlement('paid');
  await expect(requestSettlement('not_paid')).rejects.toMatchObject(CONFLICT);
});

test.each([
  [[], 'paid', '60.00'],
  [[], 'not_paid', '100.00'],
  [['completed', 'failed'], 'paid', '60.00'],
  [['completed', 'failed'], 'not_paid', '100.00'],
  [['failed', 'completed'], 'paid', '60.00'],
  [['failed', 'completed'], 'not_paid', '100.00'],
])(
  'after the reports %j, settling as %s leaves %s',
  async (reports, outcome, balance) => {
    for (const status of reports) {
      await reportStatus(status);
    }
    await settleByHand(outcome);
    expect((await fetchWallets(holder)).EUR).toMatchObject({
      balance,
      heldAmount: '0.00',
    });
    expect((await fetchPayment()).flag).toBeNull();
  },
);

test('a repeated conflicting report is charged once', async () => {
  await reportStatus('failed');
  await reportStatus('completed');
  await settleByHand('paid');
  await reportStatus('completed');
  await settleByHand('paid');
  expect((await fetchWallets(holder)).EUR.balance).toBe('60.00');
});

test('a settlement cannot be approved once the rail has answered', async () => {
  const approvalId = await requestSettlement('not_paid');
  await reportStatus('completed');
  await expect(approveAsColleague(server, approvalId)).rejects.toMatchObject(
    CONFLICT,
  );
});

test('a signed chain payout cannot be failed by hand', async () => {
  await queueTransfer(
    { ...server.context, network: 'TRC20' },
    {
      ...params,
      purpose: 'payout',
      sender: 'sender',
      recipient: 'recipient',
      asset: 'USDT',
      units: 1n,
    },
  );
  await server.context.database
    .updateTable('chainTransfers')
    .set({ status: 'signed' })
    .execute();
  await expect(settleByHand('not_paid')).rejects.toThrow('signed');
});
