import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Urls } from '../../../dev/ports';
import { createAppDriver, type AppDriver } from './createAppDriver';
import { createSandboxDriver, type SandboxDriver } from './createSandboxDriver';
import { findChromium } from './findChromium';
import { openConsole, type ConsoleOptions } from './openConsole';
import { startTestStack } from './startTestStack';

const STACK_TIMEOUT_MS = 180_000;

interface TestFixtures {
  app: AppDriver;
  sandbox: SandboxDriver;
  openConsole(options?: ConsoleOptions): Promise<Page>;
  /** Uncaught errors in any page. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  urls: Urls;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, executablePath: findChromium() }),

  // Rates and currency maintenance are global, so each worker has its own stack.
  urls: [
    async ({}, provide) => {
      const stack = await startTestStack();
      await provide(stack.urls);
      await stack.stop();
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],

  baseURL: ({ urls }, provide) => provide(urls.app),

  sandbox: ({ urls }, provide) => provide(createSandboxDriver(urls)),

  app: ({ page, sandbox, urls }, provide) =>
    provide(createAppDriver(page, sandbox, urls)),

  openConsole: async ({ browser, urls, pageErrors }, provide) => {
    const pages: Page[] = [];
    await provide(async options => {
      const page = await openConsole(browser, urls, options);
      page.on('pageerror', error => pageErrors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
