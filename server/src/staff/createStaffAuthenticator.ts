import { ApiError } from '@orilla/contract/errors';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { readSessionCookie } from './sessionCookie';
import type { StaffSession } from './StaffSession';
import { findStaffSession } from './staffSessions';

export type StaffAuthenticator = (
  request: FastifyRequest,
) => Promise<StaffSession>;

/** A SameSite cookie is still sent by pages on sibling subdomains. */
function assertSameOrigin({ headers }: FastifyRequest): void {
  const site = headers['sec-fetch-site'];
  if (site === 'same-site' || site === 'cross-site') {
    throw new ApiError(
      'forbidden',
      'Staff routes refuse cross-origin requests',
    );
  }
}

export function createStaffAuthenticator(
  context: ServerContext,
): StaffAuthenticator {
  return async request => {
    assertSameOrigin(request);
    const token = readSessionCookie(request);
    const session = token && (await findStaffSession(context, token, 'active'));
    if (!session) {
      throw new ApiError('unauthenticated', 'A staff session is required');
    }
    return session;
  };
}
