import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { build } from 'vite';
import { findFreePorts } from '../../dev/findFreePorts';
import { LOOPBACK_HOST } from '../../dev/ports';
import { waitUntil } from '../../dev/waitUntil';
import { resolveServerPath } from '../../server/src/paths';

export interface BuiltServer {
  /** The host and port of the API. */
  apiHost: string;
  monitoringUrl: string;
  kill(): void;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

export async function buildServer(): Promise<void> {
  await build({ root: resolveServerPath('.'), logLevel: 'error' });
}

/** Runs what `npm run serve` runs, on free loopback ports. Rejects with its output if it exits. */
export async function startBuiltServer(
  environment: Record<string, string | undefined>,
): Promise<BuiltServer> {
  const { api: apiPort, sandbox: monitoringPort } = await findFreePorts();
  const postgresVariables = Object.entries(process.env).filter(([name]) =>
    name.startsWith('PG'),
  );
  const child = spawn(process.execPath, [resolveServerPath('dist/main.js')], {
    env: {
      ...Object.fromEntries(postgresVariables),
      PORT: String(apiPort),
      MONITORING_PORT: String(monitoringPort),
      DATABASE_POOL_SIZE: '10',
      PUBLIC_URL: 'https://orilla.example',
      MAIL_FROM: 'hello@orilla.example',
      ...environment,
    },
  });
  let output = '';
  let isClosed = false;
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const closed = once(child, 'close').then(() => (isClosed = true));

  async function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    await closed;
    return child.exitCode;
  }

  try {
    await waitUntil('the server has started', async () => {
      if (isClosed) {
        throw new Error(
          `The server exited with code ${child.exitCode}:\n${output}`,
        );
      }
      return output.includes('"msg":"Started"');
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    apiHost: `${LOOPBACK_HOST}:${apiPort}`,
    monitoringUrl: `http://${LOOPBACK_HOST}:${monitoringPort}`,
    kill() {
      child.kill('SIGKILL');
    },
    getOutput: () => output,
    stop,
  };
}
