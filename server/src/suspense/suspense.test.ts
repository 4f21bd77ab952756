import { randomUUID } from 'node:crypto';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import { suspenseRoutes } from '@orilla/contract/staff/suspense';
import { describe, expect, test } from 'vitest';
import { IBAN } from '../../../test/accountFixtures';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchWallets } from '../../../test/server/moneyRequests';
import { resolveSuspenseItem } from '../../../test/server/resolveSuspenseItem';
import { completeDeposit, recallDeposit } from '../incoming/deposits';
import { withLedger } from '../ledger/withLedger';
import { holdInSuspense } from './holdInSuspense';
import { purgeSenderDetailsJob } from './purgeSenderDetails';

const server = await createMoneyTestServer();
const { context } = server;
const agent = await server.createStaff();

function buildDeposit() {
  return { rail: 'SEPA', key: randomUUID(), currency: 'EUR', amount: '25' };
}

async function listItems() {
  return (
    await agent.request(suspenseRoutes.listItems, { query: { limit: 200 } })
  ).items;
}

async function holdPayment(changes = {}) {
  await withLedger(context, [], ledger =>
    holdInSuspense(ledger, {
      ...buildDeposit(),
      reason: 'unknown_recipient',
      counterparty: 'Marta Ejemplo',
      senderAccount: IBAN,
      ...changes,
    }),
  );
  return (await listItems())[0];
}

function fetchItem(id) {
  return agent.request(suspenseRoutes.getItem, { params: { id } });
}

function requestResolution(id, body) {
  return agent.request(suspenseRoutes.requestResolution, {
    params: { id },
    body,
  });
}

async function assignToNewHolder(id) {
  const holder = await server.createHolder();
  await resolveSuspenseItem(server, id, {
    action: 'assign',
    profileId: holder.profileId,
  });
  return holder;
}

describe('holding', () => {
  test('a repeated report adds no item', async () => {
    const deposit = buildDeposit();
    const item = await holdPayment(deposit);
    expect(await holdPayment(deposit)).toEqual(item);
  });

  test('a held deposit is not credited by a later report', async () => {
    const holder = await server.createHolder();
    const deposit = buildDeposit();
    await holdPayment(deposit);
    await completeDeposit(context, { ...deposit, profileId: holder.profileId });
    expect((await fetchWallets(holder)).EUR.balance).toBe('0.00');
  });

  test('a credited deposit is not held by a later report', async () => {
    const { profileId } = await server.createHolder();
    const deposit = buildDeposit();
    await completeDeposit(context, { ...deposit, profileId });
    const items = await listItems();
    await holdPayment(deposit);
    expect(await listItems()).toEqual(items);
  });
});

describe('a request', () => {
  test('changes nothing until it is approved', async () => {
    const { id } = await holdPayment();
    await requestResolution(id, { action: 'write_off' });
    expect(await fetchItem(id)).toMatchObject({
      status: 'held',
      isAwaitingApproval: true,
    });
  });

  test('is refused while another one is pending', async () => {
    const { id } = await holdPayment();
    await requestResolution(id, { action: 'write_off' });
    await expect(
      requestResolution(id, { action: 'return' }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('can follow a rejected one', async () => {
    const { id } = await holdPayment();
    const { approvalId } = await requestResolution(id, { action: 'write_off' });
    await agent.request(approvalRoutes.decideApproval, {
      params: { id: approvalId },
      body: { decision: 'rejected' },
    });
    await resolveSuspenseItem(server, id, { action: 'dismiss' });
    expect((await fetchItem(id)).status).toBe('dismissed');
  });

  test('is refused once the money is resolved', async () => {
    const { id } = await holdPayment();
    await resolveSuspenseItem(server, id, { action: 'write_off' });
    await expect(assignToNewHolder(id)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('is refused for an unknown holder', async () => {
    const { id } = await holdPayment();
    await expect(
      requestResolution(id, { action: 'assign', profileId: randomUUID() }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('assigning', () => {
  test('a credit pays the holder', async () => {
    const holder = await assignToNewHolder((await holdPayment()).id);
    expect((await fetchWallets(holder)).EUR.balance).toBe('25.00');
  });

  test('a debit charges the holder, even below zero', async () => {
    const { id } = await holdPayment({
      amount: '-25',
      senderAccount: undefined,
    });
    const holder = await assignToNewHolder(id);
    expect((await fetchWallets(holder)).EUR.balance).toBe('-25.00');
  });

  test('a credit leaves it open to a recall', async () => {
    const deposit = buildDeposit();
    const holder = await assignToNewHolder((await holdPayment(deposit)).id);
    await recallDeposit(context, deposit);
    expect((await fetchWallets(holder)).EUR.balance).toBe('0.00');
  });
});

describe('a return', () => {
  async function startReturn() {
    const { id } = await holdPayment();
    await resolveSuspenseItem(server, id, { action: 'return' });
    await server.runJobs();
    return { id, payout: server.payoutRail.submit.mock.lastCall[0] };
  }

  test('is submitted once, to the sender', async () => {
    await startReturn();
    await server.runJobs({ includeDelayed: true });
    expect(server.payoutRail.submit.mock.calls).toMatchObject([
      [{ amount: '25.00', payee: { name: 'Marta Ejemplo', accountRef: IBAN } }],
    ]);
  });

  test.each([
    [{ status: 'pending' }, 'returning'],
    [{ status: 'completed' }, 'returned'],
    [{ status: 'failed', reason: 'account_closed' }, 'held'],
  ])(
    'with the result %o leaves the item %s',
    async (result, expectedStatus) => {
      const { id, payout } = await startReturn();
      server.payoutRail.setResult(payout.id, result);
      await server.runJobs({ includeDelayed: true });
      expect((await fetchItem(id)).status).toBe(expectedStatus);
    },
  );

  test("is refused without the sender's account", async () => {
    const { id } = await holdPayment({ senderAccount: undefined });
    await expect(
      requestResolution(id, { action: 'return' }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});

test("only resolved items lose their sender's details after the retention period", async () => {
  const heldItem = await holdPayment();
  const resolvedItem = await holdPayment();
  await resolveSuspenseItem(server, resolvedItem.id, { action: 'dismiss' });
  server.clock.advance({ years: 5, days: 2 });
  await server.runJob(purgeSenderDetailsJob, {});
  expect((await fetchItem(heldItem.id)).senderAccount).toBe(IBAN);
  expect(await fetchItem(resolvedItem.id)).toMatchObject({
    counterparty: null,
    senderAccount: null,
  });
});
