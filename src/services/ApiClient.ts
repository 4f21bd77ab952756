import type {
  IdempotencyInput,
  Route,
  RouteInput,
  RouteOutput,
} from '@orilla/contract/route';

export type RequestOptions<R extends Route> = RouteInput<R> &
  IdempotencyInput<R> & { signal?: AbortSignal };

/** The app's only way to the server. */
export interface ApiClient {
  /** Rejects with `ApiError` if the server refuses, or `NetworkError` if no reply arrives. */
  request<R extends Route>(
    route: R,
    options: RequestOptions<R>,
  ): Promise<RouteOutput<R>>;
}

/** No reply arrived, so the outcome of the request is unknown. */
export class NetworkError extends Error {
  name = 'NetworkError';
}
