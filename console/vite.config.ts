import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { rejectDevModules } from '../scripts/rejectDevModules.ts';

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  plugins: [react(), rejectDevModules()],
  build: { chunkSizeWarningLimit: 2000 },
});
