import { once } from 'node:events';
import { CONSOLE_PATH } from '@orilla/contract/staff/auth';
import { preview } from 'vite';
import { APP_SITE } from '../../../dev/buildSite';
import { loadSamples } from '../../../dev/samples/loadSamples';
import { startStack } from '../../../dev/startStack';
import { createTestDatabase } from '../../server/createTestDatabase';

// Ctrl-C reaches this process too; it still waits for its parent and drops the database.
process.on('SIGINT', () => {});
const parentDisconnected = once(process, 'disconnect');

const database = await createTestDatabase();
try {
  if (process.argv.includes('--samples')) {
    await loadSamples(database.url);
  }
  const stack = await startStack({
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '10',
      CONSOLE_DIRECTORY: process.env.CONSOLE_DIRECTORY,
    },
    pageDirectory: process.env.SANDBOX_PAGE_DIRECTORY,
  });
  const app = await preview({
    configFile: APP_SITE.configFile,
    logLevel: 'silent',
    build: { outDir: process.env.APP_DIRECTORY },
    preview: {
      port: stack.ports.app,
      proxy: { '/api': { target: stack.urls.api } },
    },
  });
  // The server serves the built console under its Content Security Policy, as in production.
  process.send!({
    ...stack.urls,
    console: `${stack.urls.api}${CONSOLE_PATH}/`,
  });

  await parentDisconnected;
  await app.close();
  await stack.stop();
} finally {
  await database.drop();
}
process.exit();
