import { trackingRoutes } from '@orilla/contract/tracking';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchReceipt,
  fetchTransactions,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';
import { TRACKING_VALIDITY_DAYS } from './trackingLinks';

const server = await createMoneyTestServer();

async function requestLink(holder, { id }) {
  const { url } = await holder.request(trackingRoutes.ensureTrackingLink, {
    params: { id },
  });
  return url;
}

function revokeLink(holder, { id }) {
  return holder.request(trackingRoutes.revokeTrackingLink, { params: { id } });
}

async function createTrackedPayment() {
  const holder = await server.createHolder({ balances: { ARS: '10000' } });
  const payment = await requestWithdrawal(holder, '4500', 'ARS');
  return { holder, payment, url: await requestLink(holder, payment) };
}

async function fetchPageStatus(url) {
  const { body } = await server.api.inject(url);
  return /role="status">(.*?)</.exec(body)?.[1];
}

test("the page shows the amount, the reference and the sender's short name", async () => {
  const { payment, url } = await createTrackedPayment();

  const { body } = await server.api.inject(url);

  expect(body).toContain('4,500.00');
  expect(body).toContain(payment.reference);
  expect(body).toContain('Payment from Ana E.');
});

test.each([
  ['en-US,es-AR;q=0.8', '4,500.00'],
  ['en-DE', '4.500,00'],
  ['es-AR', '4.500,00'],
  ['es-PE', '4,500.00'],
  ['es-419,en-US;q=0.8', '4.500,00'],
])(
  'a browser that accepts %s sees pesos as %s',
  async (languages, expected) => {
    const { url } = await createTrackedPayment();

    const { body } = await server.api.inject({
      url,
      headers: { 'accept-language': languages },
    });

    expect(body).toContain(expected);
  },
);

test("the page omits the sender's surname, the beneficiary's name and the full account", async () => {
  const { holder, payment, url } = await createTrackedPayment();
  const { beneficiary } = await fetchReceipt(holder, payment.id);

  const { body } = await server.api.inject(url);

  expect(body).not.toMatch(/Ejemplo|Marta/);
  expect(body).not.toContain(beneficiary.accountRef);
});

test('the page follows a payment through delivery and return', async () => {
  const { payment, url } = await createTrackedPayment();
  await server.runJobs();
  expect(await fetchPageStatus(url)).toBe('On its way');

  await settleOutgoingPayment(server.context, payment.id, {
    status: 'completed',
  });
  expect(await fetchPageStatus(url)).toBe('Delivered');

  await settleOutgoingPayment(server.context, payment.id, {
    status: 'reversed',
    reason: 'account_closed',
  });
  expect(await fetchPageStatus(url)).toBe('Returned to the sender');
});

test('sharing again gives the same link', async () => {
  const { holder, payment, url } = await createTrackedPayment();

  expect(await requestLink(holder, payment)).toBe(url);
});

test('a revoked link answers like an unknown one, even after a new link is shared', async () => {
  const { holder, payment, url } = await createTrackedPayment();

  await revokeLink(holder, payment);
  await requestLink(holder, payment);

  const { body } = await server.api.inject('/track/unknown');
  expect(await server.api.inject(url)).toMatchObject({ statusCode: 404, body });
});

test('another holder cannot get the link', async () => {
  const { payment } = await createTrackedPayment();

  await expect(
    requestLink(await server.createHolder(), payment),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('another holder cannot revoke the link', async () => {
  const { payment, url } = await createTrackedPayment();

  await revokeLink(await server.createHolder(), payment);

  expect((await server.api.inject(url)).statusCode).toBe(200);
});

test('a deposit cannot be shown as a payment', async () => {
  const holder = await server.createHolder({ balances: { EUR: '10' } });
  const [deposit] = await fetchTransactions(holder);

  await expect(requestLink(holder, deposit)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a link expires', async () => {
  const { url } = await createTrackedPayment();

  server.clock.advance({ days: TRACKING_VALIDITY_DAYS + 1 });

  expect((await server.api.inject(url)).statusCode).toBe(404);
});
