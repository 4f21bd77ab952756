import { partnerDepositRoutes } from '@orilla/contract/partner/deposits';
import { partnerPayeeNameRoutes } from '@orilla/contract/partner/payeeNames';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import type { Rails } from '../Rails';
import { createPartnerClient } from './createPartnerClient';

/** Returns the rails that the partner API serves, or none if it has no settings. */
export function createPartnerRails(
  { PARTNER_URL: url, PARTNER_API_KEY: apiKey }: Settings,
  logger: Logger,
): Partial<Rails> {
  if (!url || !apiKey) {
    return {};
  }
  const partner = createPartnerClient({ url, apiKey }, logger);
  return {
    localDeposits: {
      openAccount: body =>
        partner.request(partnerDepositRoutes.openAccount, { body }),
      createCheckout: body =>
        partner.request(partnerDepositRoutes.createCheckout, { body }),
    },
    payeeNames: {
      checkPayeeName: body =>
        partner.request(partnerPayeeNameRoutes.checkPayeeName, { body }),
    },
  };
}
