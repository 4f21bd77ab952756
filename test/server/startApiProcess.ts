import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Settings } from '../../server/src/settings';

/** Serves the API from a child process, on a free loopback port and the system clock. */
export async function startApiProcess(settings: Settings) {
  const child = fork(new URL('apiProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, API_SETTINGS: JSON.stringify(settings) },
  });
  const [url] = await once(child, 'message');
  return {
    url: url as string,
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
