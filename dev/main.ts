import { createServer } from 'vite';
import { APP_SITE, buildSite, SANDBOX_SITE } from './buildSite';
import { ensureDatabase } from './ensureDatabase';
import { DEFAULT_API_PORT, getPorts } from './ports';
import { loadSamples } from './samples/loadSamples';
import { startConsoleDevServer } from './startConsoleDevServer';
import { startStack } from './startStack';

const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://localhost/orilla_dev';
const environment = { ...process.env, DATABASE_URL: databaseUrl };
const ports = getPorts(Number(process.env.PORT ?? DEFAULT_API_PORT));

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function reportDatabaseError(error: NodeJS.ErrnoException): never {
  exitWithMessage(
    `Cannot reach PostgreSQL: ${error.message || error.code}.\n` +
      'Start it, or set DATABASE_URL, as in postgres://user:password@localhost:5432/orilla_dev.',
  );
}

function reportStartError(error: NodeJS.ErrnoException): never {
  if (error.message.includes('already in use')) {
    exitWithMessage(`${error.message}. Set PORT to use other ports.`);
  }
  throw error;
}

async function startDevelopment(): Promise<void> {
  await ensureDatabase(databaseUrl).catch(reportDatabaseError);
  console.log('Starting Orilla…');
  const app = await createServer({
    configFile: APP_SITE.configFile,
    logLevel: 'warn',
  });
  const [pageDirectory, consoleServer] = await Promise.all([
    buildSite(SANDBOX_SITE),
    startConsoleDevServer(ports),
    app.listen(),
    loadSamples(databaseUrl),
  ]);
  const stack = await startStack({ environment, ports, pageDirectory });
  console.log(`\nOrilla is running. Open ${stack.urls.sandbox}\n`);

  process.once('SIGINT', async () => {
    await Promise.all([app.close(), consoleServer.close()]);
    await stack.stop();
    process.exit();
  });
}

await startDevelopment().catch(reportStartError);
