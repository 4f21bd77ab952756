import { finished } from 'node:stream';
import type { Multipart, MultipartFile } from '@fastify/multipart';
import { ApiError } from '@orilla/contract/errors';
import { MAX_UPLOAD_FILE_BYTES } from '@orilla/contract/upload';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** For all uploads in progress on one route, of which a public one can have any number. */
const MAX_BUFFERED_BYTES = 64 * 1024 * 1024;
const RETRY_AFTER_SECONDS = 10;

type FormParser = (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<void>;
type ReserveBytes = (byteCount: number) => void;

async function readFile(
  { file }: MultipartFile,
  reserveBytes: ReserveBytes,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    if (file.truncated) {
      break;
    }
    reserveBytes(chunk.length);
    chunks.push(chunk);
  }
  if (file.truncated) {
    throw new ApiError(
      'payload_too_large',
      `A file is larger than ${MAX_UPLOAD_FILE_BYTES} bytes`,
    );
  }
  return Buffer.concat(chunks);
}

async function readPart(
  part: Multipart,
  reserveBytes: ReserveBytes,
): Promise<unknown> {
  if (part.type === 'file') {
    return readFile(part, reserveBytes);
  }
  // The plugin has already parsed a part that is labelled as JSON.
  return typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
}

async function readForm(
  request: FastifyRequest,
  reserveBytes: ReserveBytes,
): Promise<Record<string, unknown>> {
  const form: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      form[part.fieldname] = await readPart(part, reserveBytes);
    }
  } catch (error) {
    // Some clients read the response only after sending everything, so the rest is discarded.
    request.raw.unpipe().resume();
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'invalid_request',
          `Invalid multipart form: ${(error as Error).message}`,
        );
  }
  return form;
}

/** Returns a hook that reads a multipart form into `request.body`. */
export function createFormParser(): FormParser {
  let bufferedByteCount = 0;

  return async (request, reply) => {
    let reservedByteCount = 0;
    try {
      request.body = await readForm(request, byteCount => {
        if (bufferedByteCount + byteCount > MAX_BUFFERED_BYTES) {
          throw new ApiError(
            'rate_limited',
            'Too many uploads are in progress',
            {
              retryAfterSeconds: RETRY_AFTER_SECONDS,
            },
          );
        }
        bufferedByteCount += byteCount;
        reservedByteCount += byteCount;
      });
    } finally {
      // This also calls back for a connection that has already closed.
      finished(reply.raw, () => (bufferedByteCount -= reservedByteCount));
    }
  };
}
