import { ApiError, errorBodySchema } from '@orilla/contract/errors';
import {
  buildPath,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@orilla/contract/route';
import { fetchUtils } from 'react-admin';

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

function toApiError(error: { body?: unknown }): ApiError {
  const refusal = errorBodySchema.safeParse(error.body).data;
  return refusal
    ? new ApiError(refusal.code, refusal.message, refusal.details)
    : new ApiError(
        'service_unavailable',
        'The server did not answer. Check your connection and try again',
      );
}

/** Calls a route of the contract with the session cookie. Rejects with an `ApiError`. */
export async function sendRequest<R extends Route>(
  route: R,
  input: RouteInput<R>,
  overrides?: Pick<RequestInit, 'body' | 'headers'>,
): Promise<RouteOutput<R>> {
  const { params, query, body } = input as RequestParts;
  const search = query ? `?${fetchUtils.queryParameters(query)}` : '';
  const response = await fetchUtils
    .fetchJson(buildPath(route, params) + search, {
      method: route.method,
      body: JSON.stringify(body),
      ...overrides,
    })
    .catch(error => Promise.reject(toApiError(error)));
  return response.json;
}
