import { cardRoutes } from '@orilla/contract/cards';
import {
  cardShippedEvent,
  purchaseEvents,
  type PurchaseEventKind,
} from '@orilla/contract/partner/cards';
import { staffCardRoutes } from '@orilla/contract/staff/cards';
import { SAMPLE_ADDRESS } from '../../../dev/sandbox/cards/createActiveCard';
import { receivePartnerEvent } from '../../../server/src/rails/partner/receivePartnerEvent';
import { createPurchase } from '../../server/createPurchase';
import type { TestServer } from '../../server/createTestServer';
import { fetchTransactions, fetchWallets } from '../../server/moneyRequests';
import {
  createActiveCard,
  createOrderedCard,
  createShippedCard,
  prepareCardOrder,
} from '../cardRequests';
import {
  createVerifiedHolder,
  type VerifiedHolder,
} from '../createVerifiedHolder';
import {
  defineEventRequest,
  defineHolderRequest,
  defineStaffRequest,
} from '../defineRequest';

async function selectNewCard(holder: VerifiedHolder, server: TestServer) {
  return { params: { id: (await createActiveCard(holder, server)).id } };
}

async function confirmNewCard(holder: VerifiedHolder, server: TestServer) {
  return {
    ...(await selectNewCard(holder, server)),
    body: { confirmation: holder.confirmation },
  };
}

async function selectHolderCard(server: TestServer) {
  const holder = await createVerifiedHolder(server);
  const card = await createActiveCard(holder, server);
  return { params: { id: holder.profileId, cardId: card.id } };
}

async function payByNewCard(holder: VerifiedHolder, server: TestServer) {
  const card = await createActiveCard(holder, server);
  await receivePartnerEvent(
    server.context,
    createPurchase(card)('clearing', '40'),
  );
  return card;
}

/** An event that continues a purchase follows its authorization. */
function definePurchaseEvent(kind: PurchaseEventKind) {
  return defineEventRequest(purchaseEvents[kind], async (holder, server) => {
    const isCash = kind === 'cash_withdrawal';
    const buildEvent = createPurchase(await createActiveCard(holder, server), {
      channel: isCash ? 'atm' : 'in_store',
    });
    if (!isCash && kind !== 'authorization') {
      await receivePartnerEvent(
        server.context,
        buildEvent('authorization', '40'),
      );
    }
    return purchaseEvents[kind].data.parse(buildEvent(kind, '20').data);
  });
}

export const CARD_REQUESTS = [
  defineHolderRequest(cardRoutes.listOffers),
  defineHolderRequest(cardRoutes.orderCard, prepareCardOrder),
  defineEventRequest(cardShippedEvent, async (holder, server) => ({
    cardId: (await createOrderedCard(holder, server)).id,
  })),
  defineHolderRequest(cardRoutes.activateCard, async (holder, server) => ({
    params: await createShippedCard(holder, server),
    body: { confirmation: holder.confirmation },
  })),
  defineHolderRequest(cardRoutes.listCards, async (holder, server) => {
    await createActiveCard(holder, server);
    return {};
  }),
  defineHolderRequest(cardRoutes.replaceCard, async (holder, server) => ({
    ...(await selectNewCard(holder, server)),
    body: {
      confirmation: holder.confirmation,
      deliveryAddress: SAMPLE_ADDRESS,
    },
  })),
  defineHolderRequest(cardRoutes.cancelCard, selectNewCard),

  defineHolderRequest(cardRoutes.freezeAllCards, async (holder, server) => {
    await createActiveCard(holder, server);
    return {};
  }),
  defineHolderRequest(cardRoutes.freezeCard, selectNewCard),
  defineHolderRequest(cardRoutes.unfreezeCard, async (holder, server) => {
    const { params, body } = await confirmNewCard(holder, server);
    await holder.request(cardRoutes.freezeCard, { params });
    return { params, body };
  }),
  defineHolderRequest(cardRoutes.updateCard, async (holder, server) => ({
    ...(await selectNewCard(holder, server)),
    body: {
      monthlyLimit: '500',
      fundingWalletId: (await fetchWallets(holder)).ARS.id,
      confirmation: holder.confirmation,
    },
  })),
  defineHolderRequest(cardRoutes.revealDetails, confirmNewCard),
  defineHolderRequest(cardRoutes.revealPin, confirmNewCard),

  ...(Object.keys(purchaseEvents) as PurchaseEventKind[]).map(
    definePurchaseEvent,
  ),
  defineHolderRequest(cardRoutes.listTransactions, async (holder, server) => ({
    params: { id: (await payByNewCard(holder, server)).id },
    query: {},
  })),
  defineHolderRequest(cardRoutes.disputePayment, async (holder, server) => {
    await payByNewCard(holder, server);
    const [payment] = await fetchTransactions(holder);
    return {
      params: { id: payment!.id },
      body: { message: 'I did not buy this' },
    };
  }),

  defineStaffRequest(staffCardRoutes.listCards, async server => {
    const { params } = await selectHolderCard(server);
    return { params: { id: params.id } };
  }),
  defineStaffRequest(staffCardRoutes.blockCard, selectHolderCard),
  defineStaffRequest(
    staffCardRoutes.unblockCard,
    async (server, { request }) => {
      const input = await selectHolderCard(server);
      await request(staffCardRoutes.blockCard, input);
      return input;
    },
  ),
];
