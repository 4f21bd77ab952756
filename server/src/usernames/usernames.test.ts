import {
  USERNAME_RESERVATION_DAYS,
  usernameRoutes,
} from '@orilla/contract/usernames';
import { afterAll, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import {
  lookUpRecipient,
  requestUsername,
} from '../../../test/server/instantTransferRequests';
import { purgeUsernamesJob } from './feature';
import { LOOKUPS_PER_HOUR } from './routes';

const server = await createTestServer();
afterAll(server.close);

async function createReleasedUsername(username) {
  const owner = await server.createHolder();
  await requestUsername(owner, username);
  await owner.request(usernameRoutes.releaseUsername);
  return owner;
}

test('a look-up ignores the @, case and accents, and shows only a short name', async () => {
  const owner = await server.createHolder({ fullName: 'Lucía Paz de Díaz' });
  await requestUsername(owner, 'Lucia_94');

  const recipient = await lookUpRecipient(
    await server.createHolder(),
    ' @LUCÍA_94 ',
  );

  expect(recipient).toEqual({
    id: expect.any(String),
    username: 'lucia_94',
    shortName: 'Lucía P. D.',
    isVerified: false,
  });
});

test.each([
  ['ab', 'invalid_request'],
  ['two words', 'invalid_request'],
  ['luci\u0430', 'invalid_request'],
  ['orilla_team', 'username_taken'],
  ['Soporte1', 'username_taken'],
])('the username "%s" is refused with %s', async (username, code) => {
  const holder = await server.createHolder();

  await expect(requestUsername(holder, username)).rejects.toMatchObject({
    code,
  });
});

test('one of two concurrent claims gets the username', async () => {
  const holders = [await server.createHolder(), await server.createHolder()];

  const outcomes = await countOutcomes(
    holders.map(holder => requestUsername(holder, 'contested')),
  );

  expect(outcomes).toEqual({ ok: 1, username_taken: 1 });
});

test('a refused change keeps the current username', async () => {
  await requestUsername(await server.createHolder(), 'taken');
  const holder = await server.createHolder();
  await requestUsername(holder, 'current');

  await expect(requestUsername(holder, 'taken')).rejects.toThrow();

  expect(await holder.request(usernameRoutes.getUsername)).toEqual({
    username: 'current',
  });
});

test('a released username is not found', async () => {
  await createReleasedUsername('released');

  await expect(
    lookUpRecipient(await server.createHolder(), 'released'),
  ).rejects.toMatchObject({ code: 'recipient_not_found' });
});

test('the last owner can take a released username back', async () => {
  const owner = await createReleasedUsername('reclaimed');

  await requestUsername(owner, 'reclaimed');

  expect(await owner.request(usernameRoutes.getUsername)).toEqual({
    username: 'reclaimed',
  });
});

test.each([
  [USERNAME_RESERVATION_DAYS - 1, { username_taken: 1 }],
  [USERNAME_RESERVATION_DAYS + 1, { ok: 1 }],
])(
  "another holder's claim %i days after a release gives %o",
  async (days, expected) => {
    const username = `reserved_${days}`;
    await createReleasedUsername(username);
    server.clock.advance({ days });
    await server.runJob(purgeUsernamesJob, {});

    const claim = requestUsername(await server.createHolder(), username);

    expect(await countOutcomes([claim])).toEqual(expected);
  },
);

test('a holder cannot reserve more than four usernames', async () => {
  const holder = await server.createHolder();
  for (const username of ['first', 'second', 'third', 'fourth']) {
    await requestUsername(holder, username);
  }

  await expect(requestUsername(holder, 'fifth')).rejects.toMatchObject({
    code: 'username_limit_reached',
  });
});

test('look-ups are rate-limited', async () => {
  const holder = await server.createHolder();

  const outcomes = await countOutcomes(
    Array.from({ length: LOOKUPS_PER_HOUR + 1 }, () =>
      lookUpRecipient(holder, 'nobody'),
    ),
  );

  expect(outcomes).toEqual({
    recipient_not_found: LOOKUPS_PER_HOUR,
    rate_limited: 1,
  });
});
