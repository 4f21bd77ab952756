import type { Endpoint, RouteInput, RouteOutput } from '@orilla/contract/route';

export interface PartnerClient {
  /**
   * Rejects with `PartnerRefusal` if the partner declined the request. Any other
   * failure rejects with `rail_unavailable`, and the request may have taken effect.
   */
  request<E extends Endpoint>(
    endpoint: E,
    input: RouteInput<E>,
  ): Promise<RouteOutput<E>>;
}

export class PartnerRefusal extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The partner refused the request with the code "${code}"`);
    this.name = 'PartnerRefusal';
    this.code = code;
  }
}

export function isPartnerRefusal(error: unknown, code: string): boolean {
  return error instanceof PartnerRefusal && error.code === code;
}
