import { staffAuthRoutes } from '@orilla/contract/staff/auth';
import { staffMemberRoutes } from '@orilla/contract/staff/members';
import type { FastifyInstance } from 'fastify';
import { recordAudit } from '../audit/recordAudit';
import { sendCode } from '../auth/sendCode';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import { withTransaction } from '../database/withTransaction';
import { getCallerAddress } from '../http/getCallerAddress';
import { registerRoute } from '../http/registerRoute';
import { getEnrolment, inviteMember, resetAuthenticator } from './enrolment';
import { changeAccess, lockForManagement } from './manageMembers';
import { toStaffMember } from './memberRecords';
import { clearSessionCookie, setSessionCookie } from './sessionCookie';
import { verifyAuthenticatorCode, verifyEmailCode } from './signIn';
import { vouchForMember } from './sponsors';
import { endStaffSessions } from './staffSessions';

export function registerStaffAuthRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, staffAuthRoutes.getEnrolment, ({ body }) =>
    getEnrolment(context, body.token),
  );

  // Every address is sent a code, so neither the answer nor its timing identifies staff.
  registerRoute(api, staffAuthRoutes.requestCode, ({ body, request }) =>
    sendCode(context, {
      purpose: 'staff_sign_in',
      channel: 'mail',
      recipient: body.email,
      locale: 'en',
      callerAddress: getCallerAddress(request),
    }),
  );

  registerRoute(api, staffAuthRoutes.verifyCode, async ({ body }) => ({
    challenge: await verifyEmailCode(context, body.email, body.code),
  }));

  registerRoute(
    api,
    staffAuthRoutes.verifyAuthenticator,
    async ({ body, reply }) => {
      const token = await verifyAuthenticatorCode(
        context,
        body.challenge,
        body.code,
      );
      setSessionCookie(reply, context.settings, token);
      return {};
    },
  );

  registerRoute(api, staffAuthRoutes.getIdentity, async ({ session }) => ({
    id: session.staffId,
    fullName: session.fullName,
    role: session.role,
  }));

  registerRoute(api, staffAuthRoutes.signOut, async ({ session, reply }) => {
    await withTransaction(context, async transaction => {
      await endStaffSessions(transaction.database, { id: session.id });
      await recordAudit(transaction, session, { action: 'signed_out' });
    });
    clearSessionCookie(reply);
    return {};
  });
}

export function registerStaffMemberRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, staffMemberRoutes.listMembers, async ({ query }) => {
    const members = context.database.selectFrom('staffMembers').selectAll();
    const page = await selectPageById(members, 'id', query, 'asc');
    return mapPage(page, toStaffMember);
  });

  registerRoute(api, staffMemberRoutes.inviteMember, ({ session, body }) =>
    withTransaction(context, transaction =>
      inviteMember(transaction, session, body),
    ),
  );

  registerRoute(
    api,
    staffMemberRoutes.updateMember,
    ({ session, params, body }) =>
      withTransaction(context, async transaction => {
        await lockForManagement(
          transaction.database,
          session.staffId,
          params.id,
        );
        return changeAccess(transaction, session, params.id, body);
      }),
  );

  registerRoute(
    api,
    staffMemberRoutes.resetAuthenticator,
    ({ session, params }) =>
      withTransaction(context, async transaction => {
        await lockForManagement(
          transaction.database,
          session.staffId,
          params.id,
        );
        return resetAuthenticator(transaction, session, params.id);
      }),
  );

  registerRoute(api, staffMemberRoutes.vouchForMember, ({ session, params }) =>
    withTransaction(context, async transaction => {
      await lockForManagement(transaction.database, session.staffId, params.id);
      return vouchForMember(transaction, session, params.id);
    }),
  );
}
