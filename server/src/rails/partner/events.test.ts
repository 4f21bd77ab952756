import { suspenseRoutes } from '@orilla/contract/staff/suspense';
import { randomUUID } from 'node:crypto';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, test } from 'vitest';
import { signPartnerEvent } from '../../../../dev/sandbox/partner/signPartnerEvent';
import { createMoneyTestServer } from '../../../../test/server/createMoneyTestServer';
import {
  fetchReceipt,
  fetchWallets,
  requestWithdrawal,
} from '../../../../test/server/moneyRequests';

const SECRET = `whsec_${btoa('a-test-secret-of-enough-length')}`;
const OTHER_SECRET = `whsec_${btoa('another-secret-of-same-length!')}`;
const server = await createMoneyTestServer({
  settings: { PARTNER_WEBHOOK_SECRET: SECRET },
});

function postRequest(request) {
  return server.api.inject({
    method: 'POST',
    url: partnerEventRoute.path,
    ...request,
  });
}

function postEvent(event) {
  return postRequest(signPartnerEvent(SECRET, event));
}

async function createDepositEvent(balances = {}) {
  const holder = await server.createHolder({ balances });
  const accountRef = randomUUID();
  await server.context.database
    .insertInto('localAccounts')
    .values({
      profileId: holder.profileId,
      currency: 'ARS',
      accountRef,
      bankName: 'Test Bank',
      holderName: 'Ana Ejemplo',
    })
    .execute();
  const data = {
    id: randomUUID(),
    accountRef,
    currency: 'ARS',
    amount: '4500',
    senderName: 'Marta Ejemplo',
  };
  return {
    event: { id: randomUUID(), type: 'deposit.received', data },
    getBalance: async () => (await fetchWallets(holder)).ARS.balance,
  };
}

function postPayoutOutcome(id, outcome) {
  return postEvent({
    id: randomUUID(),
    type: 'payout.settled',
    data: { id, outcome },
  });
}

describe('a deposit event', () => {
  test('credits once when it is delivered twenty times at once', async () => {
    const { event, getBalance } = await createDepositEvent();
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postEvent(event)),
    );
    expect(responses.map(response => response.statusCode)).toEqual(
      Array(20).fill(200),
    );
    expect(await getBalance()).toBe('4500.00');
  });

  test('is ignored when its event id was used before', async () => {
    const { event, getBalance } = await createDepositEvent();
    await postEvent(event);
    await postEvent({ ...event, data: { ...event.data, id: randomUUID() } });
    expect(await getBalance()).toBe('4500.00');
  });

  test('credits once when it is repeated under a new event id', async () => {
    const { event, getBalance } = await createDepositEvent();
    await postEvent(event);
    await postEvent({ ...event, id: randomUUID() });
    expect(await getBalance()).toBe('4500.00');
  });

  test('is not recorded when its effect fails', async () => {
    const { event } = await createDepositEvent({ ARS: '999999999999' });
    await postEvent(event);
    expect((await postEvent(event)).json().code).toBe('amount_too_large');
  });

  test.each([
    ['an unknown account', { accountRef: 'unknown' }],
    ['another currency', { currency: 'PEN' }],
  ])('is held in suspense with %s', async (_name, changes) => {
    const { event } = await createDepositEvent();
    await postEvent({ ...event, data: { ...event.data, ...changes } });
    const staff = await server.createStaff();
    const { items } = await staff.request(suspenseRoutes.listItems);
    expect(items[0]).toMatchObject({
      externalRef: event.data.id,
      amount: '4500.00',
      status: 'held',
    });
  });

  test.each([
    ['a negative amount', { amount: '-1' }, 400],
    ['a fraction of a centavo', { amount: '1.001' }, 400],
  ])('is refused with %s', async (_name, changes, expectedStatus) => {
    const { event } = await createDepositEvent();
    const response = await postEvent({
      ...event,
      data: { ...event.data, ...changes },
    });
    expect(response.statusCode).toBe(expectedStatus);
  });
});

test.each([
  ['unsigned', event => ({ body: event })],
  [
    'signed with another secret',
    event => signPartnerEvent(OTHER_SECRET, event),
  ],
  [
    'stale',
    event => signPartnerEvent(SECRET, event, subMinutes(new Date(), 6)),
  ],
  [
    'changed after signing',
    event => {
      const { headers, body } = signPartnerEvent(SECRET, event);
      return { headers, body: body.replace('"4500"', '"9500"') };
    },
  ],
])('an event that is %s changes nothing', async (_name, buildRequest) => {
  const { event, getBalance } = await createDepositEvent();
  expect((await postRequest(buildRequest(event))).statusCode).toBe(401);
  expect(await getBalance()).toBe('0.00');
});

test('another content type does not bypass the signature', async () => {
  const { event } = await createDepositEvent();
  const response = await postRequest({
    headers: { 'content-type': 'text/plain' },
    body: JSON.stringify(event),
  });
  expect(response.statusCode).toBe(400);
});

test('an unknown event type is refused', async () => {
  const response = await postEvent({
    id: randomUUID(),
    type: 'unknown',
    data: {},
  });
  expect(response.statusCode).toBe(400);
});

describe('a payout event', () => {
  test.each([
    [{ status: 'completed', externalRef: 'AR-1' }, '5500.00'],
    [{ status: 'failed', reason: 'account_closed' }, '10000.00'],
    [{ status: 'reversed', reason: 'account_closed' }, '10000.00'],
  ])('applies the outcome %o', async (outcome, expectedBalance) => {
    const holder = await server.createHolder({ balances: { ARS: '10000' } });
    const { id } = await requestWithdrawal(holder, '4500', 'ARS');
    await postPayoutOutcome(id, outcome);
    expect((await fetchReceipt(holder, id)).status).toBe(outcome.status);
    expect((await fetchWallets(holder)).ARS).toMatchObject({
      balance: expectedBalance,
      heldAmount: '0.00',
    });
  });

  test("cannot settle another rail's payment", async () => {
    const holder = await server.createHolder({ balances: { EUR: '100' } });
    const { id } = await requestWithdrawal(holder, '40', 'EUR');
    await postPayoutOutcome(id, { status: 'failed', reason: 'account_closed' });
    expect((await fetchReceipt(holder, id)).status).toBe('pending');
  });
});
