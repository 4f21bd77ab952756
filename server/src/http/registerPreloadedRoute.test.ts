import { randomUUID } from 'node:crypto';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { walletRoutes } from '@orilla/contract/wallets';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import { signIn } from '../../../test/server/signIn';

const server = await createTestServer();
afterAll(server.close);

const BODIES = {
  valid: JSON.stringify({ quoteId: randomUUID() }),
  invalid: JSON.stringify({ quoteId: 1 }),
  malformed: '{',
};

async function postExchange({ api }, token, body) {
  const response = await api.inject({
    method: 'POST',
    url: exchangeRoutes.createExchange.path,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
    },
    body,
  });
  return response.json().code;
}

async function createLimitedServer() {
  const limitedServer = await createTestServer({
    settings: { REQUESTS_PER_CALLER_PER_MINUTE: 3 },
  });
  onTestFinished(limitedServer.close);
  return limitedServer;
}

test.each(Object.keys(BODIES))(
  'an unknown token is refused before its body, which is %s',
  async bodyKind => {
    expect(await postExchange(server, 'unknown', BODIES[bodyKind])).toBe(
      'unauthenticated',
    );
  },
);

test.each(Object.keys(BODIES))(
  'a session without the PIN is refused before its body, which is %s',
  async bodyKind => {
    const { token } = await signIn(server, (await server.createHolder()).email);
    expect(await postExchange(server, token, BODIES[bodyKind])).toBe(
      'pin_required',
    );
  },
);

test.each(['invalid', 'malformed'])(
  "a holder's %s body is refused as invalid",
  async bodyKind => {
    const { token } = await server.createHolder();
    expect(await postExchange(server, token, BODIES[bodyKind])).toBe(
      'invalid_request',
    );
  },
);

test('an unknown token in a batch leaves each other holder their own data', async () => {
  const holders = [await server.createHolder(), await server.createHolder()];
  const results = await Promise.allSettled(
    [holders[0].token, 'unknown', holders[1].token].map(token =>
      server.request(walletRoutes.listWallets, { token }),
    ),
  );
  expect(
    results.map(
      ({ value, reason }) => value?.items[0].profileId ?? reason.code,
    ),
  ).toEqual([holders[0].profileId, 'unauthenticated', holders[1].profileId]);
});

test("requests count towards their session's rate limit", async () => {
  const holder = await (await createLimitedServer()).createHolder();
  const requests = Array.from({ length: 5 }, () =>
    holder.request(walletRoutes.listWallets),
  );
  expect(await countOutcomes(requests)).toEqual({ ok: 3, rate_limited: 2 });
});

test.each(Object.keys(BODIES))(
  'an unknown token counts towards the rate limit of its address when the body is %s',
  async bodyKind => {
    const limitedServer = await createLimitedServer();
    const codes = await Promise.all(
      Array.from({ length: 4 }, () =>
        postExchange(limitedServer, 'unknown', BODIES[bodyKind]),
      ),
    );
    expect(codes.filter(code => code === 'rate_limited')).toHaveLength(1);
  },
);
