import multipart, { type Multipart } from '@fastify/multipart';
import { ApiError } from '@orilla/contract/errors';
import type { Route, RouteOutput } from '@orilla/contract/route';
import {
  MAX_UPLOAD_FILE_BYTES,
  type FilesInput,
} from '@orilla/contract/upload';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { registerRoute, type HandlerInput } from './registerRoute';

type UploadRoute = Route & Required<Pick<Route, 'files' | 'body'>>;
type UploadInput<R extends UploadRoute> = HandlerInput<R> &
  FilesInput<R, Buffer>;

const fileSchema = z
  .instanceof(Buffer, { error: 'A file is required' })
  .meta({ type: 'string', format: 'binary' });

async function readPart(part: Multipart): Promise<unknown> {
  if (part.type === 'file') {
    return part.toBuffer();
  }
  // The plugin has already parsed a part that is labelled as JSON.
  return typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
}

async function parseForm(request: FastifyRequest): Promise<void> {
  const form: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      form[part.fieldname] = await readPart(part);
    }
  } catch (error) {
    const { code, message } = error as FastifyError;
    throw code === 'FST_REQ_FILE_TOO_LARGE'
      ? new ApiError(
          'payload_too_large',
          `A file is larger than ${MAX_UPLOAD_FILE_BYTES} bytes`,
        )
      : new ApiError('invalid_request', `Invalid multipart form: ${message}`);
  }
  request.body = form;
}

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
    scope.addHook('preValidation', parseForm);
    registerRoute(scope, formRoute, ({ body: { body, ...files }, ...rest }) => {
      const input: unknown = { ...rest, body, files };
      return handler(input as UploadInput<R>);
    });
  });
}
