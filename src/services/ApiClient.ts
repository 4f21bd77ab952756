import type {
  IdempotencyInput,
  Route,
  RouteInput,
  RouteOutput,
} from '@orilla/contract/route';
import type { FilesInput } from '@orilla/contract/upload';
import type { FormFile } from './DeviceServices';

export type RequestOptions<R extends Route> = RouteInput<R> &
  IdempotencyInput<R> &
  FilesInput<R, FormFile> & {
    signal?: AbortSignal;
    /** Receives the fraction of the request that has been sent, from 0 to 1. */
    onUploadProgress?(progress: number): void;
  };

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
