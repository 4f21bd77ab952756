import { strFromU8, unzipSync } from 'fflate';

/** Returns the files of a ZIP by path, with JSON files parsed. */
export function readArchive(zip: Uint8Array) {
  return Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, content]) => [
      path,
      path.endsWith('.json')
        ? JSON.parse(strFromU8(content))
        : Buffer.from(content),
    ]),
  );
}
