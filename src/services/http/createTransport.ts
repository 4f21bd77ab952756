import {
  ApiError,
  errorBodySchema,
  type ErrorCode,
} from '@orilla/contract/errors';
import {
  buildPath,
  IDEMPOTENCY_HEADER,
  type Route,
  type RouteOutput,
} from '@orilla/contract/route';
import { buildUploadForm } from '@orilla/contract/upload';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { NetworkError } from '../ApiClient';
import type { FormFile } from '../DeviceServices';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;

// A newer server may send a code that this version of the app doesn't list.
const refusalSchema = errorBodySchema.extend({ code: z.string() });

export interface TransportRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  files?: Record<string, FormFile>;
  onUploadProgress?(progress: number): void;
  idempotencyKey?: string;
  signal?: AbortSignal;
  token?: string;
}

/** Sends one HTTP request, with no retry. */
export type Transport = <R extends Route>(
  route: R,
  request: TransportRequest,
) => Promise<RouteOutput<R>>;

export function toResponseError(status: number, body: unknown): Error {
  const refusal = refusalSchema.safeParse(body).data;
  if (status < 500 && refusal) {
    return new ApiError(
      refusal.code as ErrorCode,
      refusal.message,
      refusal.details,
    );
  }
  // After a 5xx or a proxy's HTML page, the request may still have committed.
  return new NetworkError(`Unusable response with HTTP status ${status}`);
}

function parseResponse<Output>({ status, data }: AxiosResponse): Output {
  if (status < 300 && typeof data === 'object' && data !== null) {
    return data;
  }
  throw toResponseError(status, data);
}

function getUploadConfig({
  body,
  files,
  onUploadProgress,
}: TransportRequest): AxiosRequestConfig | undefined {
  return (
    files && {
      data: buildUploadForm(body, files),
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onUploadProgress?.(progress),
    }
  );
}

export function createTransport(apiUrl: string): Transport {
  const http = axios.create({ baseURL: apiUrl, validateStatus: null });

  return async (route, request) => {
    const isJson = request.body !== undefined && !request.files;
    const response = await http
      .request({
        method: route.method,
        url: buildPath(route, request.params),
        params: request.query,
        data: request.body,
        signal: request.signal,
        timeout: route.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
        headers: {
          Authorization: request.token && `Bearer ${request.token}`,
          // `false` stops axios from labelling an empty POST as a form.
          'Content-Type': isJson && 'application/json',
          [IDEMPOTENCY_HEADER]: request.idempotencyKey,
        },
        ...getUploadConfig(request),
      })
      .catch((error: Error) => {
        // No `cause`: an axios error holds the token and the request body.
        throw new NetworkError(error.message);
      });
    return parseResponse(response);
  };
}
