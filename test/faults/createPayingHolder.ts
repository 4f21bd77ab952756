import { randomUUID } from 'node:crypto';
import { cardRoutes, type Card } from '@orilla/contract/cards';
import { CURRENCIES } from '@orilla/contract/currency';
import { depositRoutes } from '@orilla/contract/deposits';
import { cardShippedEvent } from '@orilla/contract/partner/cards';
import { deriveCbu } from '../../dev/sandbox/accountNumbers';
import { SAMPLE_ADDRESS } from '../../dev/sandbox/cards/createActiveCard';
import { insertActiveIban } from '../../dev/sandbox/ibans/insertActiveIban';
import { issueDeviceSecret } from '../../server/src/auth/deviceSecrets';
import { receivePartnerEvent } from '../../server/src/rails/partner/receivePartnerEvent';
import type { TestServer } from '../server/createTestServer';
import { addBeneficiary, fetchWallets } from '../server/moneyRequests';

export type PayingHolder = Awaited<ReturnType<typeof createPayingHolder>>;

/** The rails that `createPayingHolder` needs. */
export const ONBOARDING_RAILS = {
  cards: { issueCard: async () => ({ last4: '4821', expiry: '12/99' }) },
  localDeposits: {
    openAccount: async ({ holderId, holderName }) => ({
      accountRef: deriveCbu(holderId),
      alias: null,
      bankName: 'Banco Ejemplo',
      holderName,
    }),
  },
};

/** A verified holder with empty wallets, an active card, local accounts and a payee in each currency. */
export async function createPayingHolder(
  server: TestServer,
  { program, fundingCurrency }: Pick<Card, 'program' | 'fundingCurrency'>,
) {
  const { context } = server;
  const holder = await server.createHolder({ kycStatus: 'approved' });
  const { profileId, request, session } = holder;
  // Hashing a PIN would cost more than the payment that it confirms.
  const confirmation = {
    deviceSecret: await issueDeviceSecret(context.database, session.id),
  };

  const beneficiaryIds = {};
  for (const currency of CURRENCIES) {
    beneficiaryIds[currency] = (await addBeneficiary(holder, currency)).id;
  }
  for (const currency of ['ARS', 'PEN']) {
    await request(depositRoutes.getDepositInstructions, {
      query: { currency },
    });
  }

  await insertActiveIban(context, profileId);
  const { id } = await request(cardRoutes.orderCard, {
    body: {
      program,
      fundingWalletId: (await fetchWallets(holder))[fundingCurrency].id,
      deliveryAddress: SAMPLE_ADDRESS,
      confirmation,
    },
  });
  await server.runJobs();
  await receivePartnerEvent(context, {
    id: randomUUID(),
    type: cardShippedEvent.type,
    data: { cardId: id },
  });
  const card = await request(cardRoutes.activateCard, {
    params: { id },
    body: { confirmation },
  });

  const accountRef = deriveCbu(profileId);
  return { ...holder, confirmation, beneficiaryIds, accountRef, card };
}
