import { z } from 'zod';
import { createLineSchema } from '../common';

/** The server's path that receives every event, signed with Standard Webhooks. */
export const PARTNER_EVENTS_PATH = '/partner/events';

export const eventEnvelopeSchema = z.object({
  type: createLineSchema(100),
  data: z.unknown(),
});

/** Events are delivered at least once and in any order. */
export interface PartnerEvent<Data = unknown> {
  type: string;
  summary: string;
  data: z.ZodType<Data>;
}

export function definePartnerEvent<Data>(
  event: PartnerEvent<Data>,
): PartnerEvent<Data> {
  return event;
}
