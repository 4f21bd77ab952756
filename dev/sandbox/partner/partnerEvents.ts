import { randomUUID } from 'node:crypto';
import {
  eventEnvelopeSchema,
  PARTNER_EVENTS_PATH,
  type PartnerEvent,
} from '@orilla/contract/partner/event';
import axios from 'axios';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/database/tables';
import type { Feature } from '../../../server/src/Feature';
import {
  createJobHandler,
  enqueueJob,
  type Job,
} from '../../../server/src/jobs/job';

const deliverySchema = eventEnvelopeSchema.extend({ id: z.string() });
type Delivery = z.infer<typeof deliverySchema>;

const deliverEventJob: Job<Delivery> = {
  name: 'sandbox_deliver_event',
  payloadSchema: deliverySchema,
};

/** Signs and posts one event now, and returns the server's response body. */
export async function deliverPartnerEvent(
  { settings }: ServerContext,
  { id, ...envelope }: Delivery,
): Promise<unknown> {
  const body = JSON.stringify(envelope);
  // The signature library compares the timestamp with the system's time.
  const sentAt = new Date();
  const webhook = new Webhook(settings.PARTNER_WEBHOOK_SECRET!);
  const response = await axios.post(PARTNER_EVENTS_PATH, body, {
    baseURL: settings.PUBLIC_URL,
    proxy: false,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
      'webhook-signature': webhook.sign(id, sentAt, body),
    },
  });
  return response.data;
}

/** Queues an event that is retried until the server accepts it. */
export async function enqueuePartnerEvent<Data>(
  database: Database,
  { type }: PartnerEvent<Data>,
  data: Data,
  delaySeconds = 0,
): Promise<void> {
  const delivery = { id: randomUUID(), type, data };
  await enqueueJob(database, deliverEventJob, delivery, { delaySeconds });
}

export const partnerEventsFeature: Feature = {
  jobHandlers: [
    createJobHandler(deliverEventJob, async (context, delivery) => {
      await deliverPartnerEvent(context, delivery);
    }),
  ],
};
