import multipart from '@fastify/multipart';
import type { Route, RouteOutput } from '@orilla/contract/route';
import {
  MAX_UPLOAD_FILE_BYTES,
  type FilesInput,
} from '@orilla/contract/upload';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createFormParser } from './createFormParser';
import { registerRoute, type HandlerInput } from './registerRoute';

type UploadRoute = Route & Required<Pick<Route, 'files' | 'body'>>;
type UploadInput<R extends UploadRoute> = HandlerInput<R> &
  FilesInput<R, Buffer>;

const fileSchema = z
  .instanceof(Buffer, { error: 'A file is required' })
  .meta({ type: 'string', format: 'binary' });

/** Registers a route that has `files`. Its own scope keeps multipart parsing off other routes. */
export function registerUploadRoute<R extends UploadRoute>(
  api: FastifyInstance,
  route: R,
  handler: (input: UploadInput<R>) => Promise<RouteOutput<R>>,
): void {
  const formRoute = {
    ...(route as Route),
    body: z.object({
      ...Object.fromEntries(route.files.map(name => [name, fileSchema])),
      body: route.body,
    }),
  };

  api.register(async scope => {
    await scope.register(multipart, {
      limits: {
        files: route.files.length,
        fileSize: MAX_UPLOAD_FILE_BYTES,
        fields: 1,
        fieldSize: api.initialConfig.bodyLimit,
      },
    });
    scope.addHook('preValidation', createFormParser());
    registerRoute(scope, formRoute, ({ body: { body, ...files }, ...rest }) => {
      const input: unknown = { ...rest, body, files };
      return handler(input as UploadInput<R>);
    });
  });
}
