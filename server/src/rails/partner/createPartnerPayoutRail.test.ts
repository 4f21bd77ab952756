import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../logger';
import { createPartnerClient } from './createPartnerClient';
import { createPartnerPayoutRail } from './createPartnerPayoutRail';

const PAYOUT = {
  id: randomUUID(),
  currency: 'ARS',
  amount: '4500.00',
  reference: '7K2M-Q9XD',
  senderName: 'Ana Ejemplo',
  payee: {
    kind: 'ar_cbu',
    name: 'Marta',
    accountRef: 'marta.ejemplo',
    taxId: null,
  },
} as const;
const UNAVAILABLE = { code: 'rail_unavailable' };

const handleRequest = vi.fn();
const partner = Fastify({ forceCloseConnections: true });
partner.all('*', async (request, reply) => handleRequest(request, reply));
const url = await partner.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => partner.close());
beforeEach(() => {
  handleRequest.mockReset().mockReturnValue({ status: 'pending' });
});

function createRail(timeoutMs = 50_000) {
  const options = { url, apiKey: 'test-key', timeoutMs };
  return createPartnerPayoutRail(
    createPartnerClient(options, createLogger('silent')),
    'ARS',
  );
}

function respondWithError(status, code) {
  return (_request, reply) =>
    reply.status(status).send({ code, message: code });
}

test('sends the API key', async () => {
  await createRail().submit(PAYOUT);
  expect(handleRequest.mock.lastCall?.[0].headers.authorization).toBe(
    'Bearer test-key',
  );
});

test.each([
  ['a dropped connection', (_request, reply) => reply.hijack().raw.destroy()],
  ['status 503', respondWithError(503, 'unavailable')],
  ['status 429', respondWithError(429, 'rate_limited')],
])('retries under the same id after %s', async (_name, respond) => {
  handleRequest.mockImplementationOnce(respond);
  await createRail().submit(PAYOUT);
  expect(handleRequest.mock.calls.map(([request]) => request.body.id)).toEqual([
    PAYOUT.id,
    PAYOUT.id,
  ]);
});

test('stops after three attempts', async () => {
  handleRequest.mockImplementation(respondWithError(500, 'internal_error'));
  await expect(createRail().submit(PAYOUT)).rejects.toMatchObject(UNAVAILABLE);
  expect(handleRequest).toHaveBeenCalledTimes(3);
});

test('reads the state of a payout that the partner already has', async () => {
  const state = { status: 'completed', externalRef: 'AR-1' };
  handleRequest
    .mockImplementationOnce(respondWithError(409, 'duplicate'))
    .mockReturnValueOnce(state);
  expect(await createRail().submit(PAYOUT)).toEqual(state);
});

test('gives no outcome after a timeout', async () => {
  handleRequest.mockReturnValue(new Promise(() => {}));
  await expect(createRail(50).submit(PAYOUT)).rejects.toMatchObject(
    UNAVAILABLE,
  );
});

test.each([
  ['a rejected API key', respondWithError(401, 'unauthenticated')],
  ['a malformed response', () => ({ status: 'done' })],
  ['a redirect', (_request, reply) => reply.redirect('/elsewhere')],
])('gives no outcome after %s', async (_name, respond) => {
  handleRequest.mockImplementation(respond);
  await expect(createRail().submit(PAYOUT)).rejects.toMatchObject(UNAVAILABLE);
});

test('reports a payout that the partner does not have as unknown', async () => {
  handleRequest.mockImplementation(respondWithError(404, 'payout_not_found'));
  expect(await createRail().enquire(PAYOUT.id)).toEqual({ status: 'unknown' });
});

test('does not mistake a missing route for an unknown payout', async () => {
  handleRequest.mockImplementation(respondWithError(404, 'not_found'));
  await expect(createRail().enquire(PAYOUT.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});
