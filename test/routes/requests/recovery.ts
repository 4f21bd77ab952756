import { recoveryRoutes } from '@orilla/contract/recovery';
import { staffRecoveryRoutes } from '@orilla/contract/staff/recoveries';
import { createRecoveryRequests } from '../../server/createRecoveryRequests';
import type { TestServer } from '../../server/createTestServer';
import { generatePhone, NEW_PIN } from '../../server/securityRequests';
import { generateEmail } from '../../server/signIn';
import {
  defineHolderRequest,
  defineRequest,
  defineStaffRequest,
} from '../defineRequest';
import { createPhotos } from './identity';

async function requestEmailCode({ request, outbox }: TestServer) {
  const email = generateEmail();
  await request(recoveryRoutes.requestEmailCode, { body: { email } });
  return { body: { email, code: outbox.getLatestCode(email) } };
}

async function verifyEmail(server: TestServer) {
  const { body } = await requestEmailCode(server);
  const { proof } = await server.request(recoveryRoutes.verifyEmailCode, {
    body,
  });
  return {
    body: { email: body.email, emailProof: proof, phone: generatePhone() },
  };
}

async function createPendingRecovery(server: TestServer) {
  const { email } = await server.createHolder();
  const { id } = await createRecoveryRequests(server).createRecovery(email);
  return { params: { id } };
}

export const RECOVERY_REQUESTS = [
  defineRequest(recoveryRoutes.requestEmailCode, () => ({
    body: { email: generateEmail() },
  })),
  defineRequest(recoveryRoutes.verifyEmailCode, requestEmailCode),
  defineRequest(recoveryRoutes.requestPhoneCode, verifyEmail),
  defineRequest(recoveryRoutes.verifyPhoneCode, async server => {
    const { body } = await verifyEmail(server);
    const { email, phone } = body;
    await server.request(recoveryRoutes.requestPhoneCode, { body });
    return { body: { email, phone, code: server.outbox.getLatestCode(phone) } };
  }),
  defineRequest(recoveryRoutes.submitRecovery, async server => ({
    body: {
      accountEmail: (await server.createHolder()).email,
      ...(await createRecoveryRequests(server).verifyNewContacts()),
      newPin: NEW_PIN,
    },
    files: await createPhotos(),
  })),
  defineHolderRequest(
    recoveryRoutes.cancelRecovery,
    async ({ email, pin }, server) => {
      await createRecoveryRequests(server).createRecovery(email);
      return { body: { pin } };
    },
  ),

  defineStaffRequest(staffRecoveryRoutes.listRecoveries),
  defineStaffRequest(staffRecoveryRoutes.getRecovery, createPendingRecovery),
  defineStaffRequest(
    staffRecoveryRoutes.approveRecovery,
    createPendingRecovery,
  ),
  defineStaffRequest(staffRecoveryRoutes.rejectRecovery, createPendingRecovery),
];
