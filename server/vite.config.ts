import { defineConfig } from 'vite';
import manifest from './package.json' with { type: 'json' };

export default defineConfig({
  build: { ssr: 'src/main.ts', target: 'node20', sourcemap: true },
  ssr: {
    // The contract is TypeScript source, so it is bundled, with its own dependencies.
    noExternal: true,
    external: Object.keys(manifest.dependencies).filter(
      name => name !== '@orilla/contract',
    ),
  },
});
