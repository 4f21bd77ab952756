import {
  ibanSettledEvent,
  partnerIbanRoutes,
  type IbanOutcome,
  type IbanRequest,
} from '@orilla/contract/partner/ibans';
import type { Feature } from '../../../server/src/Feature';
import { deriveIban, SANDBOX_BIC } from '../accountNumbers';
import { enqueuePartnerEvent } from '../partner/partnerEvents';
import { registerPartnerRoute } from '../partner/registerPartnerRoute';

const SETTLEMENT_DELAY_SECONDS = 2;

/** Every request succeeds, unless the holder's name contains the word "declined". */
function getOutcome({ id, holderName }: IbanRequest): IbanOutcome {
  return /\bdeclined\b/i.test(holderName)
    ? { status: 'declined' }
    : { status: 'issued', iban: deriveIban(id), bic: SANDBOX_BIC };
}

export const ibansFeature: Feature = {
  registerRoutes(api, context) {
    registerPartnerRoute(
      api,
      context,
      partnerIbanRoutes.requestIban,
      async ({ body }) => {
        await enqueuePartnerEvent(
          context.database,
          ibanSettledEvent,
          { id: body.id, outcome: getOutcome(body) },
          SETTLEMENT_DELAY_SECONDS,
        );
        return {};
      },
    );
    registerPartnerRoute(
      api,
      context,
      partnerIbanRoutes.closeIban,
      async () => ({}),
    );
  },
};
