import { cardRoutes } from '@orilla/contract/cards';
import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { ticketRoutes } from '@orilla/contract/tickets';
import { describe, expect, test } from 'vitest';
import { signPartnerEvent } from '../../../dev/sandbox/partner/signPartnerEvent';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { createPurchase } from '../../../test/server/createPurchase';
import {
  fetchTransactions,
  fetchWallets,
} from '../../../test/server/moneyRequests';
import { MERCHANT, WEBHOOK_SECRET } from '../../../test/server/railFixtures';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { setPrices } from '../rates/setPrices';
import { expireHoldsJob } from './expireHolds';

const server = await createCardTestServer();
const USDT_FUNDING = { fundingCurrency: 'USDT', balances: { USDT: '100' } };

/** `sequence` is written as `authorization 20, clearing 24`. */
async function sendSequence(buildEvent, sequence) {
  for (const step of sequence.split(', ')) {
    await server.sendEvent(buildEvent(...step.split(' ')));
  }
}

test.each([
  ['authorization 20, increment 5', '100.00', '25.00'],
  ['authorization 20, increment 90', '100.00', '20.00'],
  ['authorization 20, partial_reversal 5', '100.00', '15.00'],
  ['authorization 20, partial_reversal 25', '100.00', '0.00'],
  ['authorization 20, reversal', '100.00', '0.00'],
  ['reversal, authorization 20', '100.00', '0.00'],
  ['authorization 20, clearing 24', '76.00', '0.00'],
  ['authorization 20, clearing 12', '88.00', '0.00'],
  ['authorization 20, clearing 12, clearing 8', '80.00', '0.00'],
  ['authorization 20, expiry, clearing 20', '80.00', '0.00'],
  ['authorization 20, clearing 20, refund 5', '85.00', '0.00'],
  ['clearing 20, authorization 20', '80.00', '0.00'],
  ['authorization 130, clearing 130', '-30.00', '0.00'],
  ['cash_withdrawal 50', '50.00', '0.00'],
  ['cash_withdrawal 150', '100.00', '0.00'],
  ['cash_withdrawal 50, partial_reversal 20', '70.00', '0.00'],
  ['cash_withdrawal 50, reversal', '100.00', '0.00'],
])(
  'from 100 EUR, "%s" leaves %s with %s held',
  async (sequence, balance, heldAmount) => {
    const { holder, card } = await server.createActiveCard();
    const channel = sequence.startsWith('cash') ? 'atm' : 'in_store';

    await sendSequence(createPurchase(card, { channel }), sequence);

    expect((await fetchWallets(holder)).EUR).toMatchObject({
      balance,
      heldAmount,
    });
  },
);

test('an authorization pins the wallet and the rate for its clearing', async () => {
  const { holder, card, params } = await server.createActiveCard(USDT_FUNDING);
  const buildEvent = createPurchase(card);
  await server.sendEvent(buildEvent('authorization', '10'));
  await setPrices(server.context, { USDT: '1.10' });
  await holder.request(cardRoutes.updateCard, {
    params,
    body: { fundingWalletId: (await fetchWallets(holder)).EUR.id },
  });

  await server.sendEvent(buildEvent('clearing', '10'));

  expect(await fetchWallets(holder)).toMatchObject({
    USDT: { balance: '89.200000' },
    EUR: { balance: '0.00' },
  });
});

test.each([
  ['refund', '111.000000'],
  ['clearing', '89.000000'],
])(
  'a %s with no authorization posts at the last known rate, in maintenance too',
  async (kind, balance) => {
    const { holder, card } = await server.createActiveCard(USDT_FUNDING);
    await setPrices(server.context, { USDT: '1.10' });
    await restrictWallet(server.context, {
      profileId: holder.profileId,
      currency: 'USDT',
      status: 'maintenance',
    });
    server.clock.advance({ hours: 1 });

    await server.sendEvent(createPurchase(card)(kind, '10'));

    expect((await fetchWallets(holder)).USDT.balance).toBe(balance);
  },
);

test('a purchase and its refund never round in a way that creates money', async () => {
  const { holder, card } = await server.createActiveCard({
    program: 'AR_VISA',
  });

  await sendSequence(
    createPurchase(card),
    'authorization 1000, clearing 1000, refund 1000',
  );

  const [refund, purchase] = await fetchTransactions(holder);
  expect([purchase.amount, refund.amount]).toEqual(['-0.67', '0.66']);
});

test('a clearing that takes the wallet below zero tells the holder', async () => {
  const { holder, card } = await server.createActiveCard();

  await server.sendEvent(createPurchase(card)('clearing', '130'));

  const { items } = await holder.request(noticeRoutes.listNotices, {
    query: {},
  });
  expect(items[0]).toMatchObject({
    kind: 'wallet_in_debt',
    params: { amount: '30' },
  });
});

test.each([
  ['5411', 7],
  ['7011', 31],
])(
  'a hold of category %s expires after %i days',
  async (categoryCode, days) => {
    const { holder, card } = await server.createActiveCard();
    await server.sendEvent(
      createPurchase(card, { merchant: { ...MERCHANT, categoryCode } })(
        'authorization',
        '20',
      ),
    );

    async function fetchHoldAfter(duration) {
      server.clock.advance(duration);
      await server.runJob(expireHoldsJob, {});
      return (await fetchWallets(holder)).EUR.heldAmount;
    }

    expect(await fetchHoldAfter({ hours: days * 24 - 1 })).toBe('20.00');
    expect(await fetchHoldAfter({ hours: 1 })).toBe('0.00');
  },
);

describe('a dispute', () => {
  async function createDisputeRequest(sequence) {
    const { holder, card } = await server.createActiveCard();
    await sendSequence(createPurchase(card), sequence);
    const [{ id }] = await fetchTransactions(holder);
    return {
      holder,
      request: { params: { id }, body: { message: 'I was charged twice' } },
    };
  }

  test('opens one linked ticket, however often it is sent', async () => {
    const { holder, request } = await createDisputeRequest('clearing 20');

    await holder.request(cardRoutes.disputePayment, request);
    const { ticketId } = await holder.request(
      cardRoutes.disputePayment,
      request,
    );

    const { items } = await holder.request(ticketRoutes.listTickets, {
      query: {},
    });
    expect(items).toMatchObject([
      { id: ticketId, topic: 'card', linkedTransactionId: request.params.id },
    ]);
  });

  test('of a declined payment is refused', async () => {
    const { holder, request } = await createDisputeRequest('authorization 500');

    await expect(
      holder.request(cardRoutes.disputePayment, request),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test("of another holder's payment finds nothing", async () => {
    const { request } = await createDisputeRequest('clearing 20');
    const otherHolder = await server.createHolder();

    await expect(
      otherHolder.request(cardRoutes.disputePayment, request),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('a clearing that would overflow the debt is refused', async () => {
  const { card } = await server.createActiveCard();
  const buildClearing = () => createPurchase(card)('clearing', '999999999999');
  await server.sendEvent(buildClearing());

  const response = await server.postEvent(
    signPartnerEvent(WEBHOOK_SECRET, buildClearing()),
  );

  expect(response.json()).toEqual({
    code: 'amount_too_large',
    message: 'The resulting amount is too large to store',
  });
});
