import { ApiError } from '@orilla/contract/errors';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { createOptimisticApprover } from '../../cardPayments/createOptimisticApprover';
import type { Feature } from '../../Feature';
import { registerRoute } from '../../http/registerRoute';
import { requireRail } from '../requireRail';
import { buildOpenApiDocument } from './buildOpenApiDocument';
import { receivePartnerEvent } from './receivePartnerEvent';

function parseSignedBody(
  secret: string | undefined,
  request: FastifyRequest,
  body: Buffer,
): unknown {
  const webhook = new Webhook(requireRail(secret, 'partner events'));
  try {
    return webhook.verify(body, request.headers as Record<string, string>);
  } catch (error) {
    throw error instanceof SyntaxError
      ? new ApiError('invalid_request', 'The body is not valid JSON')
      : new ApiError(
          'unauthenticated',
          'The signature is missing, invalid or too old',
        );
  }
}

export const partnerFeature: Feature = {
  registerRoutes(api, context) {
    const openApiDocument = buildOpenApiDocument(context.settings.PUBLIC_URL);
    api.get(
      '/partner/openapi.json',
      { schema: { hide: true } },
      async () => openApiDocument,
    );

    // The signature covers the raw bytes, so the scope's only body parser verifies it.
    api.removeAllContentTypeParsers();
    api.addContentTypeParser(
      'application/json',
      { parseAs: 'buffer' },
      async (request: FastifyRequest, body: Buffer) =>
        parseSignedBody(context.settings.PARTNER_WEBHOOK_SECRET, request, body),
    );
    const approveOptimistically = createOptimisticApprover(context);
    registerRoute(
      api,
      partnerEventRoute,
      async ({ body, request }) =>
        (await approveOptimistically(body)) ??
        receivePartnerEvent(context, {
          ...body,
          id: String(request.headers['webhook-id']),
        }),
    );
  },
};
