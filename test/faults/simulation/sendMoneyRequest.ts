import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@orilla/contract/errors';
import type { Route } from '@orilla/contract/route';
import { transactionRoutes } from '@orilla/contract/transactions';
import type { Simulation } from './createSimulation';
import type { ModelHolder } from './model';
import type { Outcome } from './outcomes';

interface MoneyRequest {
  holder: ModelHolder;
  route: Route;
  params?: object;
  body: object;
  expectedRefusal: ErrorCode | undefined;
}

/**
 * Sends a request as an unreliable network would: once, twice at a time, or after its key was
 * cancelled. The result has a `response` if the request took effect.
 */
export async function sendMoneyRequest(
  { random, repeats }: Simulation,
  { holder, route, params, body, expectedRefusal }: MoneyRequest,
): Promise<{ outcome: Outcome; response?: { id: string } }> {
  const { request, confirmation } = holder;
  const idempotencyKey = randomUUID();
  const sendRequest = () =>
    request(route, {
      params,
      body: { ...body, confirmation },
      idempotencyKey,
    }).then(
      response => ({ outcome: 'accepted', response }),
      error => ({ outcome: error.code ?? error }),
    );

  const isCancelled = random.drawBoolean(0.02);
  if (isCancelled) {
    await request(transactionRoutes.resolveIdempotencyKey, {
      body: { key: idempotencyKey },
    });
  }

  const copyCount = random.drawBoolean(0.1) ? 2 : 1;
  const [result, copyResult = result] = await Promise.all(
    Array.from({ length: copyCount }, sendRequest),
  );
  assert.deepEqual(copyResult, result, 'A repeat got another response');
  assert.equal(
    result.outcome,
    isCancelled ? 'idempotency_key_cancelled' : (expectedRefusal ?? 'accepted'),
  );

  if (result.response) {
    repeats.push(async () =>
      assert.deepEqual(
        await sendRequest(),
        result,
        'A repeat got another response',
      ),
    );
  }
  return result;
}
