import { randomUUID } from 'node:crypto';
import { cardRoutes, type Card } from '@orilla/contract/cards';
import { cardShippedEvent } from '@orilla/contract/partner/cards';
import { SAMPLE_ADDRESS } from '../../dev/sandbox/cards/createActiveCard';
import { insertActiveIban } from '../../dev/sandbox/ibans/insertActiveIban';
import { receivePartnerEvent } from '../../server/src/rails/partner/receivePartnerEvent';
import type { TestServer } from '../server/createTestServer';
import { fetchWallets } from '../server/moneyRequests';
import type { VerifiedHolder } from './createVerifiedHolder';

export type CardOptions = Pick<Card, 'program' | 'fundingCurrency'>;

/** Makes the holder eligible, and returns the input of `orderCard`. */
export async function prepareCardOrder(
  holder: VerifiedHolder,
  { context }: TestServer,
  { program, fundingCurrency }: CardOptions = {
    program: 'EU_VISA',
    fundingCurrency: 'EUR',
  },
) {
  await insertActiveIban(context, holder.profileId);
  return {
    body: {
      program,
      fundingWalletId: (await fetchWallets(holder))[fundingCurrency].id,
      deliveryAddress: SAMPLE_ADDRESS,
      confirmation: holder.confirmation,
    },
  };
}

export async function createOrderedCard(
  holder: VerifiedHolder,
  server: TestServer,
  options?: CardOptions,
): Promise<Card> {
  return holder.request(
    cardRoutes.orderCard,
    await prepareCardOrder(holder, server, options),
  );
}

export async function createShippedCard(
  holder: VerifiedHolder,
  server: TestServer,
  options?: CardOptions,
): Promise<Pick<Card, 'id'>> {
  const { id } = await createOrderedCard(holder, server, options);
  await receivePartnerEvent(server.context, {
    id: randomUUID(),
    type: cardShippedEvent.type,
    data: { cardId: id },
  });
  return { id };
}

export async function createActiveCard(
  holder: VerifiedHolder,
  server: TestServer,
  options?: CardOptions,
): Promise<Card> {
  return holder.request(cardRoutes.activateCard, {
    params: await createShippedCard(holder, server, options),
    body: { confirmation: holder.confirmation },
  });
}
