import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import { staffMemberRoutes } from '@orilla/contract/staff/members';
import { staffRecoveryRoutes } from '@orilla/contract/staff/recoveries';
import { treasuryRoutes } from '@orilla/contract/staff/treasury';
import { afterAll, describe, expect, test } from 'vitest';
import { createRecoveryRequests } from '../../../test/server/createRecoveryRequests';
import { createTestServer } from '../../../test/server/createTestServer';
import { generateEmail } from '../../../test/server/signIn';
import { MIGRATIONS_DIRECTORY } from '../database/migrateDatabase';
import { withTransaction } from '../database/withTransaction';
import { enrolAdmin } from './enrolAdmin';

const server = await createTestServer();
afterAll(server.close);

const FORBIDDEN = { code: 'forbidden' };

const signIn = ({ email }) => server.createStaff({ email });

async function runCreateAdmin(email = generateEmail()) {
  await withTransaction(server.context, transaction =>
    enrolAdmin(transaction, { email, fullName: 'Eva Prueba' }),
  );
  return signIn({ email });
}

async function inviteAdmin(sponsor) {
  const { member } = await sponsor.request(staffMemberRoutes.inviteMember, {
    body: { email: generateEmail(), fullName: 'Eva Prueba', role: 'admin' },
  });
  return signIn(member);
}

async function resetAuthenticator(sponsor, member) {
  await sponsor.request(staffMemberRoutes.resetAuthenticator, {
    params: { id: member.staffId },
  });
  return signIn(member);
}

function vouchForMember(voucher, member) {
  return voucher.request(staffMemberRoutes.vouchForMember, {
    params: { id: member.staffId },
  });
}

async function requestAndDecide(requester, decider, decision = 'approved') {
  const { approvalId } = await requester.request(treasuryRoutes.recordTrade, {
    body: { currency: 'ARS', side: 'bought', amount: '1000' },
  });
  return decider.request(approvalRoutes.decideApproval, {
    params: { id: approvalId },
    body: { decision },
  });
}

const admin = await runCreateAdmin();
const otherAdmin = await runCreateAdmin();

describe('an approval is refused from', () => {
  test('an account that the requester invited', async () => {
    const invitee = await inviteAdmin(admin);
    await expect(requestAndDecide(admin, invitee)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('the admin who invited the requester', async () => {
    const invitee = await inviteAdmin(admin);
    await expect(requestAndDecide(invitee, admin)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('an account with the same sponsor as the requester', async () => {
    const first = await inviteAdmin(admin);
    const second = await inviteAdmin(admin);
    await expect(requestAndDecide(first, second)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('an account that the requester invited through another', async () => {
    const invitee = await inviteAdmin(await inviteAdmin(admin));
    await expect(requestAndDecide(admin, invitee)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('an account whose authenticator the requester reset', async () => {
    const member = await resetAuthenticator(admin, await runCreateAdmin());
    await expect(requestAndDecide(admin, member)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('the requester’s invitee after another admin has reset it', async () => {
    const invitee = await resetAuthenticator(
      otherAdmin,
      await inviteAdmin(admin),
    );
    await expect(requestAndDecide(admin, invitee)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('the invitee of a recovery’s first approver', async () => {
    const { email } = await server.createHolder();
    const { id } = await createRecoveryRequests(server).createRecovery(email);
    const invitee = await inviteAdmin(admin);
    await admin.request(staffRecoveryRoutes.approveRecovery, {
      params: { id },
    });

    await expect(
      invitee.request(staffRecoveryRoutes.approveRecovery, { params: { id } }),
    ).rejects.toMatchObject(FORBIDDEN);
  });
});

describe('an approval is accepted from', () => {
  test('a second admin created on the server', async () => {
    await expect(requestAndDecide(admin, otherAdmin)).resolves.toEqual({});
  });

  test('another admin’s invitee', async () => {
    const invitee = await inviteAdmin(otherAdmin);
    await expect(requestAndDecide(admin, invitee)).resolves.toEqual({});
  });

  test('the requester’s invitee once another admin has vouched', async () => {
    const invitee = await inviteAdmin(admin);
    await vouchForMember(otherAdmin, invitee);
    await expect(requestAndDecide(admin, invitee)).resolves.toEqual({});
  });

  test('the requester’s invitee once enrolled again on the server', async () => {
    const invitee = await runCreateAdmin((await inviteAdmin(admin)).email);
    await expect(requestAndDecide(admin, invitee)).resolves.toEqual({});
  });
});

test('an invitee can reject their sponsor’s request', async () => {
  const invitee = await inviteAdmin(admin);
  await expect(requestAndDecide(admin, invitee, 'rejected')).resolves.toEqual(
    {},
  );
});

describe('vouching is refused from', () => {
  test('the member’s sponsor', async () => {
    const invitee = await inviteAdmin(admin);
    await expect(vouchForMember(admin, invitee)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('an admin with the same sponsor', async () => {
    const first = await inviteAdmin(admin);
    const second = await inviteAdmin(admin);
    await expect(vouchForMember(first, second)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('the member', async () => {
    const invitee = await inviteAdmin(admin);
    await expect(vouchForMember(invitee, invitee)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });
});

test('a member who was invited before the migration can still approve', async () => {
  const { pool } = server.context;
  const invitee = await inviteAdmin(admin);
  await pool.query('alter table staff_members drop column sponsor_ids');

  await pool.query(
    await readFile(
      path.join(MIGRATIONS_DIRECTORY, '0194_staff_sponsors.sql'),
      'utf8',
    ),
  );

  await expect(requestAndDecide(admin, invitee)).resolves.toEqual({});
});
