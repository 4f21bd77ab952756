import { partnerBillRoutes } from '@orilla/contract/partner/bills';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../server/src/context';
import { PartnerRefusal } from '../../../server/src/rails/partner/PartnerClient';
import {
  SAMPLE_BILLERS,
  SAMPLE_CARRIERS,
} from '../../samples/billers/sampleCatalogue';
import { registerPartnerRoute } from '../partner/registerPartnerRoute';
import { answerEnquiry } from './invoices';
import { acceptServicePayment, findServicePayment } from './servicePayments';

const PAGE_SIZE = 500;
const PENDING = { status: 'pending' } as const;

export function registerPartnerBillRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { listBillers, listCarriers, getCustomer, createPayment, getPayment } =
    partnerBillRoutes;

  registerPartnerRoute(api, context, listBillers, async ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + PAGE_SIZE;
    return {
      items: SAMPLE_BILLERS.slice(start, end),
      nextCursor: end < SAMPLE_BILLERS.length ? String(end) : null,
      totalCount: SAMPLE_BILLERS.length,
    };
  });

  registerPartnerRoute(api, context, listCarriers, async () => ({
    items: SAMPLE_CARRIERS,
  }));

  registerPartnerRoute(api, context, getCustomer, ({ body }) =>
    answerEnquiry(context, body),
  );

  registerPartnerRoute(api, context, createPayment, async ({ body }) => {
    await acceptServicePayment(context, body);
    return PENDING;
  });

  registerPartnerRoute(api, context, getPayment, async ({ params }) => {
    const payment = await findServicePayment(context.database, params.id);
    if (!payment) {
      throw new PartnerRefusal('payment_not_found');
    }
    return payment.isSettled ? payment.outcome : PENDING;
  });
}
