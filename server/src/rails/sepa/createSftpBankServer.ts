import { posix } from 'node:path';
import type { Logger } from 'pino';
import type { ServerHostKeyAlgorithm } from 'ssh2';
import SftpClient from 'ssh2-sftp-client';
import type { BankServer, BankSession } from './BankServer';

const DEFAULT_PORT = 22;
/** ssh2 disconnects after three unanswered keepalive messages. */
const KEEPALIVE_INTERVAL_MS = 10_000;

export interface SftpOptions {
  /** `sftp://user@host:port` */
  url: string;
  privateKey: string;
  /** The server's public key as OpenSSH writes it, such as `ssh-ed25519 AAAA…`. */
  hostKey: string;
  uploadDirectory: string;
  downloadDirectory: string;
}

/** A server has keys of several types, and must be asked for the pinned one. */
function getHostKeyAlgorithms(keyType: string): ServerHostKeyAlgorithm[] {
  return keyType === 'ssh-rsa'
    ? ['rsa-sha2-512', 'rsa-sha2-256']
    : [keyType as ServerHostKeyAlgorithm];
}

function createSession(
  client: SftpClient,
  { uploadDirectory, downloadDirectory }: SftpOptions,
): BankSession {
  return {
    async upload(name, content) {
      await client.put(content, posix.join(uploadDirectory, name));
    },
    async rename(oldName, newName) {
      await client.rename(
        posix.join(uploadDirectory, oldName),
        posix.join(uploadDirectory, newName),
      );
    },
    listFiles: () => client.list(downloadDirectory, file => file.type === '-'),
    download: name =>
      client.get(posix.join(downloadDirectory, name)) as Promise<Buffer>,
  };
}

export function createSftpBankServer(
  options: SftpOptions,
  logger: Logger,
): BankServer {
  const { hostname, port, username } = new URL(options.url);
  const [keyType = '', expectedKey] = options.hostKey.split(' ');
  return {
    async withSession(operation) {
      const client = new SftpClient('bank', {
        error: error => logger.warn(error, 'SFTP connection failed'),
      });
      try {
        await client.connect({
          host: hostname,
          port: Number(port || DEFAULT_PORT),
          username: decodeURIComponent(username),
          privateKey: options.privateKey,
          // Without a verifier, ssh2 accepts any host.
          hostVerifier: (key: Buffer) => key.toString('base64') === expectedKey,
          algorithms: { serverHostKey: getHostKeyAlgorithms(keyType) },
          keepaliveInterval: KEEPALIVE_INTERVAL_MS,
        });
        await operation(createSession(client, options));
      } finally {
        await client.end();
      }
    },
  };
}
