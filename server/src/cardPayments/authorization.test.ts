import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@orilla/contract/cards';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, test } from 'vitest';
import { signPartnerEvent } from '../../../dev/sandbox/partner/signPartnerEvent';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { createPurchase } from '../../../test/server/createPurchase';
import {
  fetchReceipt,
  fetchTransactions,
  fetchWallets,
} from '../../../test/server/moneyRequests';
import { openLiveSocket } from '../../../test/server/openLiveSocket';
import { MERCHANT, WEBHOOK_SECRET } from '../../../test/server/railFixtures';
import { restrictWallet } from '../../../test/server/restrictWallet';

const server = await createCardTestServer();

function authorizePurchase(card, amount, details) {
  return server.sendEvent(
    createPurchase(card, details)('authorization', amount),
  );
}

describe('approval', () => {
  test('holds the amount', async () => {
    const { holder, card } = await server.createActiveCard();

    expect(await authorizePurchase(card, '23.40')).toEqual({ approved: true });
    expect((await fetchWallets(holder)).EUR).toMatchObject({
      balance: '100.00',
      heldAmount: '23.40',
    });
  });

  test('of yen converts the billed euros to the funding wallet, and the receipt has every amount', async () => {
    const { holder, card } = await server.createActiveCard({
      fundingCurrency: 'USDT',
      balances: { USDT: '100' },
    });

    await authorizePurchase(card, '30.00', {
      merchantAmount: '4800',
      merchantCurrency: 'JPY',
    });

    const [{ id }] = await fetchTransactions(holder);
    expect(await fetchReceipt(holder, id)).toMatchObject({
      type: 'card_payment',
      amount: '-32.400000',
      cardPayment: {
        merchantAmount: '4800',
        merchantCurrency: 'JPY',
        billingAmount: '30.00',
        networkRate: '160',
        rate: '0.925925925926',
      },
    });
  });

  test('of zero verifies the card and creates no transaction', async () => {
    const { holder, card } = await server.createActiveCard({ balances: {} });

    expect(await authorizePurchase(card, '0.00')).toEqual({ approved: true });
    expect(await fetchTransactions(holder)).toEqual([]);
  });

  test('of concurrent purchases stops at the available balance', async () => {
    const { holder, card } = await server.createActiveCard();

    const decisions = await Promise.all(
      Array.from({ length: 8 }, () => authorizePurchase(card, '30')),
    );

    expect(decisions.filter(decision => decision.approved)).toHaveLength(3);
    expect((await fetchWallets(holder)).EUR.heldAmount).toBe('90.00');
  });
});

describe('decline', () => {
  test.each([
    ['online_disabled', { allowsOnline: false }, { channel: 'online' }],
    ['cash_disabled', { allowsCash: false }, { channel: 'atm' }],
    [
      'abroad_disabled',
      { allowsAbroad: false },
      { merchant: { ...MERCHANT, country: 'GB' } },
    ],
    [
      'monthly_limit_exceeded',
      { monthlyLimit: '10' },
      { billingAmount: '10.01' },
    ],
  ])(
    '%s applies only to the payment that the control covers',
    async (reason, controls, details) => {
      const { holder, card, params } = await server.createActiveCard();
      await holder.request(cardRoutes.updateCard, { params, body: controls });

      expect(await authorizePurchase(card, '10', details)).toEqual({
        approved: false,
        reason,
      });
      expect(await authorizePurchase(card, '10')).toEqual({ approved: true });
    },
  );

  test.each([
    ['card_frozen', cardRoutes.freezeCard],
    ['card_cancelled', cardRoutes.cancelCard],
  ])(
    '%s is listed with its reason and holds nothing',
    async (reason, route) => {
      const { holder, card, params } = await server.createActiveCard();
      await holder.request(route, { params });

      await authorizePurchase(card, '10');

      const { items } = await holder.request(cardRoutes.listTransactions, {
        params,
        query: {},
      });
      expect(items).toMatchObject([
        {
          status: 'failed',
          amount: '-10.00',
          cardPayment: { declineReason: reason },
        },
      ]);
      expect((await fetchWallets(holder)).EUR.availableBalance).toBe('100.00');
    },
  );

  test('a card that is not activated', async () => {
    const card = await server.orderCard(await server.createEligibleHolder());

    expect(await authorizePurchase(card, '10')).toMatchObject({
      reason: 'card_inactive',
    });
  });

  test('an expired card', async () => {
    server.cardRail.issueCard.mockResolvedValueOnce({
      last4: '4821',
      expiry: '01/20',
    });
    const { card } = await server.createActiveCard();

    expect(await authorizePurchase(card, '10')).toMatchObject({
      reason: 'card_expired',
    });
  });

  test.each(['maintenance', 'frozen'])(
    'a funding wallet with the status %s',
    async status => {
      const { holder, card } = await server.createActiveCard();
      await restrictWallet(server.context, {
        profileId: holder.profileId,
        currency: 'EUR',
        status,
      });

      expect(await authorizePurchase(card, '10')).toMatchObject({
        reason: `wallet_${status}`,
      });
    },
  );

  test('one cent over the available balance', async () => {
    const { card } = await server.createActiveCard();

    expect(await authorizePurchase(card, '100.01')).toMatchObject({
      reason: 'insufficient_balance',
    });
  });

  test('a conversion at a stale price', async () => {
    const { card } = await server.createActiveCard({
      fundingCurrency: 'USDT',
      balances: { USDT: '100' },
    });
    server.clock.advance({ hours: 1 });

    expect(await authorizePurchase(card, '10')).toMatchObject({
      reason: 'rate_unavailable',
    });
  });
});

describe('the monthly limit', () => {
  async function createCardAtLimit() {
    const { holder, card, params } = await server.createActiveCard();
    await holder.request(cardRoutes.updateCard, {
      params,
      body: { monthlyLimit: '40' },
    });
    const buildEvent = createPurchase(card);
    await server.sendEvent(buildEvent('authorization', '40'));
    return { card, buildEvent };
  }

  test('counts holds', async () => {
    const { card } = await createCardAtLimit();

    expect(await authorizePurchase(card, '0.01')).toMatchObject({
      reason: 'monthly_limit_exceeded',
    });
  });

  test('does not count a reversed purchase', async () => {
    const { card, buildEvent } = await createCardAtLimit();
    await server.sendEvent(buildEvent('reversal'));

    expect(await authorizePurchase(card, '40')).toEqual({ approved: true });
  });

  test('starts again in the next month', async () => {
    const { card } = await createCardAtLimit();
    server.clock.advance({ days: 31 });

    expect(await authorizePurchase(card, '40')).toEqual({ approved: true });
  });
});

describe('delivery', () => {
  test.each([
    [
      'an unsigned',
      event => ({
        body: JSON.stringify(event),
        headers: { 'content-type': 'application/json' },
      }),
    ],
    [
      'a stale',
      event =>
        signPartnerEvent(WEBHOOK_SECRET, event, subMinutes(new Date(), 6)),
    ],
  ])('%s authorization changes nothing', async (_name, buildRequest) => {
    const { holder, card } = await server.createActiveCard();

    const response = await server.postEvent(
      buildRequest(createPurchase(card)('authorization', '10')),
    );

    expect(response.statusCode).toBe(401);
    expect(await fetchTransactions(holder, { type: 'card_payment' })).toEqual(
      [],
    );
  });

  test('a replayed authorization holds once, under any webhook id', async () => {
    const { holder, card } = await server.createActiveCard();
    const event = createPurchase(card)('authorization', '10');

    const decisions = await Promise.all(
      [event, event, { ...event, id: randomUUID() }].map(server.sendEvent),
    );

    expect(decisions).toEqual(Array(3).fill({ approved: true }));
    expect((await fetchWallets(holder)).EUR.heldAmount).toBe('10.00');
  });

  test('a replayed decline stays declined after its cause is gone', async () => {
    const { holder, card, params, body } = await server.createActiveCard();
    const event = createPurchase(card)('authorization', '10');
    await holder.request(cardRoutes.freezeCard, { params });
    await server.sendEvent(event);
    await holder.request(cardRoutes.unfreezeCard, { params, body });

    expect(await server.sendEvent(event)).toEqual({
      approved: false,
      reason: 'card_frozen',
    });
  });

  test("an amount that is not in the program's currency is refused", async () => {
    const { card } = await server.createActiveCard();
    const event = createPurchase(card, { billingCurrency: 'ARS' })(
      'authorization',
      '10',
    );

    const response = await server.postEvent(
      signPartnerEvent(WEBHOOK_SECRET, event),
    );

    expect(response.json().code).toBe('currency_mismatch');
  });

  test.each([
    ['10', 'card_payment_made'],
    ['500', 'card_payment_declined'],
  ])('a purchase of %s reaches the app as %s', async (amount, kind) => {
    const { holder, card } = await server.createActiveCard();
    const socket = await openLiveSocket(server.api, holder.token);

    await authorizePurchase(card, amount);

    await expect
      .poll(() => socket.events.map(event => event.notice?.kind), {
        timeout: 20_000,
      })
      .toContain(kind);
  });
});
