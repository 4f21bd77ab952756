import { getBankName } from '@orilla/contract/accounts/bankNames';
import type { PayeeCheck } from '@orilla/contract/beneficiaries';
import { partnerPayeeNameRoutes } from '@orilla/contract/partner/payeeNames';
import type { Feature } from '../../../server/src/Feature';
import { SANDBOX_BANK_NAME } from '../accountNumbers';
import { registerPartnerRoute } from '../partner/registerPartnerRoute';

/** Every name matches, unless it contains a word that selects another result. */
function checkName(name: string): Omit<PayeeCheck, 'bankName'> {
  if (/\bunknown\b/i.test(name)) {
    return { result: 'account_not_found', holderName: null };
  }
  if (/\bmismatch\b/i.test(name)) {
    return { result: 'no_match', holderName: 'Otra Persona Ejemplo' };
  }
  if (/\bsimilar\b/i.test(name)) {
    return { result: 'close_match', holderName: `${name} Ejemplo` };
  }
  return { result: 'match', holderName: name };
}

export const payeeNamesFeature: Feature = {
  registerRoutes(api, context) {
    registerPartnerRoute(
      api,
      context,
      partnerPayeeNameRoutes.checkPayeeName,
      async ({ body }) => ({
        ...checkName(body.name),
        bankName: getBankName(body) ?? SANDBOX_BANK_NAME,
      }),
    );
  },
};
