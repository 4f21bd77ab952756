import { expect, onTestFinished, vi } from 'vitest';
import { startBuiltServer } from '../../server/builtServer';

export const RECOVERY_TIMEOUT = { timeout: 300_000, interval: 200 };

/** Two built servers with the same settings. Only a process that the test has killed is restarted. */
export async function startProcessPair(environment: Record<string, string>) {
  // A start fails while the database is cut off, and a supervisor would try again.
  const startProcess = () =>
    vi.waitFor(() => startBuiltServer(environment), RECOVERY_TIMEOUT);
  const processes = await Promise.all([startProcess(), startProcess()]);
  onTestFinished(() => Promise.all(processes.map(({ stop }) => stop())));

  async function stopProcess(index: number, expectedExitCode: number | null) {
    const { stop, getOutput } = processes[index];
    expect(await stop(), getOutput().slice(-3000)).toBe(expectedExitCode);
  }

  return {
    processes,
    async killAndRestart(index: number) {
      processes[index].kill();
      await stopProcess(index, null);
      processes[index] = await startProcess();
    },
    stopGracefully: () => Promise.all([stopProcess(0, 0), stopProcess(1, 0)]),
  };
}
