import { Readable } from 'node:stream';
import type { DownloadRoute } from '@orilla/contract/download';
import type { RouteOutput } from '@orilla/contract/route';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute, type HandlerInput } from './registerRoute';

export interface Download {
  fileName: string;
  /** Read only as fast as the client receives it. If it throws, the connection is dropped. */
  content: RouteOutput<DownloadRoute> | Iterable<Uint8Array>;
}

export function registerDownloadRoute<R extends DownloadRoute>(
  api: FastifyInstance,
  { logger }: ServerContext,
  route: R,
  handler: (input: HandlerInput<R>) => Promise<Download>,
): void {
  registerRoute(api, route, async input => {
    const { fileName, content } = await handler(input);
    input.reply.headers({
      'content-type': route.mediaType,
      'content-disposition': `attachment; filename="${encodeURIComponent(fileName)}"`,
    });
    // Once the headers are sent, Fastify's error handler no longer sees a failure.
    const stream = Readable.from(content, { objectMode: false }).on(
      'error',
      error =>
        logger.error({ err: error, route: route.path }, 'Download failed'),
    );
    return stream as RouteOutput<R>;
  });
}
