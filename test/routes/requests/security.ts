import { pinResetRoutes } from '@orilla/contract/pinReset';
import { securityRoutes } from '@orilla/contract/security';
import { createSession } from '../../../server/src/auth/createSession';
import {
  createLockCode,
  fetchResetProof,
  NEW_PIN,
  requestPinReset,
} from '../../server/securityRequests';
import { defineHolderRequest, definePathRequest } from '../defineRequest';

export const SECURITY_REQUESTS = [
  defineHolderRequest(securityRoutes.listDevices),
  defineHolderRequest(
    securityRoutes.signOutDevice,
    async ({ email }, { context }) => ({
      params: { id: (await createSession(context, { email })).sessionId },
    }),
  ),
  defineHolderRequest(
    securityRoutes.signOutOtherDevices,
    async ({ email }, { context }) => {
      await createSession(context, { email });
      return {};
    },
  ),
  defineHolderRequest(securityRoutes.listEvents),
  defineHolderRequest(securityRoutes.changePin, ({ pin }) => ({
    body: { pin, newPin: NEW_PIN },
  })),
  defineHolderRequest(securityRoutes.getPendingChanges),

  defineHolderRequest(securityRoutes.getLockCodeStatus),
  defineHolderRequest(securityRoutes.createLockCode, ({ confirmation }) => ({
    body: { confirmation },
  })),
  definePathRequest('GET', '/lock'),
  definePathRequest('POST', '/lock', async server => ({
    bodyFormat: 'form' as const,
    body: { code: await createLockCode(await server.createHolder()) },
  })),

  defineHolderRequest(pinResetRoutes.requestCode, () => ({
    body: { channel: 'mail' } as const,
  })),
  defineHolderRequest(
    pinResetRoutes.verifyCode,
    async ({ request, email }, { outbox }) => {
      const body = { channel: 'mail' } as const;
      await request(pinResetRoutes.requestCode, { body });
      return { body: { ...body, code: outbox.getLatestCode(email) } };
    },
  ),
  defineHolderRequest(
    pinResetRoutes.requestReset,
    async ({ request, email, profile }, server) => ({
      body: {
        emailProof: await fetchResetProof(server, request, 'mail', email),
        phoneProof: await fetchResetProof(
          server,
          request,
          'sms',
          profile.phone,
        ),
        newPin: NEW_PIN,
      },
    }),
  ),
  defineHolderRequest(pinResetRoutes.cancelReset, async (holder, server) => {
    await requestPinReset(server, holder);
    return { body: { pin: holder.pin } };
  }),
];
