import { z } from 'zod';
import { createLineSchema } from '../common';
import { defineRoute } from '../route';

/** Events are delivered at least once and in any order. */
export interface PartnerEvent<Data = unknown> {
  type: string;
  summary: string;
  data: z.ZodType<Data>;
  /** Set if the partner acts on the response body. */
  response?: z.ZodType;
}

export function definePartnerEvent<Data>(
  event: PartnerEvent<Data>,
): PartnerEvent<Data> {
  return event;
}

export const partnerEventRoute = defineRoute({
  method: 'POST',
  path: '/partner/events',
  summary: 'Receive an event of the partner, signed with Standard Webhooks',
  access: 'public',
  body: z.object({ type: createLineSchema(100), data: z.unknown() }),
  response: z.record(z.string(), z.unknown()),
});
