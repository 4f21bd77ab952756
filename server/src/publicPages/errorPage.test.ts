import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer({
  settings: { REQUESTS_PER_CALLER_PER_MINUTE: 1 },
});
afterAll(server.close);
await server.api.inject('/lock');

test.each(['/lock', '/track/unknown'])(
  'a browser gets a page when %s is refused',
  async url => {
    const response = await server.api.inject({
      url,
      headers: { accept: 'text/html', 'accept-language': 'es' },
    });

    expect(response).toMatchObject({
      statusCode: 429,
      body: expect.stringContaining('<h1>No funcionó</h1>'),
    });
  },
);

test('another client gets the JSON error', async () => {
  const response = await server.api.inject('/lock');

  expect(response.json()).toMatchObject({ code: 'rate_limited' });
});
