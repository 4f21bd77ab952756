import { z } from 'zod';

/**
 * Who may call a route.
 * - `public`: no credentials.
 * - `session`: signed in by e-mail code; the PIN may be unproved.
 * - `holder`: onboarded, with the PIN proved in this session.
 * - `staff`, `admin`: a console session with at least that role.
 */
export type Access = 'public' | 'session' | 'holder' | 'staff' | 'admin';

/** An HTTP operation of Orilla's API or of a partner's. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` placeholders for the keys of `params`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export interface Route extends Endpoint {
  access: Access;
  /** The request must carry an `Idempotency-Key` header. */
  idempotent?: true;
  /** The names of the files to upload. The request is then a form from `buildUploadForm`. */
  files?: readonly string[];
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts as a client writes them. */
export type RouteInput<R extends Endpoint> = {
  [Part in RequestPart & keyof R]: z.input<R[Part]>;
};

/** The request parts after validation and normalisation. */
export type ParsedRouteInput<R extends Endpoint> = {
  [Part in RequestPart & keyof R]: z.output<R[Part]>;
};

export type RouteOutput<R extends Endpoint> = z.output<R['response']>;

export type IdempotencyInput<R extends Route> = R extends { idempotent: true }
  ? { idempotencyKey: string }
  : unknown;

export const IDEMPOTENCY_HEADER = 'idempotency-key';
export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function buildPath(
  route: Endpoint,
  params: Record<string, string> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_placeholder, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${route.path}`);
    }
    return encodeURIComponent(value);
  });
}
