import { authRoutes } from '@orilla/contract/auth';
import { profileRoutes } from '@orilla/contract/profile';
import type { TestServer } from '../../server/createTestServer';
import { generatePhone, NEW_PIN } from '../../server/securityRequests';
import { generateEmail, signIn } from '../../server/signIn';
import { defineHolderRequest, defineRequest } from '../defineRequest';

async function requestOnboardingCode(server: TestServer) {
  const session = await signIn(server);
  const phone = generatePhone();
  await session.request(profileRoutes.requestPhoneCode, { body: { phone } });
  return { session, body: { phone, code: server.outbox.getLatestCode(phone) } };
}

export const SIGN_IN_REQUESTS = [
  defineRequest(authRoutes.requestCode, () => ({
    body: { email: generateEmail() },
  })),
  defineRequest(authRoutes.verifyCode, async ({ request, outbox }) => {
    const email = generateEmail();
    await request(authRoutes.requestCode, { body: { email } });
    return {
      body: { email, code: outbox.getLatestCode(email), deviceName: 'Phone' },
    };
  }),
  defineHolderRequest(authRoutes.refreshSession, ({ refreshToken }) => ({
    body: { refreshToken },
  })),
  defineHolderRequest(authRoutes.signOut),
  defineHolderRequest(
    authRoutes.confirmSession,
    async ({ email, pin }, server) => ({
      token: (await signIn(server, email)).token,
      body: { confirmation: { pin } },
    }),
  ),
  defineHolderRequest(authRoutes.requestSmsCode),
  defineHolderRequest(
    authRoutes.verifySmsCode,
    async ({ request, profile }, { outbox }) => {
      await request(authRoutes.requestSmsCode);
      return { body: { code: outbox.getLatestCode(profile.phone) } };
    },
  ),
  defineHolderRequest(authRoutes.createDeviceSecret, ({ pin }) => ({
    body: { pin },
  })),
  defineHolderRequest(authRoutes.revokeDeviceSecret),

  defineRequest(profileRoutes.requestPhoneCode, async server => ({
    token: (await signIn(server)).token,
    body: { phone: generatePhone() },
  })),
  defineRequest(profileRoutes.verifyPhoneCode, async server => {
    const { session, body } = await requestOnboardingCode(server);
    return { token: session.token, body };
  }),
  defineRequest(profileRoutes.createProfile, async server => {
    const { session, body } = await requestOnboardingCode(server);
    await session.request(profileRoutes.verifyPhoneCode, { body });
    return {
      token: session.token,
      body: {
        fullName: 'Ana Ejemplo',
        birthDate: '1990-05-17',
        residenceCountry: 'ES',
        homeCountry: 'AR',
        pin: NEW_PIN,
      },
    };
  }),
];
