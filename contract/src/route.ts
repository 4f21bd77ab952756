import { z } from 'zod';

/**
 * Who may call a route.
 * - `public`: no credentials.
 * - `session`: signed in by e-mail code; the PIN may be unproved.
 * - `holder`: onboarded, with the PIN proved in this session.
 * - `staff`, `admin`: a console session with at least that role.
 */
export type Access = 'public' | 'session' | 'holder' | 'staff' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` placeholders for the keys of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** The request must carry an `Idempotency-Key` header. */
  idempotent?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts as a client writes them. */
export type RouteInput<R extends Route> = {
  [Part in RequestPart & keyof R]: z.input<R[Part]>;
};

/** The request parts after validation and normalisation. */
export type ParsedRouteInput<R extends Route> = {
  [Part in RequestPart & keyof R]: z.output<R[Part]>;
};

export type RouteOutput<R extends Route> = z.output<R['response']>;

export type IdempotencyInput<R extends Route> = R extends { idempotent: true }
  ? { idempotencyKey: string }
  : unknown;

export const IDEMPOTENCY_HEADER = 'idempotency-key';
export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function buildPath(
  route: Route,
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
