import type { DownloadRoute } from '@orilla/contract/download';
import { buildPath } from '@orilla/contract/route';
import axios from 'axios';
import { NetworkError, type DownloadOptions } from '../ApiClient';
import type { Downloads, LocalFile } from '../DeviceServices';
import { toResponseError, type TransportRequest } from './createTransport';

/** Sends one HTTP request, with no retry, and saves its response to a file. */
export type DownloadTransport = (
  route: DownloadRoute,
  request: TransportRequest & DownloadOptions,
) => Promise<LocalFile>;

export function createDownloadTransport(
  apiUrl: string,
  downloads: Downloads,
): DownloadTransport {
  return async (route, { params, query, token, ...options }) => {
    const url = axios.getUri({
      baseURL: apiUrl,
      url: buildPath(route, params),
      params: query,
    });
    const { status, uri } = await downloads
      .downloadFile({
        ...options,
        url,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      .catch((error: Error) => {
        throw new NetworkError(error.message);
      });
    if (status !== 200) {
      const body: unknown = await downloads
        .readText(uri)
        .then(JSON.parse)
        .catch(() => undefined);
      throw toResponseError(status, body);
    }
    return { uri, mimeType: route.mediaType };
  };
}
