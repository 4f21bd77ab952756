import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from '../../dev/waitUntil';

export interface RunningProcess {
  /** Standard output and standard error so far. */
  getOutput(): string;
  stop(): Promise<void>;
}

/** Resolves once the process has printed `readyText`. */
export async function startProcess(
  command: string,
  args: string[],
  readyText: string,
): Promise<RunningProcess> {
  const child = spawn(command, args);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }

  try {
    await waitUntil(`it prints "${readyText}"`, async () => {
      if (child.exitCode !== null) {
        throw new Error(`Exit code ${child.exitCode}`);
      }
      return output.includes(readyText);
    });
  } catch (cause) {
    await stop();
    throw new Error(`${command} did not start:\n${output}`, { cause });
  }
  return { getOutput: () => output, stop };
}
