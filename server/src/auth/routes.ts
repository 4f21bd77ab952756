import { authRoutes } from '@orilla/contract/auth';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { getCallerAddress } from '../http/getCallerAddress';
import { registerRoute } from '../http/registerRoute';
import { getProfile } from '../profiles/getProfile';
import { createSession } from './createSession';
import { issueDeviceSecret } from './deviceSecrets';
import { endSessions } from './endSessions';
import { verifyCode } from './oneTimeCodes';
import { sendPhoneCode, verifyPhoneCode } from './phoneVerification';
import { refreshSession } from './refreshSession';
import { sendCode } from './sendCode';
import { requireProfileId } from './sessionGuards';
import { updateSession } from './updateSession';
import { verifyConfirmation } from './verifyConfirmation';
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

  registerRoute(api, authRoutes.verifyCode, async ({ body }) => {
    const { email, code, deviceName } = body;
    await verifyCode(context, { purpose: 'sign_in', recipient: email }, code);
    return createSession(context, { email, deviceName });
  });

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
    await verifyConfirmation(context, session, body.confirmation);
    await updateSession(database, session.id, {
      stage: 'active',
      verifiedPhone: null,
    });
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
      return { deviceSecret: await issueDeviceSecret(database, session.id) };
    },
  );

  registerRoute(api, authRoutes.revokeDeviceSecret, async ({ session }) => {
    await updateSession(database, session.id, { deviceSecretHash: null });
    return {};
  });
}
