import type { Endpoint } from './route';

export const MAX_UPLOAD_FILE_BYTES = 15 * 1024 * 1024;

/** One `File` for each name in the route's `files`. */
export type FilesInput<R extends Endpoint, File> = R extends {
  files: readonly (infer Name extends string)[];
}
  ? { files: Record<Name, File> }
  : unknown;

/** Builds an upload: a `body` part that holds JSON, and one part for each file. */
export function buildUploadForm(
  body: unknown,
  files: Record<string, object>,
): FormData {
  const form = new FormData();
  form.append('body', JSON.stringify(body));
  for (const [name, file] of Object.entries(files)) {
    // React Native's FormData takes `{ uri, name, type }` where the standard one takes a Blob.
    form.append(name, file as Blob);
  }
  return form;
}
