import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Resolves `relativePath` in the directory that was passed to `npm run test:conformance`. */
export function getDataPath(relativePath: string): string {
  const dataDirectory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error(
      'Run these tests with "npm run test:conformance -- DATA_DIRECTORY"',
    );
  }
  return join(dataDirectory, relativePath);
}

export function readJsonData<Data>(relativePath: string): Data {
  return JSON.parse(readFileSync(getDataPath(relativePath), 'utf8'));
}
