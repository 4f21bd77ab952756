import { CURRENCIES } from '@orilla/contract/currency';
import { depositRoutes } from '@orilla/contract/deposits';
import { deriveCbu, deriveCci } from '../../dev/sandbox/accountNumbers';
import { createActiveCard, type CardOptions } from '../routes/cardRequests';
import { createVerifiedHolder } from '../routes/createVerifiedHolder';
import type { TestServer } from '../server/createTestServer';
import { addBeneficiary } from '../server/moneyRequests';

export type PayingHolder = Awaited<ReturnType<typeof createPayingHolder>>;

/** A verified holder with empty wallets, an active card, local accounts and a payee in each currency. */
export async function createPayingHolder(
  server: TestServer,
  cardOptions: CardOptions,
) {
  const holder = await createVerifiedHolder(server, {});
  const beneficiaryIds = {};
  for (const currency of CURRENCIES) {
    beneficiaryIds[currency] = (await addBeneficiary(holder, currency)).id;
  }
  const accountRefs = {
    ARS: deriveCbu(holder.profileId),
    PEN: deriveCci(holder.profileId),
  };
  for (const currency of Object.keys(accountRefs)) {
    await holder.request(depositRoutes.getDepositInstructions, {
      query: { currency },
    });
  }
  const card = await createActiveCard(holder, server, cardOptions);
  await server.runJobs();
  return { ...holder, beneficiaryIds, accountRefs, card };
}
