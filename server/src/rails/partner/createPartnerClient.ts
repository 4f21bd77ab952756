import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@orilla/contract/errors';
import {
  partnerErrorSchema,
  REFUSAL_STATUSES,
} from '@orilla/contract/partner/common';
import {
  buildPath,
  type Endpoint,
  type RouteOutput,
} from '@orilla/contract/route';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Logger } from 'pino';
import { PartnerRefusal, type PartnerClient } from './PartnerClient';

const DEFAULT_TIMEOUT_MS = 8000;
const RETRY_DELAYS_MS = [200, 800];
const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;

export interface PartnerClientOptions {
  url: string;
  apiKey: string;
  /** The time for all attempts of one request together. */
  timeoutMs?: number;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function isTransientError(error: unknown): boolean {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return false;
  }
  const status = error.response?.status;
  return status === undefined || status === 429 || status >= 500;
}

function findRefusal(error: unknown): PartnerRefusal | undefined {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response || !REFUSAL_STATUSES.includes(response.status)) {
    return undefined;
  }
  const body = partnerErrorSchema.safeParse(response.data).data;
  return body && new PartnerRefusal(body.code);
}

/** Every partner operation either reads or is keyed by an id of ours, so all can be retried. */
async function requestWithRetries(
  config: AxiosRequestConfig,
): Promise<unknown> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      return (await axios.request(config)).data;
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[attemptIndex];
      if (delayMs === undefined || !isTransientError(error)) {
        throw error;
      }
      await sleep(delayMs);
    }
  }
}

export function createPartnerClient(
  { url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: PartnerClientOptions,
  logger: Logger,
): PartnerClient {
  return {
    async request<E extends Endpoint>(endpoint: E, input: object) {
      const { params, query, body } = input as RequestParts;
      try {
        const data = await requestWithRetries({
          baseURL: url,
          method: endpoint.method,
          url: buildPath(endpoint, params),
          params: query,
          data: body,
          headers: { authorization: `Bearer ${apiKey}` },
          signal: AbortSignal.timeout(timeoutMs),
          maxRedirects: 0,
          maxContentLength: MAX_RESPONSE_BYTES,
          proxy: false,
        });
        return endpoint.response.parse(data) as RouteOutput<E>;
      } catch (error) {
        const refusal = findRefusal(error);
        if (refusal) {
          throw refusal;
        }
        logger.warn(
          { err: error, route: endpoint.path },
          'Partner request failed',
        );
        throw new ApiError(
          'rail_unavailable',
          'The payment partner gave no valid response',
        );
      }
    },
  };
}
