import path from 'node:path';
import { auditRoutes } from '@orilla/contract/staff/audit';
import { staffAuthRoutes } from '@orilla/contract/staff/auth';
import { staffMemberRoutes } from '@orilla/contract/staff/members';
import { TOTP } from 'otpauth';
import type { TestServer } from '../../server/createTestServer';
import { generateEmail } from '../../server/signIn';
import { defineRequest, defineStaffRequest } from '../defineRequest';

function buildInvitationInput() {
  return {
    body: {
      email: generateEmail(),
      fullName: 'Alba Ejemplo',
      role: 'agent' as const,
    },
  };
}

async function inviteMember(server: TestServer) {
  const { request } = await server.createStaff({ role: 'admin' });
  const { member, enrolmentPath } = await request(
    staffMemberRoutes.inviteMember,
    buildInvitationInput(),
  );
  return { email: member.email, token: path.posix.basename(enrolmentPath) };
}

async function requestCode({ request, outbox }: TestServer, email: string) {
  await request(staffAuthRoutes.requestCode, { body: { email } });
  return { body: { email, code: outbox.getLatestCode(email) } };
}

async function selectNewMember(server: TestServer) {
  return { params: { id: (await server.createStaff()).staffId } };
}

export const STAFF_REQUESTS = [
  defineRequest(staffAuthRoutes.getEnrolment, async server => ({
    body: { token: (await inviteMember(server)).token },
  })),
  defineRequest(staffAuthRoutes.requestCode, async server => ({
    body: { email: (await server.createStaff()).email },
  })),
  defineRequest(staffAuthRoutes.verifyCode, async server =>
    requestCode(server, (await server.createStaff()).email),
  ),
  defineRequest(staffAuthRoutes.verifyAuthenticator, async server => {
    const { request, clock } = server;
    const { email, token } = await inviteMember(server);
    const { secret } = await request(staffAuthRoutes.getEnrolment, {
      body: { token },
    });
    const { challenge } = await request(
      staffAuthRoutes.verifyCode,
      await requestCode(server, email),
    );
    const code = new TOTP({ secret }).generate({
      timestamp: clock.now().getTime(),
    });
    return { body: { challenge, code } };
  }),
  defineStaffRequest(staffAuthRoutes.getIdentity),
  defineStaffRequest(staffAuthRoutes.signOut),

  defineStaffRequest(staffMemberRoutes.listMembers),
  defineStaffRequest(staffMemberRoutes.inviteMember, buildInvitationInput),
  defineStaffRequest(staffMemberRoutes.updateMember, async server => ({
    ...(await selectNewMember(server)),
    body: { isDisabled: true },
  })),
  defineStaffRequest(staffMemberRoutes.resetAuthenticator, selectNewMember),
  defineStaffRequest(staffMemberRoutes.vouchForMember, selectNewMember),
  defineStaffRequest(auditRoutes.listEntries),
];
