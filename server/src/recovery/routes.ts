import { recoveryRoutes } from '@orilla/contract/recovery';
import type { FastifyInstance } from 'fastify';
import {
  assertContactProof,
  exchangeCodeForProof,
} from '../auth/contactProofs';
import { sendCode } from '../auth/sendCode';
import { verifyPin } from '../auth/verifyPin';
import type { ServerContext } from '../context';
import { getCallerAddress } from '../http/getCallerAddress';
import { registerRoute } from '../http/registerRoute';
import { registerUploadRoute } from '../http/registerUploadRoute';
import { withLedger } from '../ledger/withLedger';
import { cancelRecovery } from './cancelRecovery';
import { getEmailTarget, getPhoneTarget } from './codeTargets';
import { submitRecovery } from './submitRecovery';

export function registerRecoveryRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, recoveryRoutes.requestEmailCode, ({ body, request }) =>
    sendCode(context, {
      ...getEmailTarget(body.email),
      channel: 'mail',
      locale: body.locale,
      callerAddress: getCallerAddress(request),
    }),
  );

  registerRoute(api, recoveryRoutes.verifyEmailCode, ({ body }) =>
    exchangeCodeForProof(context, getEmailTarget(body.email), body.code),
  );

  registerRoute(
    api,
    recoveryRoutes.requestPhoneCode,
    async ({ body, request }) => {
      assertContactProof(context, getEmailTarget(body.email), body.emailProof);
      return sendCode(context, {
        ...getPhoneTarget(body.email, body.phone),
        channel: 'sms',
        locale: body.locale,
        callerAddress: getCallerAddress(request),
      });
    },
  );

  registerRoute(api, recoveryRoutes.verifyPhoneCode, async ({ body }) =>
    exchangeCodeForProof(
      context,
      getPhoneTarget(body.email, body.phone),
      body.code,
    ),
  );

  registerUploadRoute(
    api,
    recoveryRoutes.submitRecovery,
    async ({ body, files }) => {
      await submitRecovery(context, body, files);
      return {};
    },
  );

  registerRoute(
    api,
    recoveryRoutes.cancelRecovery,
    async ({ session, body }) => {
      await verifyPin(context, session, body.pin);
      await withLedger(context, [session.profileId], ledger =>
        cancelRecovery(ledger, session),
      );
      return {};
    },
  );
}
