import { idSchema } from '@orilla/contract/common';
import { z } from 'zod';
import type { Database } from '../database/tables';
import { enqueueJob, type Job } from '../jobs/job';

export const advanceOutgoingPaymentJob: Job<{ paymentId: string }> = {
  name: 'advance_outgoing_payment',
  payloadSchema: z.object({ paymentId: idSchema }),
};

/** Sets the time of the payment's next submission or enquiry, replacing any earlier schedule. */
export function scheduleAttempt(
  database: Database,
  paymentId: string,
  delaySeconds = 0,
): Promise<void> {
  return enqueueJob(
    database,
    advanceOutgoingPaymentJob,
    { paymentId },
    { key: `outgoing:${paymentId}`, delaySeconds },
  );
}
