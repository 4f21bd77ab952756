import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

export const STAFF_COOKIE_NAME = 'orilla_staff';
const COOKIE_PATH = '/staff';

export function setSessionCookie(
  reply: FastifyReply,
  settings: Settings,
  token: string,
): void {
  reply.header(
    'set-cookie',
    fastifyCookie.serialize(STAFF_COOKIE_NAME, token, {
      path: COOKIE_PATH,
      httpOnly: true,
      sameSite: 'strict',
      secure: settings.PUBLIC_URL.startsWith('https:'),
    }),
  );
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.header(
    'set-cookie',
    fastifyCookie.serialize(STAFF_COOKIE_NAME, '', {
      path: COOKIE_PATH,
      maxAge: 0,
    }),
  );
}

export function readSessionCookie(request: FastifyRequest): string | undefined {
  return fastifyCookie.parse(request.headers.cookie ?? '')[STAFF_COOKIE_NAME];
}
