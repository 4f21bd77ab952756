import { auditRoutes } from '@orilla/contract/staff/audit';
import { holderRoutes } from '@orilla/contract/staff/holders';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer();
afterAll(server.close);

async function recordHolderView() {
  const { request, staffId } = await server.createStaff();
  const { profileId } = await server.createHolder();
  await request(holderRoutes.getHolder, { params: { id: profileId } });
  return { staffId, profileId };
}

test.each(['staffId', 'profileId'])('the log filters by %s', async key => {
  const ids = await recordHolderView();
  await recordHolderView();
  const agent = await server.createStaff();
  const { items } = await agent.request(auditRoutes.listEntries, {
    query: { [key]: ids[key] },
  });
  expect(items).toMatchObject([
    { ...ids, action: 'holder_viewed', holderName: 'Ana Ejemplo' },
  ]);
});

test.each([
  "update audit_entries set action = 'edited'",
  'delete from audit_entries',
  'truncate audit_entries',
])('the database refuses "%s"', async statement => {
  await expect(server.context.pool.query(statement)).rejects.toThrow(
    'is not allowed on audit_entries',
  );
});
