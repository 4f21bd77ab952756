import { setTimeout as sleep } from 'node:timers/promises';
import { partnerPayoutRoutes } from '@orilla/contract/partner/payouts';
import Fastify from 'fastify';
import { LOOPBACK_HOST } from '../../../dev/ports';
import {
  PARTNER_PATH_PREFIX,
  registerPartnerRoute,
} from '../../../dev/sandbox/partner/registerPartnerRoute';
import { PartnerRefusal } from '../../../server/src/rails/partner/PartnerClient';
import { WEBHOOK_SECRET } from '../../server/railFixtures';

const PARTNER_API_KEY = 'a-test-partner-api-key';
/** Leaves time for a kill between a payment and its response. */
const RESPONSE_DELAY_MS = 200;
const OUTCOME = { status: 'completed', externalRef: 'RAIL-1' } as const;

/** Serves the payout operations of the partner API, and pays every new id. */
export async function startPartner() {
  const api = Fastify({ forceCloseConnections: true });
  const context = { settings: { PARTNER_API_KEY } };
  const paidAmounts = new Map<string, string>();
  const { createPayout, getPayout } = partnerPayoutRoutes;

  registerPartnerRoute(api, context, createPayout, async ({ body }) => {
    if (paidAmounts.has(body.id)) {
      throw new PartnerRefusal('duplicate');
    }
    paidAmounts.set(body.id, body.amount);
    await sleep(RESPONSE_DELAY_MS);
    return OUTCOME;
  });
  registerPartnerRoute(api, context, getPayout, async ({ params }) => {
    if (!paidAmounts.has(params.id)) {
      throw new PartnerRefusal('payout_not_found');
    }
    return OUTCOME;
  });

  const url = await api.listen({ host: LOOPBACK_HOST, port: 0 });
  return {
    environment: {
      PARTNER_URL: url + PARTNER_PATH_PREFIX,
      PARTNER_API_KEY,
      PARTNER_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    paidAmounts,
    stop: () => api.close(),
  };
}
