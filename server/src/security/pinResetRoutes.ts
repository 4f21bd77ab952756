import { pinResetRoutes } from '@orilla/contract/pinReset';
import type { FastifyInstance } from 'fastify';
import { assertAccountUnlocked } from '../auth/assertAccountUnlocked';
import { exchangeCodeForProof } from '../auth/contactProofs';
import { sendCode } from '../auth/sendCode';
import { requireProfileId } from '../auth/sessionGuards';
import { verifyPin } from '../auth/verifyPin';
import type { ServerContext } from '../context';
import { getCallerAddress } from '../http/getCallerAddress';
import { registerRoute } from '../http/registerRoute';
import { withLedger } from '../ledger/withLedger';
import { getProfile } from '../profiles/getProfile';
import {
  cancelPinReset,
  getResetCodeTarget,
  requestPinReset,
} from './pinReset';

export function registerPinResetRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(
    api,
    pinResetRoutes.requestCode,
    async ({ session, body: { channel }, request }) => {
      const profile = await getProfile(database, requireProfileId(session));
      await assertAccountUnlocked(database, profile.id);
      return sendCode(context, {
        ...getResetCodeTarget(session, profile, channel),
        channel,
        locale: profile.locale,
        callerAddress: getCallerAddress(request),
      });
    },
  );

  registerRoute(api, pinResetRoutes.verifyCode, async ({ session, body }) => {
    const profile = await getProfile(database, requireProfileId(session));
    const target = getResetCodeTarget(session, profile, body.channel);
    return exchangeCodeForProof(context, target, body.code);
  });

  registerRoute(api, pinResetRoutes.requestReset, async ({ session, body }) => {
    const effectiveAt = await requestPinReset(context, session, body);
    return { effectiveAt: effectiveAt.toISOString() };
  });

  registerRoute(api, pinResetRoutes.cancelReset, async ({ session, body }) => {
    await verifyPin(context, session, body.pin);
    await withLedger(context, [session.profileId], ledger =>
      cancelPinReset(ledger, session),
    );
    return {};
  });
}
