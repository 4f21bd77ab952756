import { securityRoutes } from '@orilla/contract/security';
import type { FastifyInstance } from 'fastify';
import { endSessions } from '../auth/endSessions';
import { requireProfileId } from '../auth/sessionGuards';
import { verifyConfirmation } from '../auth/verifyConfirmation';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { changePin } from './changePin';
import { getPendingChanges } from './getPendingChanges';
import { listDevices } from './listDevices';
import {
  createLockCode,
  getLockCodeCreationTime,
  getLockPageUrl,
} from './lockCodes';
import { listSecurityEvents } from './securityLog';

export function registerSecurityRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database, settings } = context;

  registerRoute(api, securityRoutes.listDevices, ({ session, query }) =>
    listDevices(context, session, query),
  );

  registerRoute(
    api,
    securityRoutes.signOutDevice,
    async ({ session: { profileId }, params: { id } }) => {
      await endSessions(context, { profileId, id }, 'device_removed');
      return {};
    },
  );

  registerRoute(
    api,
    securityRoutes.signOutOtherDevices,
    async ({ session: { profileId, id } }) => {
      await endSessions(context, { profileId, exceptId: id }, 'device_removed');
      return {};
    },
  );

  registerRoute(api, securityRoutes.listEvents, ({ session, query }) =>
    listSecurityEvents(database, session.profileId, query),
  );

  registerRoute(api, securityRoutes.changePin, async ({ session, body }) => {
    await changePin(context, session, body);
    return {};
  });

  registerRoute(api, securityRoutes.getLockCodeStatus, async ({ session }) => ({
    createdAt: await getLockCodeCreationTime(database, session.profileId),
    lockPageUrl: getLockPageUrl(settings),
  }));

  registerRoute(
    api,
    securityRoutes.createLockCode,
    async ({ session, body }) => {
      await verifyConfirmation(context, session, body.confirmation);
      return { lockCode: await createLockCode(context, session) };
    },
  );

  registerRoute(api, securityRoutes.getPendingChanges, async ({ session }) =>
    getPendingChanges(database, requireProfileId(session)),
  );
}
