import { ApiError } from '@orilla/contract/errors';
import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { findMemberByEmail } from '../../../server/src/staff/memberRecords';
import { setSessionCookie } from '../../../server/src/staff/sessionCookie';
import { getTotp } from '../../../server/src/staff/totp';
import { staffCalls } from './contract';
import { signInStaff } from './signInStaff';

export const staffFeature: Feature = {
  registerRoutes(api, context) {
    const { database, settings, clock } = context;

    // Cookies ignore ports, so the console receives the one that the sandbox sets.
    registerRoute(api, staffCalls.signInStaff, async ({ body, reply }) => {
      const login = await signInStaff(context, body ?? {});
      setSessionCookie(reply, settings, login.token);
      return login;
    });

    registerRoute(api, staffCalls.getAuthenticatorCode, async ({ query }) => {
      const member = await findMemberByEmail(database, query.email);
      if (!member) {
        throw new ApiError(
          'not_found',
          `No staff member has the address ${query.email}`,
        );
      }
      const timestamp = clock.now().getTime();
      return { code: getTotp(settings, member).generate({ timestamp }) };
    });
  },
};
