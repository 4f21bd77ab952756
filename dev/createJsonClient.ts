import { ApiError, errorBodySchema } from '@orilla/contract/errors';
import {
  buildPath,
  IDEMPOTENCY_HEADER,
  type Endpoint,
  type RouteInput,
  type RouteOutput,
} from '@orilla/contract/route';
import { buildUploadForm, type FilesInput } from '@orilla/contract/upload';
import axios from 'axios';

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  files?: Record<string, Blob>;
}

export interface JsonClient {
  /** Sends a new idempotency key each time, and rejects with `ApiError` on a refusal. */
  request<E extends Endpoint>(
    endpoint: E,
    input?: RouteInput<E> | (RouteInput<E> & FilesInput<E, Blob>),
  ): Promise<RouteOutput<E>>;
}

/** A typed client of the sandbox, or of the API on behalf of the holder of `token`. */
export function createJsonClient(baseURL: string, token?: string): JsonClient {
  return {
    async request(endpoint, input) {
      const { params, query, body, files } = (input ?? {}) as RequestParts;
      const response = await axios.request({
        baseURL,
        proxy: false,
        method: endpoint.method,
        url: buildPath(endpoint, params),
        params: query,
        data: files ? buildUploadForm(body, files) : body,
        headers: {
          authorization: token && `Bearer ${token}`,
          [IDEMPOTENCY_HEADER]: crypto.randomUUID(),
        },
        validateStatus: null,
      });
      if (response.status >= 400) {
        const { code, message, details } = errorBodySchema.parse(response.data);
        throw new ApiError(code, message, details);
      }
      return response.data;
    },
  };
}
