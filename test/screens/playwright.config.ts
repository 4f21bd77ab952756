import { defineConfig } from '@playwright/test';
import type { ScreenOptions } from './support/test';

const CONSOLE_FLOWS = ['console*.spec.ts', 'sandbox.spec.ts'];

export default defineConfig<ScreenOptions>({
  globalSetup: './support/startSampleStack.ts',
  outputDir: '../../test-results/screens',
  fullyParallel: true,
  workers: '100%',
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
    // Roles, colours and minimum sizes are the same in every language.
    {
      name: 'es',
      testIgnore: CONSOLE_FLOWS,
      use: { locale: 'es-ES', isAudited: false },
    },
    { name: 'console', testMatch: CONSOLE_FLOWS, use: { locale: 'en-US' } },
    { name: 'coverage', testMatch: 'routeCoverage.ts', dependencies: ['en'] },
  ],
});
