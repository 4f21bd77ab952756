import type { NewStaffMember } from '@orilla/contract/staff/members';
import type { FastifyInstance } from 'fastify';
import type { StaffLogin } from '../../dev/sandbox/staff/contract';
import { signInStaff } from '../../dev/sandbox/staff/signInStaff';
import type { ServerContext } from '../../server/src/context';
import { createRequester, type Requester } from './createRequester';

export type TestStaffOptions = Partial<NewStaffMember>;

/** A signed-in staff member, an agent by default. */
export interface TestStaff extends StaffLogin {
  /** Sends a request with the session cookie. Rejects if a write succeeds without an audit entry. */
  request: Requester;
  /** This member's audited actions, oldest first. */
  listAuditActions(): Promise<string[]>;
}

export async function createTestStaff(
  context: ServerContext,
  api: FastifyInstance,
  options?: TestStaffOptions,
): Promise<TestStaff> {
  const login = await signInStaff(context, options);
  const sendRequest = createRequester(api, undefined, { cookie: login.cookie });

  async function listAuditActions(): Promise<string[]> {
    const rows = await context.database
      .selectFrom('auditEntries')
      .select('action')
      .where('staffId', '=', login.staffId)
      .orderBy('id')
      .execute();
    return rows.map(row => row.action);
  }

  return {
    ...login,
    listAuditActions,
    async request(route, input) {
      const previousCount = (await listAuditActions()).length;
      const response = await sendRequest(route, input);
      if (
        route.method !== 'GET' &&
        (await listAuditActions()).length === previousCount
      ) {
        throw new Error(`${route.method} ${route.path} left no audit entry`);
      }
      return response;
    },
  };
}
