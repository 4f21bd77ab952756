import { randomUUID } from 'node:crypto';
import type { CardProgram } from '@orilla/contract/cardPrograms';
import { cardRoutes, type Card } from '@orilla/contract/cards';
import type { Currency } from '@orilla/contract/currency';
import { cardShippedEvent } from '@orilla/contract/partner/cards';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import { expect, vi } from 'vitest';
import { SAMPLE_ADDRESS } from '../../dev/sandbox/cards/createActiveCard';
import { insertActiveIban } from '../../dev/sandbox/ibans/insertActiveIban';
import { signPartnerEvent } from '../../dev/sandbox/partner/signPartnerEvent';
import { createMoneyTestServer } from './createMoneyTestServer';
import type { TestEvent } from './createPurchase';
import type { TestHolder, TestHolderOptions } from './createTestHolder';
import { fetchWallets } from './moneyRequests';
import { CARD_SECRETS, WEBHOOK_SECRET } from './railFixtures';

interface CardOptions {
  program?: CardProgram;
  fundingCurrency?: Currency;
}

/** A `createMoneyTestServer` with a card processor. */
export async function createCardTestServer() {
  const cardRail = {
    issueCard: vi.fn(async () => ({ last4: '4821', expiry: '12/99' })),
    cancelCard: vi.fn(async () => ({})),
    getDetails: vi.fn(async () => CARD_SECRETS),
    getPin: vi.fn(async () => CARD_SECRETS),
  };
  const server = await createMoneyTestServer({
    rails: { cards: cardRail },
    settings: { PARTNER_WEBHOOK_SECRET: WEBHOOK_SECRET },
  });

  function postEvent(request: ReturnType<typeof signPartnerEvent>) {
    return server.api.inject({
      method: 'POST',
      url: partnerEventRoute.path,
      ...request,
    });
  }

  /** Returns the response body of an event that the server accepts. */
  async function sendEvent(event: TestEvent) {
    const response = await postEvent(signPartnerEvent(WEBHOOK_SECRET, event));
    expect(response.statusCode, response.body).toBe(200);
    return response.json();
  }

  async function createEligibleHolder(options: TestHolderOptions = {}) {
    const holder = await server.createHolder({
      kycStatus: 'approved',
      balances: { EUR: '100' },
      ...options,
    });
    await insertActiveIban(server.context, holder.profileId);
    return holder;
  }

  async function buildOrder(
    holder: TestHolder,
    { program = 'EU_VISA', fundingCurrency = 'EUR' }: CardOptions = {},
  ) {
    return {
      program,
      fundingWalletId: (await fetchWallets(holder))[fundingCurrency].id,
      deliveryAddress: SAMPLE_ADDRESS,
      confirmation: { pin: holder.pin },
    };
  }

  async function orderCard(holder: TestHolder, options?: CardOptions) {
    return holder.request(cardRoutes.orderCard, {
      body: await buildOrder(holder, options),
    });
  }

  function shipCard({ id: cardId }: Card) {
    return sendEvent({
      id: randomUUID(),
      type: cardShippedEvent.type,
      data: { cardId },
    });
  }

  /** The holder has 100 EUR by default. `params` and `body` address and confirm a card request. */
  async function createActiveCard({
    program,
    fundingCurrency,
    ...holderOptions
  }: CardOptions & TestHolderOptions = {}) {
    const holder = await createEligibleHolder(holderOptions);
    const orderedCard = await orderCard(holder, { program, fundingCurrency });
    await shipCard(orderedCard);
    const request = {
      params: { id: orderedCard.id },
      body: { confirmation: { pin: holder.pin } },
    };
    const card = await holder.request(cardRoutes.activateCard, request);
    return { holder, card, ...request };
  }

  return {
    ...server,
    cardRail,
    postEvent,
    sendEvent,
    createEligibleHolder,
    buildOrder,
    orderCard,
    shipCard,
    createActiveCard,
  };
}
