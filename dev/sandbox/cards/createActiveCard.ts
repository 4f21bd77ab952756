import type { CardProgram } from '@orilla/contract/cardPrograms';
import { cardRoutes, type Card } from '@orilla/contract/cards';
import type { Currency } from '@orilla/contract/currency';
import { walletRoutes } from '@orilla/contract/wallets';
import type { Holder, SandboxClient } from '../../createSandboxClient';
import { cardCalls } from './contract';

export const SAMPLE_ADDRESS = {
  line1: 'Calle del Ejemplo 12, 3.º B',
  city: 'Madrid',
  postalCode: '28004',
  country: 'ES',
};

/** Orders, ships and activates a card for an eligible holder. */
export async function createActiveCard(
  sandbox: SandboxClient,
  holder: Holder,
  program: CardProgram,
  fundingCurrency: Currency,
): Promise<Card> {
  const confirmation = { pin: holder.pin };
  const { items } = await holder.request(walletRoutes.listWallets);
  const fundingWalletId = items.find(
    wallet => wallet.currency === fundingCurrency,
  )!.id;
  const { id } = await holder.request(cardRoutes.orderCard, {
    body: {
      program,
      fundingWalletId,
      deliveryAddress: SAMPLE_ADDRESS,
      confirmation,
    },
  });
  await sandbox.request(cardCalls.shipCard, { params: { id } });
  return holder.request(cardRoutes.activateCard, {
    params: { id },
    body: { confirmation },
  });
}
