import { staffAuthRoutes } from '@orilla/contract/staff/auth';
import { staffMemberRoutes as routes } from '@orilla/contract/staff/members';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { withTransaction } from '../database/withTransaction';
import { enrolAdmin } from './enrolAdmin';

const server = await createTestServer();
afterAll(server.close);
const admin = await server.createStaff({ role: 'admin' });

function changeAccess(actor, member, body) {
  return actor.request(routes.updateMember, {
    params: { id: member.staffId },
    body,
  });
}

function runEnrolAdmin(email) {
  return withTransaction(server.context, transaction =>
    enrolAdmin(transaction, { email, fullName: 'Eva Prueba' }),
  );
}

test('an address that differs only in case is a duplicate', async () => {
  const body = {
    email: admin.email.toUpperCase(),
    fullName: 'Eva Prueba',
    role: 'agent',
  };
  await expect(
    admin.request(routes.inviteMember, { body }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('the list shows a changed role', async () => {
  const agent = await server.createStaff();
  await changeAccess(admin, agent, { role: 'admin' });
  const { items } = await admin.request(routes.listMembers, { query: {} });
  expect(items.at(-1)).toMatchObject({ email: agent.email, role: 'admin' });
});

test('disabling a member ends their session', async () => {
  const agent = await server.createStaff();
  await changeAccess(admin, agent, { isDisabled: true });
  await expect(
    agent.request(staffAuthRoutes.getIdentity),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an admin cannot change their own access', async () => {
  await expect(
    changeAccess(admin, admin, { role: 'agent' }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('one of two admins who disable each other remains', async () => {
  const first = await server.createStaff({ role: 'admin' });
  const second = await server.createStaff({ role: 'admin' });
  const results = await Promise.allSettled([
    changeAccess(first, second, { isDisabled: true }),
    changeAccess(second, first, { isDisabled: true }),
  ]);
  expect(results.map(result => result.status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('enrolAdmin invites a new address as an admin', async () => {
  const { member } = await runEnrolAdmin('first@staff.example');
  expect(member).toMatchObject({ role: 'admin', status: 'invited' });
});

test('enrolAdmin restores a disabled member', async () => {
  const agent = await server.createStaff();
  await changeAccess(admin, agent, { isDisabled: true });
  const { member } = await runEnrolAdmin(agent.email);
  expect(member).toMatchObject({
    id: agent.staffId,
    role: 'admin',
    status: 'invited',
  });
});
