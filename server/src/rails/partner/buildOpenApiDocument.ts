import {
  partnerErrorSchema,
  REFUSAL_STATUSES,
} from '@orilla/contract/partner/common';
import { PARTNER_ENDPOINTS } from '@orilla/contract/partner/endpoints';
import {
  partnerEventRoute,
  type PartnerEvent,
} from '@orilla/contract/partner/event';
import type { Endpoint } from '@orilla/contract/route';
import { z } from 'zod';
import { PARTNER_EVENT_HANDLERS } from './eventHandlers';

const signatureHeadersSchema = z.object({
  'webhook-id': z.string(),
  'webhook-timestamp': z.string(),
  'webhook-signature': z.string(),
});

function toJsonSchema(schema: z.ZodType): z.core.JSONSchema.JSONSchema {
  return z.toJSONSchema(schema, { io: 'input' });
}

function toContent(schema: z.ZodType): object {
  return { 'application/json': { schema: toJsonSchema(schema) } };
}

function toParameters(
  location: 'path' | 'query' | 'header',
  schema: z.ZodType = z.object({}),
): object[] {
  const { properties = {}, required = [] } = toJsonSchema(schema);
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function toOperation(operationId: string, endpoint: Endpoint): object {
  const { summary, params, query, body, response } = endpoint;
  return {
    operationId,
    summary,
    security: [{ apiKey: [] }],
    parameters: [
      ...toParameters('path', params),
      ...toParameters('query', query),
    ],
    requestBody: body && { required: true, content: toContent(body) },
    responses: {
      '2XX': { description: 'Success', content: toContent(response) },
      default: {
        description: `${REFUSAL_STATUSES.join(', ')}: a final refusal. 429 and 5xx are retried`,
        content: toContent(partnerErrorSchema),
      },
    },
  };
}

function buildPaths(): Record<string, object> {
  const paths: Record<string, object> = {};
  for (const [operationId, endpoint] of Object.entries(PARTNER_ENDPOINTS)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: toOperation(operationId, endpoint),
    };
  }
  return paths;
}

function toWebhook(event: PartnerEvent, eventUrl: URL): object {
  const { type, summary, data, response = z.object({}) } = event;
  return {
    post: {
      summary,
      description: `The partner posts this to ${eventUrl}, signed with Standard Webhooks.`,
      parameters: toParameters('header', signatureHeadersSchema),
      requestBody: {
        required: true,
        content: toContent(z.object({ type: z.literal(type), data })),
      },
      responses: {
        200: {
          description: 'Applied now or before',
          content: toContent(response),
        },
        default: {
          description: 'Not applied',
          content: toContent(partnerErrorSchema),
        },
      },
    },
  };
}

/** Describes what a partner implements (`paths`) and the events that it sends (`webhooks`). */
export function buildOpenApiDocument(publicUrl: string): object {
  const eventUrl = new URL(partnerEventRoute.path, publicUrl);
  return {
    openapi: '3.1.0',
    info: {
      title: 'Orilla partner API',
      version: '1',
      description:
        'Orilla may repeat any call. Events may repeat and arrive in any order. Amounts are decimal strings.',
    },
    components: {
      securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } },
    },
    paths: buildPaths(),
    webhooks: Object.fromEntries(
      PARTNER_EVENT_HANDLERS.map(({ event }) => [
        event.type,
        toWebhook(event, eventUrl),
      ]),
    ),
  };
}
