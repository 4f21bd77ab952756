import type { DownloadRoute } from '@orilla/contract/download';
import type {
  IdempotencyInput,
  Route,
  RouteInput,
  RouteOutput,
} from '@orilla/contract/route';
import type { FilesInput } from '@orilla/contract/upload';
import type { DownloadRequest, FormFile, LocalFile } from './DeviceServices';

export type RequestOptions<R extends Route> = RouteInput<R> &
  IdempotencyInput<R> &
  FilesInput<R, FormFile> & {
    signal?: AbortSignal;
    /** Receives the fraction of the request that has been sent, from 0 to 1. */
    onUploadProgress?(progress: number): void;
  };

export type DownloadOptions = Omit<DownloadRequest, 'url' | 'headers'>;

/** The app's only way to the server. */
export interface ApiClient {
  /** Rejects with `ApiError` if the server refuses, or `NetworkError` if no reply arrives. */
  request<R extends Route>(
    route: R,
    options: RequestOptions<R>,
  ): Promise<RouteOutput<R>>;
  /** Saves the response to a temporary file. Rejects as `request` does. */
  download<R extends DownloadRoute>(
    route: R,
    options: RouteInput<R> & DownloadOptions,
  ): Promise<LocalFile>;
}

/** No reply arrived, so the outcome of the request is unknown. */
export class NetworkError extends Error {
  name = 'NetworkError';
}
