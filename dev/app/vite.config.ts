import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const apiPort = Number(process.env.PORT ?? 4000);

// React Native libraries ship browser code as `.web.*` files, and JSX in `.js` files.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const webExtensions = extensions.map(extension => `.web${extension}`);
const resolve = { extensions: [...webExtensions, ...extensions] };
const moduleTypes = { '.js': 'jsx' } as const;

const listener = {
  host: '127.0.0.1',
  port: apiPort + 2,
  strictPort: true,
  proxy: {
    '/api': {
      target: `http://127.0.0.1:${apiPort}`,
      ws: true,
      rewrite: (url: string) => url.replace(/^\/api/, ''),
    },
  },
};

/**
 * Runs the worklets Babel plugin, without which built animations never update.
 * Babel is slow, so it only sees the files that can contain a worklet.
 */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };

  return {
    root: import.meta.dirname,
    cacheDir: path.join(projectDirectory, '.cache/vite-app'),
    plugins: [createWorkletsPlugin(), react()],
    define,
    resolve: {
      ...resolve,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      // Scans the whole app at start: a dependency found later reloads the page.
      entries: [
        'index.html',
        '../../src/**/*.{ts,tsx}',
        '!../../src/**/*.test.*',
        '!../../src/services/native/**',
      ],
      rolldownOptions: { resolve, moduleTypes, transform: { define } },
    },
    server: listener,
    preview: listener,
    build: {
      outDir: path.join(projectDirectory, '.cache/app'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 8000,
      rolldownOptions: { moduleTypes },
    },
  };
});
