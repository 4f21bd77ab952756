import {
  partnerDepositRoutes,
  type LocalAccount,
  type LocalAccountRequest,
} from '@orilla/contract/partner/deposits';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../server/src/context';
import {
  deriveCbu,
  deriveCci,
  deriveDigits,
  SANDBOX_BANK_NAME,
} from '../accountNumbers';
import { registerPartnerRoute } from '../partner/registerPartnerRoute';

function buildLocalAccount({
  holderId,
  holderName,
  currency,
}: LocalAccountRequest): LocalAccount {
  const isArgentine = currency === 'ARS';
  return {
    holderName,
    bankName: SANDBOX_BANK_NAME,
    accountRef: isArgentine ? deriveCbu(holderId) : deriveCci(holderId),
    alias: isArgentine ? `orilla.${deriveDigits(holderId, 8)}` : null,
  };
}

export function registerPartnerDepositRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database, settings } = context;
  const { openAccount, createCheckout } = partnerDepositRoutes;

  registerPartnerRoute(api, context, openAccount, async ({ body }) => {
    const account = buildLocalAccount(body);
    await database
      .insertInto('sandbox.localAccounts')
      .values({ accountRef: account.accountRef, holderName: body.holderName })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return account;
  });

  registerPartnerRoute(api, context, createCheckout, async ({ body }) => {
    await database
      .insertInto('sandbox.checkouts')
      .values(body)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const pageUrl = new URL(`/checkout/?id=${body.id}`, settings.PARTNER_URL);
    return { url: pageUrl.href };
  });
}
