import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { findFreePorts } from '../../dev/findFreePorts';
import { LOOPBACK_HOST } from '../../dev/ports';
import { startProcess } from './startProcess';

const SSHD_PATH = '/usr/sbin/sshd';
const PRIVILEGE_SEPARATION_DIRECTORY = '/run/sshd';

export interface SftpServer {
  /** The server settings that reach it. */
  environment: {
    SEPA_SFTP_URL: string;
    SEPA_SFTP_PRIVATE_KEY: string;
    SEPA_SFTP_HOST_KEY: string;
    SEPA_UPLOAD_DIRECTORY: string;
    SEPA_DOWNLOAD_DIRECTORY: string;
  };
  /** A second key of the server, of a type that clients do not prefer. */
  rsaHostKey: string;
  /** A valid public key that is not the server's. */
  unrelatedKey: string;
  stop(): Promise<void>;
}

function generateKeyPair(
  path: string,
  type: string,
): { privateKey: string; publicKey: string } {
  execFileSync('ssh-keygen', ['-q', '-t', type, '-N', '', '-f', path]);
  return {
    privateKey: readFileSync(path, 'utf8'),
    publicKey: readFileSync(`${path}.pub`, 'utf8'),
  };
}

/** Starts OpenSSH on loopback with temporary keys, serving only SFTP to the current user. */
export async function startSftpServer(): Promise<SftpServer> {
  const directory = mkdtempSync(join(tmpdir(), 'orilla-sftp-'));
  const getPath = (name: string): string => join(directory, name);
  const { api: port } = await findFreePorts();
  const { username, uid } = userInfo();
  const hostKeys = generateKeyPair(getPath('host'), 'ed25519');
  const rsaHostKeys = generateKeyPair(getPath('host_rsa'), 'rsa');
  const clientKeys = generateKeyPair(getPath('client'), 'ed25519');
  mkdirSync(getPath('upload'));
  mkdirSync(getPath('download'));
  if (uid === 0) {
    mkdirSync(PRIVILEGE_SEPARATION_DIRECTORY, { recursive: true });
  }
  writeFileSync(
    getPath('sshd_config'),
    `ListenAddress ${LOOPBACK_HOST}:${port}
     HostKey ${getPath('host')}
     HostKey ${getPath('host_rsa')}
     AuthorizedKeysFile ${getPath('client.pub')}
     AuthenticationMethods publickey
     StrictModes no
     PidFile none
     DisableForwarding yes
     Subsystem sftp internal-sftp
     ForceCommand internal-sftp`,
  );

  const sshd = await startProcess(
    SSHD_PATH,
    ['-D', '-e', '-f', getPath('sshd_config')],
    'Server listening',
  );
  return {
    environment: {
      SEPA_SFTP_URL: `sftp://${username}@${LOOPBACK_HOST}:${port}`,
      SEPA_SFTP_PRIVATE_KEY: clientKeys.privateKey,
      SEPA_SFTP_HOST_KEY: hostKeys.publicKey,
      SEPA_UPLOAD_DIRECTORY: getPath('upload'),
      SEPA_DOWNLOAD_DIRECTORY: getPath('download'),
    },
    rsaHostKey: rsaHostKeys.publicKey,
    unrelatedKey: clientKeys.publicKey,
    async stop() {
      await sshd.stop();
      rmSync(directory, { recursive: true });
    },
  };
}
