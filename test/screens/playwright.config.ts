import { defineConfig } from '@playwright/test';

const CONSOLE_FLOWS = 'console*.spec.ts';

export default defineConfig({
  globalSetup: './support/startSampleStack.ts',
  outputDir: '../../test-results/screens',
  fullyParallel: true,
  workers: 2,
  timeout: 600_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'en', testIgnore: CONSOLE_FLOWS, use: { locale: 'en-US' } },
    { name: 'es', testIgnore: CONSOLE_FLOWS, use: { locale: 'es-ES' } },
    { name: 'console', testMatch: CONSOLE_FLOWS, use: { locale: 'en-US' } },
  ],
});
