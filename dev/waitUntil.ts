import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 60_000;

export async function waitUntil(
  description: string,
  isSatisfied: () => Promise<unknown>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
