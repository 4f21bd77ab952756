import { z } from 'zod';
import type { Route } from './route';

export const fileContentSchema = z.custom<AsyncIterable<Uint8Array | string>>();

/** A route that responds with a file of any size instead of JSON. */
export interface DownloadRoute extends Route {
  method: 'GET';
  mediaType: string;
  response: typeof fileContentSchema;
}
