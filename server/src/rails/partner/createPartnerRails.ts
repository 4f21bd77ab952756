import { partnerDepositRoutes } from '@orilla/contract/partner/deposits';
import { partnerIbanRoutes } from '@orilla/contract/partner/ibans';
import { partnerPayeeNameRoutes } from '@orilla/contract/partner/payeeNames';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import type { Rails } from '../Rails';
import { createPartnerBalanceRails } from './createPartnerBalanceRails';
import { createPartnerBillRail } from './createPartnerBillRail';
import { createPartnerCardRail } from './createPartnerCardRail';
import { createPartnerClient } from './createPartnerClient';
import { createPartnerPayoutRail } from './createPartnerPayoutRail';

/** Returns the rails that the partner API serves, or none if it has no settings. */
export function createPartnerRails(
  {
    PARTNER_URL: url,
    PARTNER_API_KEY: apiKey,
    PARTNER_WEBHOOK_SECRET: secret,
  }: Settings,
  logger: Logger,
): Partial<Rails> {
  if (!url) {
    return {};
  }
  if (!apiKey || !secret) {
    throw new Error(
      'Invalid settings: PARTNER_URL requires PARTNER_API_KEY and PARTNER_WEBHOOK_SECRET',
    );
  }
  const partner = createPartnerClient({ url, apiKey }, logger);
  return {
    ibans: {
      requestIban: body =>
        partner.request(partnerIbanRoutes.requestIban, { body }),
      closeIban: id =>
        partner.request(partnerIbanRoutes.closeIban, { params: { id } }),
    },
    localDeposits: {
      openAccount: body =>
        partner.request(partnerDepositRoutes.openAccount, { body }),
      createCheckout: body =>
        partner.request(partnerDepositRoutes.createCheckout, { body }),
    },
    payouts: {
      AR: createPartnerPayoutRail(partner, 'ARS'),
      PE: createPartnerPayoutRail(partner, 'PEN'),
    },
    balances: createPartnerBalanceRails(partner),
    bills: createPartnerBillRail(partner),
    cards: createPartnerCardRail(partner),
    payeeNames: {
      checkPayeeName: body =>
        partner.request(partnerPayeeNameRoutes.checkPayeeName, { body }),
    },
  };
}
