import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns stdout; throws with the whole output if the command fails. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
      { cause: error },
    );
  }
  return stdout;
}
