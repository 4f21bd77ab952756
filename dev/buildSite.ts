import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { subDays } from 'date-fns/subDays';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/sites');

/** Paths are relative to the project's root. */
export interface Site {
  configFile: string;
  inputs: string[];
}

const SHARED_INPUTS = ['package-lock.json', 'contract/src', 'assets'];

export const APP_SITE: Site = {
  configFile: 'dev/app/vite.config.ts',
  inputs: [...SHARED_INPUTS, 'App.tsx', 'src', 'dev/app'],
};

export const CONSOLE_SITE: Site = {
  configFile: 'console/vite.config.ts',
  inputs: [...SHARED_INPUTS, 'console/index.html', 'console/src'],
};

export const SANDBOX_SITE: Site = {
  configFile: 'dev/sandbox/page/vite.config.ts',
  inputs: [...SHARED_INPUTS, 'dev'],
};

async function listFiles(inputPath: string): Promise<string[]> {
  if ((await stat(inputPath)).isFile()) {
    return [inputPath];
  }
  const entries = await readdir(inputPath, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

async function hashInputs(site: Site): Promise<string> {
  const hash = createHash('sha256').update(site.configFile);
  for (const input of site.inputs) {
    for (const file of await listFiles(path.join(PROJECT_DIRECTORY, input))) {
      hash.update(file).update(await readFile(file));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeOldBuilds(): Promise<void> {
  const names = existsSync(CACHE_DIRECTORY)
    ? await readdir(CACHE_DIRECTORY)
    : [];
  for (const name of names) {
    const directory = path.join(CACHE_DIRECTORY, name);
    if ((await stat(directory)).mtime < subDays(new Date(), 1)) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

/** Returns the directory of the site's production build, cached by a hash of its inputs. */
export async function buildSite(site: Site): Promise<string> {
  await removeOldBuilds();
  const outputDirectory = path.join(CACHE_DIRECTORY, await hashInputs(site));
  if (existsSync(outputDirectory)) {
    return outputDirectory;
  }

  // Vite sets NODE_ENV for its whole process, so the build gets its own.
  const partialDirectory = `${outputDirectory}-${process.pid}`;
  await promisify(execFile)(
    'npx',
    ['vite', 'build', '-c', site.configFile, '--outDir', partialDirectory],
    { cwd: PROJECT_DIRECTORY },
  );
  if (existsSync(outputDirectory)) {
    // A concurrent run finished the same build first.
    await rm(partialDirectory, { recursive: true });
  } else {
    await rename(partialDirectory, outputDirectory);
  }
  return outputDirectory;
}
