import { fork } from 'node:child_process';
import { once } from 'node:events';
import { getPorts, getUrls, type Urls } from '../../../dev/ports';

export interface TestStack {
  urls: Urls;
  stop(): Promise<void>;
}

/** Starts a server, a sandbox and the built app on free ports and a new database. */
export async function startTestStack({
  hasSamples = false,
} = {}): Promise<TestStack> {
  const { DEV_PORT } = process.env;
  if (DEV_PORT) {
    return { urls: getUrls(getPorts(Number(DEV_PORT))), async stop() {} };
  }

  const child = fork(
    new URL('stackProcess.ts', import.meta.url),
    hasSamples ? ['--samples'] : [],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  const exit = once(child, 'exit');
  const [urls] = await Promise.race([
    once(child, 'message'),
    exit.then(([exitCode]) => {
      throw new Error(`The test stack exited with code ${exitCode}`);
    }),
  ]);
  return {
    urls,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
