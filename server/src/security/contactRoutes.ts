import { contactRoutes } from '@orilla/contract/contacts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { getCallerAddress } from '../http/getCallerAddress';
import { registerRoute } from '../http/registerRoute';
import { requireMobilePhone } from '../profiles/requireMobilePhone';
import { confirmContactChange, requestContactChange } from './changeContact';

export function registerContactRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(
    api,
    contactRoutes.requestPhoneChange,
    async ({ session, body, request }) =>
      requestContactChange(context, session, {
        field: 'phone',
        recipient: requireMobilePhone(body.phone),
        pin: body.pin,
        callerAddress: getCallerAddress(request),
      }),
  );

  registerRoute(
    api,
    contactRoutes.confirmPhoneChange,
    async ({ session, body }) =>
      confirmContactChange(context, session, {
        field: 'phone',
        recipient: requireMobilePhone(body.phone),
        code: body.code,
      }),
  );

  registerRoute(
    api,
    contactRoutes.requestEmailChange,
    ({ session, body, request }) =>
      requestContactChange(context, session, {
        field: 'email',
        recipient: body.email,
        pin: body.pin,
        callerAddress: getCallerAddress(request),
      }),
  );

  registerRoute(api, contactRoutes.confirmEmailChange, ({ session, body }) =>
    confirmContactChange(context, session, {
      field: 'email',
      recipient: body.email,
      code: body.code,
    }),
  );
}
