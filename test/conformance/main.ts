import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { startVitest } from 'vitest/node';

const [dataDirectory, ...fileFilters] = process.argv.slice(2);

if (dataDirectory === undefined || !existsSync(dataDirectory)) {
  console.error(
    'Usage: npm run test:conformance -- DATA_DIRECTORY [FILE_FILTER...]\n' +
      'DATA_DIRECTORY must exist and hold the public test vectors.',
  );
  process.exit(2);
}

process.env.CONFORMANCE_DATA_DIRECTORY = resolve(dataDirectory);
await startVitest('test', fileFilters, { run: true, project: 'conformance' });
