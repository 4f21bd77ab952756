import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { optionsSchema } from './options';

/** More than the epochs of one process, each of which takes the next seed. */
const SEED_STRIDE = 100_000;

const { values, positionals: fileFilters } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: 'string', default: '1' },
    inputs: { type: 'string', default: '200' },
    operations: { type: 'string', default: '20000' },
    kills: { type: 'string', default: '100' },
    cuts: { type: 'string', default: '20' },
    processes: { type: 'string', default: '1' },
  },
});
const { seed, processes, ...sizes } = optionsSchema
  .extend({ processes: z.coerce.number().int().positive() })
  .parse(values);

/** Runs an equal share of every size, and resolves to whether it passed. */
async function runShare(index: number): Promise<boolean> {
  const options = {
    seed: seed + index * SEED_STRIDE,
    ...Object.fromEntries(
      Object.entries(sizes).map(([name, size]) => [
        name,
        Math.ceil(size / processes),
      ]),
    ),
  };
  const child = spawn(
    'vitest',
    ['run', '--project', 'faults', '--reporter', 'verbose', ...fileFilters],
    {
      env: { ...process.env, FAULT_OPTIONS: JSON.stringify(options) },
      stdio: 'inherit',
    },
  );
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

const results = await Promise.all(
  Array.from({ length: processes }, (_value, index) => runShare(index)),
);
process.exitCode = results.includes(false) ? 1 : 0;
