import { authRoutes } from '@orilla/contract/auth';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { getCallerAddress } from '../http/getCallerAddress';
import { registerRoute } from '../http/registerRoute';
import { getProfile } from '../profiles/getProfile';
import { recordSecurityEvent } from '../security/securityLog';
import { issueDeviceSecret } from './deviceSecrets';
import { endSessions } from './endSessions';
import { sendPhoneCode, verifyPhoneCode } from './phoneVerification';
import { refreshSession } from './refreshSession';
import { sendCode } from './sendCode';
import { requireProfileId } from './sessionGuards';
import { confirmSession, startSignIn } from './signIn';
import { updateSession } from './updateSession';
import { verifyPin } from './verifyPin';

export function registerSignInRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, authRoutes.requestCode, ({ body, request }) =>
    sendCode(context, {
      purpose: 'sign_in',
      channel: 'mail',
      recipient: body.email,
      locale: body.locale,
      callerAddress: getCallerAddress(request),
    }),
  );

  registerRoute(api, authRoutes.verifyCode, ({ body }) =>
    startSignIn(context, body),
  );

  registerRoute(api, authRoutes.refreshSession, ({ body }) =>
    refreshSession(context, body.refreshToken),
  );

  registerRoute(api, authRoutes.signOut, async ({ session }) => {
    await endSessions(context, { id: session.id });
    return {};
  });
}

export function registerConfirmationRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, authRoutes.confirmSession, async ({ body, session }) => {
    await confirmSession(context, session, body.confirmation);
    return { stage: 'active' as const };
  });

  registerRoute(
    api,
    authRoutes.requestSmsCode,
    async ({ session, request }) => {
      const { phone, locale } = await getProfile(
        database,
        requireProfileId(session),
      );
      return sendPhoneCode(context, {
        sessionId: session.id,
        phone,
        locale,
        callerAddress: getCallerAddress(request),
      });
    },
  );

  registerRoute(api, authRoutes.verifySmsCode, async ({ body, session }) => {
    const { phone } = await getProfile(database, requireProfileId(session));
    await verifyPhoneCode(context, {
      sessionId: session.id,
      phone,
      code: body.code,
    });
    return {};
  });

  registerRoute(
    api,
    authRoutes.createDeviceSecret,
    async ({ body, session }) => {
      await verifyPin(context, session, body.pin);
      const deviceSecret = await issueDeviceSecret(database, session.id);
      await recordSecurityEvent(context, session, 'biometrics_enabled');
      return { deviceSecret };
    },
  );

  registerRoute(api, authRoutes.revokeDeviceSecret, async ({ session }) => {
    await updateSession(database, session.id, { deviceSecretHash: null });
    await recordSecurityEvent(context, session, 'biometrics_disabled');
    return {};
  });
}
