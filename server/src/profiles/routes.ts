import { profileRoutes } from '@orilla/contract/profile';
import type { FastifyInstance } from 'fastify';
import { sendPhoneCode, verifyPhoneCode } from '../auth/phoneVerification';
import type { ServerContext } from '../context';
import { getCallerAddress } from '../http/getCallerAddress';
import { registerRoute } from '../http/registerRoute';
import { assertOnboarding, completeOnboarding } from './completeOnboarding';
import { getProfile } from './getProfile';
import { requireMobilePhone } from './requireMobilePhone';
import { updatePreferences } from './updatePreferences';

export function registerProfileRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(
    api,
    profileRoutes.requestPhoneCode,
    async ({ body, session, request }) => {
      assertOnboarding(session);
      return sendPhoneCode(context, {
        sessionId: session.id,
        phone: requireMobilePhone(body.phone),
        locale: body.locale,
        callerAddress: getCallerAddress(request),
      });
    },
  );

  registerRoute(
    api,
    profileRoutes.verifyPhoneCode,
    async ({ body, session }) => {
      assertOnboarding(session);
      await verifyPhoneCode(context, {
        sessionId: session.id,
        phone: requireMobilePhone(body.phone),
        code: body.code,
      });
      return {};
    },
  );

  registerRoute(api, profileRoutes.createProfile, ({ body, session }) =>
    completeOnboarding(context, session, body),
  );

  registerRoute(api, profileRoutes.getProfile, ({ session }) =>
    getProfile(database, session.profileId),
  );

  registerRoute(api, profileRoutes.updateProfile, async ({ body, session }) => {
    await updatePreferences(context, session.profileId, body);
    return getProfile(database, session.profileId);
  });
}
