import { createServer, type ViteDevServer } from 'vite';
import { CONSOLE_SITE } from './buildSite';
import { getUrls, LOOPBACK_HOST, type Ports } from './ports';

export async function startConsoleDevServer(
  ports: Ports,
): Promise<ViteDevServer> {
  const server = await createServer({
    configFile: CONSOLE_SITE.configFile,
    logLevel: 'warn',
    cacheDir: '../.cache/vite-console',
    server: {
      host: LOOPBACK_HOST,
      port: ports.console,
      strictPort: true,
      proxy: { '/staff': getUrls(ports).api },
    },
  });
  return server.listen();
}
