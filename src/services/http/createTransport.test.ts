import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { authRoutes } from '@orilla/contract/auth';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { NetworkError } from '../ApiClient';
import { createTransport, type Transport } from './createTransport';

let transport: Transport;
let lastRequest: IncomingMessage;
/** Null drops the connection. */
let nextResponse: { status: number; body: string } | null;

const server = createServer((request, response) => {
  lastRequest = request;
  if (nextResponse) {
    response.writeHead(nextResponse.status).end(nextResponse.body);
  } else {
    response.destroy();
  }
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  transport = createTransport(`http://127.0.0.1:${port}`);
});

beforeEach(() => {
  nextResponse = { status: 200, body: '{}' };
});

afterAll(() => {
  server.close().closeAllConnections();
});

function createExchange() {
  return transport(exchangeRoutes.createExchange, {
    body: { quoteId: 'quote' },
    idempotencyKey: 'key',
    token: 'token',
  });
}

test('sends the token and the idempotency key as headers', async () => {
  await createExchange();

  expect(lastRequest.headers).toMatchObject({
    authorization: 'Bearer token',
    'content-type': 'application/json',
    'idempotency-key': 'key',
  });
});

test('omits the headers that have no value', async () => {
  await transport(authRoutes.signOut, {});

  expect(lastRequest.headers).not.toHaveProperty('authorization');
  expect(lastRequest.headers).not.toHaveProperty('content-type');
  expect(lastRequest.headers).not.toHaveProperty('idempotency-key');
});

test('rejects a 4xx refusal with its code and details', async () => {
  const refusal = { code: 'quote_used', message: 'Used', details: { id: 1 } };
  nextResponse = { status: 409, body: JSON.stringify(refusal) };

  await expect(createExchange()).rejects.toMatchObject(refusal);
});

test.each([
  ['a 500', { status: 500, body: '{"code":"internal_error","message":""}' }],
  ["a proxy's 404 page", { status: 404, body: '<h1>Not found</h1>' }],
  ["a captive portal's 200 page", { status: 200, body: '<h1>Log in</h1>' }],
  ['a dropped connection', null],
])('reports %s as an unknown outcome', async (_name, response) => {
  nextResponse = response;

  await expect(createExchange()).rejects.toThrow(NetworkError);
});
