import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { CONSOLE_PATH } from '@orilla/contract/staff/auth';
import type { FastifyInstance } from 'fastify';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // Material UI writes its styles into the page at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function serveConsole(api: FastifyInstance, directory: string): void {
  api.register(async scope => {
    scope.addHook('onSend', async (_request, reply) => {
      reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
    });
    await scope.register(fastifyStatic, {
      root: path.resolve(directory),
      prefix: CONSOLE_PATH,
      redirect: true,
    });
  });
}
