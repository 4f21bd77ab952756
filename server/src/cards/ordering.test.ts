import { cardRoutes } from '@orilla/contract/cards';
import { expect, test } from 'vitest';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { MAX_ORDERS_PER_WINDOW } from './orderCard';

const server = await createCardTestServer();

async function fetchUnmetConditions(holder) {
  const { items } = await holder.request(cardRoutes.listOffers);
  return Object.fromEntries(
    items.map(offer => [offer.program, offer.unmetConditions]),
  );
}

async function fetchCards(holder) {
  return (await holder.request(cardRoutes.listCards)).items;
}

test('every program needs an approved identity, and the EU one an IBAN too', async () => {
  expect(await fetchUnmetConditions(await server.createHolder())).toEqual({
    EU_VISA: ['identity', 'iban'],
    AR_VISA: ['identity'],
    PE_MC: ['identity'],
  });
});

test('a local program needs its own wallet to be active', async () => {
  const holder = await server.createEligibleHolder();
  await restrictWallet(server.context, {
    profileId: holder.profileId,
    currency: 'ARS',
    status: 'frozen',
  });

  expect(await fetchUnmetConditions(holder)).toEqual({
    EU_VISA: [],
    AR_VISA: ['wallet'],
    PE_MC: [],
  });
});

test('an ineligible order is refused with its unmet conditions', async () => {
  const holder = await server.createHolder({ kycStatus: 'approved' });

  await expect(server.orderCard(holder)).rejects.toMatchObject({
    code: 'card_ineligible',
    details: { unmetConditions: ['iban'] },
  });
});

test('an order returns the issued card', async () => {
  const holder = await server.createEligibleHolder();

  expect(
    await server.orderCard(holder, {
      program: 'PE_MC',
      fundingCurrency: 'USDT',
    }),
  ).toMatchObject({
    program: 'PE_MC',
    status: 'ordered',
    last4: '4821',
    fundingCurrency: 'USDT',
  });
});

test('a repeated order returns the same card', async () => {
  const holder = await server.createEligibleHolder();
  const request = {
    body: await server.buildOrder(holder),
    idempotencyKey: 'order',
  };
  const card = await holder.request(cardRoutes.orderCard, request);

  expect(await holder.request(cardRoutes.orderCard, request)).toEqual(card);
});

test('of two concurrent orders of one program, one is refused', async () => {
  const holder = await server.createEligibleHolder();

  const outcomes = await Promise.allSettled([
    server.orderCard(holder),
    server.orderCard(holder),
  ]);

  expect(outcomes.map(outcome => outcome.reason?.code).sort()).toEqual([
    'card_exists',
    undefined,
  ]);
});

test("another holder's wallet cannot fund a card", async () => {
  const holder = await server.createEligibleHolder();
  const body = await server.buildOrder(await server.createHolder());

  await expect(
    holder.request(cardRoutes.orderCard, { body }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a job issues a card that the processor failed to issue at first', async () => {
  const holder = await server.createEligibleHolder();
  server.cardRail.issueCard.mockRejectedValueOnce(new Error('Timeout'));
  expect(await server.orderCard(holder)).toMatchObject({ last4: null });

  await server.runJobs();

  expect(await fetchCards(holder)).toMatchObject([{ last4: '4821' }]);
});

test('a card cannot be activated before it is shipped', async () => {
  const holder = await server.createEligibleHolder();
  const { id } = await server.orderCard(holder);

  await expect(
    holder.request(cardRoutes.activateCard, {
      params: { id },
      body: { confirmation: { pin: holder.pin } },
    }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('a late shipping event leaves an active card active', async () => {
  const { holder, card } = await server.createActiveCard();

  await server.shipCard(card);

  expect(await fetchCards(holder)).toMatchObject([{ status: 'active' }]);
});

test('a replacement takes over the wallet and the controls of the card that it cancels', async () => {
  const { holder, card, params, body } = await server.createActiveCard({
    fundingCurrency: 'USDT',
  });
  await holder.request(cardRoutes.updateCard, {
    params,
    body: { monthlyLimit: '300', allowsCash: false },
  });
  const deliveryAddress = { ...card.deliveryAddress, city: 'Valencia' };

  const { id } = await holder.request(cardRoutes.replaceCard, {
    params,
    body: { ...body, deliveryAddress },
  });

  expect(id).not.toBe(card.id);
  expect(await fetchCards(holder)).toMatchObject([
    {
      id,
      status: 'ordered',
      fundingCurrency: 'USDT',
      monthlyLimit: '300.00',
      allowsCash: false,
      deliveryAddress,
    },
  ]);
});

test('a cancellation reaches the processor', async () => {
  const { holder, card, params } = await server.createActiveCard();

  await holder.request(cardRoutes.cancelCard, { params });
  await server.runJobs();

  expect(server.cardRail.cancelCard).toHaveBeenCalledWith(card.id);
});

test('orders are limited in number', async () => {
  const holder = await server.createEligibleHolder();
  for (let count = 0; count < MAX_ORDERS_PER_WINDOW; count++) {
    const { id } = await server.orderCard(holder);
    await holder.request(cardRoutes.cancelCard, { params: { id } });
  }

  await expect(server.orderCard(holder)).rejects.toMatchObject({
    code: 'card_order_limit_reached',
  });
});
