import { ApiError } from '@orilla/contract/errors';
import type { Access } from '@orilla/contract/route';
import type { FastifyRequest } from 'fastify';
import type { HolderSession, Session } from '../auth/Session';
import { requireHolderSession } from '../auth/sessionGuards';
import type { StaffSession } from '../staff/StaffSession';

/** The `session` that a handler receives at each access level. */
export interface SessionByAccess {
  public: null;
  session: Session;
  holder: HolderSession;
  staff: StaffSession;
  admin: StaffSession;
}

type Authorizers = {
  [Level in Access]: (
    request: FastifyRequest,
  ) => Promise<SessionByAccess[Level]>;
};

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!token) {
    throw new ApiError(
      'unauthenticated',
      'The "Authorization: Bearer" header is required',
    );
  }
  return token;
}

async function authenticateBearer(request: FastifyRequest): Promise<Session> {
  return request.server.authenticate(getBearerToken(request));
}

async function authorizeAdmin(request: FastifyRequest): Promise<StaffSession> {
  const session = await request.server.authenticateStaff(request);
  if (session.role !== 'admin') {
    throw new ApiError('forbidden', 'The admin role is required');
  }
  return session;
}

export const AUTHORIZERS: Authorizers = {
  public: async () => null,
  session: authenticateBearer,
  holder: async request =>
    requireHolderSession(await authenticateBearer(request)),
  staff: request => request.server.authenticateStaff(request),
  admin: authorizeAdmin,
};
