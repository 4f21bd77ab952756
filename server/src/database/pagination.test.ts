import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { selectPageById } from './pagination';

const server = await createTestServer();
afterAll(server.close);

const query = server.context.database.selectFrom('profiles').select('id');
const rows = [];
for (let index = 0; index < 4; index++) {
  rows.push({ id: (await server.createHolder()).profileId });
}

test.each([
  ['asc', rows],
  ['desc', rows.toReversed()],
])('pages in %s order hold each row once', async (direction, expectedRows) => {
  const firstPage = await selectPageById(
    query,
    'profiles.id',
    { limit: 2 },
    direction,
  );
  const lastPage = await selectPageById(
    query,
    'profiles.id',
    { limit: 2, cursor: firstPage.nextCursor },
    direction,
  );
  expect([...firstPage.items, ...lastPage.items]).toEqual(expectedRows);
  expect(lastPage.nextCursor).toBeNull();
});

test.each(['not a cursor', Buffer.from('"1"').toString('base64url')])(
  'the cursor %s is refused',
  async cursor => {
    await expect(
      selectPageById(query, 'id', { limit: 2, cursor }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  },
);
