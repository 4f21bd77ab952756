import { readFile } from 'node:fs/promises';
import type { ServerOptions } from 'node:https';
import type { Settings } from '../settings';

/** Returns null if the server has no certificate of its own. */
export async function readTlsOptions({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): Promise<ServerOptions | null> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    return null;
  }
  return {
    cert: await readFile(TLS_CERT_FILE),
    key: await readFile(TLS_KEY_FILE),
  };
}
