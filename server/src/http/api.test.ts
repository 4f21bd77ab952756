import { healthRoutes } from '@orilla/contract/health';
import { profileRoutes } from '@orilla/contract/profile';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer();
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

function postBody(body, contentType = 'application/json') {
  return server.api.inject({
    method: 'POST',
    url: '/auth/otp/request',
    headers: { 'content-type': contentType },
    body,
  });
}

test.each([
  ['malformed JSON', '{"email":'],
  ['no body', ''],
  ['null', 'null'],
  ['an array', '[]'],
  ['deep nesting', `{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`],
  ['a prototype key', '{"email":"a@example.com","__proto__":{"a":1}}'],
  [
    'a line break in an address',
    '{"email":"a@example.com\\nBcc: b@example.com"}',
  ],
  ['plain text', 'a@example.com', 'text/plain'],
  ['an unsupported content type', '<a/>', 'application/xml'],
  ['a malformed content type', '{}', ';;'],
])('%s is an invalid request', async (_name, body, contentType = undefined) => {
  const response = await postBody(body, contentType);
  expect(response.statusCode).toBe(400);
  expect(response.json()).toMatchObject({
    code: 'invalid_request',
    message: expect.any(String),
  });
});

test('a validation error names the field', async () => {
  const response = await postBody('{"email":"ana"}');
  expect(response.json().details.issues).toEqual([
    { path: 'body.email', message: 'Invalid email address' },
  ]);
});

test('a body over 64 KiB is refused', async () => {
  const response = await postBody(
    JSON.stringify({ email: 'a'.repeat(65_536) }),
  );
  expect([response.statusCode, response.json().code]).toEqual([
    413,
    'payload_too_large',
  ]);
});

test.each([
  ['/unknown', 404, 'not_found'],
  ['/%E0%A4%A', 400, 'invalid_request'],
  [`/transactions/${'a'.repeat(101)}`, 400, 'invalid_request'],
  ['/live', 400, 'invalid_request'],
])('GET %s answers %i %s', async (url, status, code) => {
  const response = await server.api.inject(url);
  expect([response.statusCode, response.json().code]).toEqual([status, code]);
});

test('oversized headers are an invalid request', async () => {
  const { api } = await server.addInstance();
  const origin = await api.listen({ host: '127.0.0.1', port: 0 });
  const response = await fetch(`${origin}/health`, {
    headers: { authorization: 'a'.repeat(20_000) },
  });
  expect(await response.json()).toMatchObject({ code: 'invalid_request' });
});

test('a route without a body accepts a JSON content type', async () => {
  const { token } = await server.createHolder();
  const response = await server.api.inject({
    method: 'POST',
    url: '/auth/sign-out',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
  });
  expect(response.statusCode).toBe(200);
});

test.each([
  [new Error('Internal detail'), 'internal_error'],
  [
    Object.assign(new Error('Internal detail'), { code: '57P01' }),
    'service_unavailable',
  ],
])('%s is reported as %s without its message', async (error, code) => {
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(server.context.pool, 'query').mockRejectedValueOnce(error);
  await expect(server.request(healthRoutes.getHealth)).rejects.toMatchObject({
    code,
    message: expect.not.stringContaining(error.message),
  });
});

test('responses forbid caching and content sniffing', async () => {
  const { headers } = await server.api.inject('/health');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test.each(['/openapi.json', '/unknown'])(
  '%s, which is not a contract route, gets the security headers of a page',
  async url => {
    const { headers } = await server.api.inject(url);
    expect(headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
  },
);

test('the OpenAPI document describes every route', async () => {
  const { paths } = (await server.api.inject('/openapi.json')).json();
  for (const { path, method, summary } of server.api.contractRoutes) {
    expect(
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary,
    ).toBe(summary);
  }
});

test('requests with invalid tokens are limited by address, apart from its valid sessions', async () => {
  const limitedServer = await createTestServer({
    settings: { REQUESTS_PER_CALLER_PER_MINUTE: 3 },
  });
  onTestFinished(limitedServer.close);
  const holder = await limitedServer.createHolder();
  const requests = Array.from({ length: 5 }, (_, index) =>
    limitedServer.request(profileRoutes.getProfile, {
      token: `invalid-${index}`,
    }),
  );
  expect(await countOutcomes(requests)).toEqual({
    unauthenticated: 3,
    rate_limited: 2,
  });
  expect(await holder.request(profileRoutes.getProfile)).toMatchObject({
    id: holder.profileId,
  });
});

test('the request rate is limited for each session separately', async () => {
  const limitedServer = await createTestServer({
    settings: { REQUESTS_PER_CALLER_PER_MINUTE: 3 },
  });
  onTestFinished(limitedServer.close);
  const holders = [
    await limitedServer.createHolder(),
    await limitedServer.createHolder(),
  ];
  for (const { request } of holders) {
    const requests = Array.from({ length: 5 }, () =>
      request(profileRoutes.getProfile),
    );
    expect(await countOutcomes(requests)).toEqual({ ok: 3, rate_limited: 2 });
  }
});
