import { defineConfig } from 'vite';
import { rejectDevModules } from '../scripts/rejectDevModules.ts';
import manifest from './package.json' with { type: 'json' };

export default defineConfig({
  plugins: [rejectDevModules()],
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/createAdmin.ts'],
      // `resolveServerPath` expects every module directly in `dist/`.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
  ssr: {
    // The contract is TypeScript source, so it is bundled, with its own dependencies.
    noExternal: true,
    external: Object.keys(manifest.dependencies).filter(
      name => name !== '@orilla/contract',
    ),
  },
});
