import { topupRoutes } from '@orilla/contract/topups';
import { expect, test } from 'vitest';
import { createBillTestServer } from '../../../test/server/createBillTestServer';
import { fetchReceipt } from '../../../test/server/moneyRequests';

const server = await createBillTestServer();
const PHONE = '+5491123456789';

function createHolder(options = {}) {
  return server.createHolder({
    balances: { ARS: '10000', PEN: '100' },
    ...options,
  });
}

function requestTopup(holder, overrides = {}) {
  return holder.request(topupRoutes.createTopup, {
    body: {
      phone: PHONE,
      carrier: 'Claro',
      amount: '2000',
      confirmation: { pin: holder.pin },
      ...overrides,
    },
  });
}

async function listRecentTopups(holder) {
  return (await holder.request(topupRoutes.listRecentTopups)).items;
}

test.each(['011 15-2345-6789', '+54 11 2345-6789'])(
  'the number "%s" reaches the rail in E.164 form',
  async phone => {
    await requestTopup(await createHolder(), { phone });
    await server.runJobs();
    expect(server.billRail.submit.mock.lastCall[0]).toMatchObject({
      currency: 'ARS',
      amount: '2000.00',
      service: { phone: PHONE },
    });
  },
);

test('the receipt has the carrier and its confirmation code', async () => {
  const holder = await createHolder();
  const { id } = await requestTopup(holder, { carrier: 'CLARO' });
  await server.runJobs();
  expect(await fetchReceipt(holder, id)).toMatchObject({
    externalRef: 'CODE-1',
    topup: { phone: PHONE, carrier: 'Claro' },
  });
});

test('a Peruvian number is paid in soles', async () => {
  const topup = { phone: '+51 912 345 678', amount: '20' };
  expect(await requestTopup(await createHolder(), topup)).toMatchObject({
    currency: 'PEN',
    amount: '-20.00',
  });
});

test.each([
  [{ phone: '+34612345678' }, 'phone_invalid'],
  [{ phone: '+51 1 234 5678' }, 'phone_invalid'],
  [{ carrier: 'Entel' }, 'not_found'],
  [{ amount: '499.99' }, 'amount_too_small'],
  [{ amount: '10000.01' }, 'insufficient_balance'],
  [{ confirmation: { pin: '135790' } }, 'pin_invalid'],
])('%j is refused with %s', async (overrides, code) => {
  await expect(
    requestTopup(await createHolder(), overrides),
  ).rejects.toMatchObject({ code });
});

test('a holder from another country is refused', async () => {
  const holder = await createHolder({ homeCountry: 'CO' });
  await expect(requestTopup(holder)).rejects.toMatchObject({
    code: 'home_country_unsupported',
  });
});

test('a recent number is listed once, with its latest amount', async () => {
  const holder = await createHolder();
  await requestTopup(holder);
  await requestTopup(holder, { amount: '3000' });
  expect(await listRecentTopups(holder)).toEqual([
    { country: 'AR', phone: PHONE, carrier: 'Claro', amount: '3000.00' },
  ]);
});

test('a number that the carrier refused is not listed', async () => {
  const holder = await createHolder();
  server.billRail.submit.mockResolvedValue({
    status: 'failed',
    reason: 'rejected_by_carrier',
  });
  await requestTopup(holder);
  await server.runJobs();
  expect(await listRecentTopups(holder)).toEqual([]);
});
