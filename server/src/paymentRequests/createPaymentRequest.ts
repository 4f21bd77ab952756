import {
  REQUEST_VALIDITY_DAYS,
  type NewPaymentRequest,
} from '@orilla/contract/paymentRequests';
import { addDays } from 'date-fns/addDays';
import { secondsInHour } from 'date-fns/constants';
import { uuidv7 } from 'uuidv7';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';
import { getDepositInstructions } from '../deposits/getDepositInstructions';
import { assertValidPrecision } from '../ledger/amounts';
import { computeTokenHash } from '../publicPages/linkTokens';
import type { PaymentRequestRow } from './tables';

const REQUESTS_PER_HOUR = 60;

export async function createPaymentRequest(
  context: ServerContext,
  profileId: string,
  request: NewPaymentRequest,
): Promise<PaymentRequestRow> {
  const { currency, amount, note } = request;
  assertValidPrecision(amount, currency);
  await consumeRateLimit(context, {
    name: 'payment requests per holder',
    subject: profileId,
    maxCount: REQUESTS_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  // Allocates the account or address now, so that opening the public page calls no rail.
  const instructions = await getDepositInstructions(
    context,
    profileId,
    request,
  );
  const id = uuidv7();
  const now = context.clock.now();
  return context.database
    .insertInto('paymentRequests')
    .values({
      id,
      profileId,
      tokenHash: computeTokenHash(context.settings, id),
      currency,
      network: instructions.kind === 'crypto' ? instructions.network : null,
      amount,
      note,
      createdAt: now,
      expiresAt: addDays(now, REQUEST_VALIDITY_DAYS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
