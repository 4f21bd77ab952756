import { partnerPayoutRoutes } from '@orilla/contract/partner/payouts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../server/src/context';
import { PartnerRefusal } from '../../../server/src/rails/partner/PartnerClient';
import { registerPartnerRoute } from '../partner/registerPartnerRoute';
import { acceptPayout } from './acceptPayout';
import { findPayout, toPayoutState } from './payoutState';

export function registerPartnerPayoutRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { createPayout, getPayout } = partnerPayoutRoutes;

  registerPartnerRoute(api, context, createPayout, async ({ body }) => {
    const isNew = await acceptPayout(context.database, {
      id: body.id,
      rail: body.currency === 'ARS' ? 'AR' : 'PE',
      currency: body.currency,
      amount: body.amount,
      payeeName: body.payee.name,
    });
    if (!isNew) {
      throw new PartnerRefusal('duplicate');
    }
    return { status: 'pending' as const };
  });

  registerPartnerRoute(api, context, getPayout, async ({ params }) => {
    const payout = await findPayout(context.database, params.id);
    if (!payout) {
      throw new PartnerRefusal('payout_not_found');
    }
    return toPayoutState(payout);
  });
}
