import { randomUUID } from 'node:crypto';
import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { personalDetailsSchema, profileRoutes } from '@orilla/contract/profile';
import { auditRoutes } from '@orilla/contract/staff/audit';
import { holderRoutes } from '@orilla/contract/staff/holders';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer();
afterAll(server.close);
const agent = await server.createStaff();

function correctDetails({ profileId, profile }, changes) {
  return agent.request(holderRoutes.correctDetails, {
    params: { id: profileId },
    body: { ...personalDetailsSchema.parse(profile), ...changes },
  });
}

describe('a correction', () => {
  const changes = { fullName: 'Ximena Corregida', birthDate: '1991-02-03' };
  let holder;
  beforeAll(async () => {
    holder = await server.createHolder();
    await correctDetails(holder, changes);
  });

  test('changes the profile', async () => {
    expect(await holder.request(profileRoutes.getProfile)).toMatchObject(
      changes,
    );
  });

  test('makes the new name searchable', async () => {
    const { items } = await agent.request(holderRoutes.searchHolders, {
      query: { q: 'corregida' },
    });
    expect(items).toMatchObject([{ id: holder.profileId }]);
  });

  test('notifies the holder', async () => {
    const { items } = await holder.request(noticeRoutes.listNotices, {
      query: {},
    });
    expect(items).toMatchObject([{ kind: 'details_corrected' }]);
  });

  test('is audited', async () => {
    const { items } = await agent.request(auditRoutes.listEntries, {
      query: { profileId: holder.profileId },
    });
    expect(items).toMatchObject([{ action: 'details_corrected' }]);
  });
});

test.each([{ fullName: 'Otra Persona' }, { birthDate: '1970-01-01' }])(
  'an approved identity refuses %j',
  async changes => {
    const holder = await server.createHolder({ kycStatus: 'approved' });
    await expect(correctDetails(holder, changes)).rejects.toMatchObject({
      code: 'conflict',
    });
  },
);

test('an approved identity accepts another home country', async () => {
  const holder = await server.createHolder({ kycStatus: 'approved' });
  await correctDetails(holder, { homeCountry: 'PE' });
  expect(await holder.request(profileRoutes.getProfile)).toMatchObject({
    homeCountry: 'PE',
  });
});

test('the date of birth of a minor is refused', async () => {
  const birthDate = server.clock.now().toISOString().slice(0, 10);
  await expect(
    correctDetails(await server.createHolder(), { birthDate }),
  ).rejects.toMatchObject({ code: 'underage' });
});

test('an unknown holder is not found', async () => {
  const { profile } = await server.createHolder();
  await expect(
    correctDetails({ profileId: randomUUID(), profile }, {}),
  ).rejects.toMatchObject({ code: 'not_found' });
});
