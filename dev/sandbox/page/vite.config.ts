import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      input: ['index.html', 'checkout/index.html'].map(entry =>
        path.join(import.meta.dirname, entry),
      ),
    },
  },
});
