import { profileRoutes } from '@orilla/contract/profile';
import type { TestServer } from './createTestServer';
import { generatePhone } from './securityRequests';
import { signIn } from './signIn';

/** Signs in and finishes onboarding through the API. */
export async function signUp(
  server: TestServer,
  { email, pin }: { email: string; pin: string },
) {
  const session = await signIn(server, email);
  const phone = generatePhone();
  await session.request(profileRoutes.requestPhoneCode, { body: { phone } });
  await session.request(profileRoutes.verifyPhoneCode, {
    body: { phone, code: server.outbox.getLatestCode(phone) },
  });
  const profile = await session.request(profileRoutes.createProfile, {
    body: {
      fullName: 'Ana Ejemplo',
      birthDate: '1990-05-17',
      residenceCountry: 'ES',
      homeCountry: 'AR',
      pin,
    },
  });
  return { ...session, pin, profile };
}
