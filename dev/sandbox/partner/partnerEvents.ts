import { randomUUID } from 'node:crypto';
import {
  partnerEventRoute,
  type PartnerEvent,
} from '@orilla/contract/partner/event';
import axios from 'axios';
import { z } from 'zod';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/database/tables';
import type { Feature } from '../../../server/src/Feature';
import {
  createJobHandler,
  enqueueJob,
  type Job,
} from '../../../server/src/jobs/job';
import { signPartnerEvent } from './signPartnerEvent';

const deliverySchema = partnerEventRoute.body.extend({ id: z.string() });
type Delivery = z.infer<typeof deliverySchema>;

const deliverEventJob: Job<Delivery> = {
  name: 'sandbox_deliver_event',
  payloadSchema: deliverySchema,
};

/** Signs and posts one event now, and returns the server's response body. */
export async function deliverPartnerEvent(
  { settings }: ServerContext,
  delivery: Delivery,
): Promise<unknown> {
  const { body, headers } = signPartnerEvent(
    settings.PARTNER_WEBHOOK_SECRET!,
    delivery,
  );
  const response = await axios.post(partnerEventRoute.path, body, {
    baseURL: settings.PUBLIC_URL,
    proxy: false,
    headers,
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
