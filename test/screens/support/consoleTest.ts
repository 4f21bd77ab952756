import type { Route, RouteOutput } from '@orilla/contract/route';
import type { Page } from '@playwright/test';
import type { ConsoleOptions } from '../../browser/support/openConsole';
import type { Capture } from './createCapture';
import { test as screenTest } from './test';
import { CONSOLE_TARGET } from './variants';

interface ConsoleDriver {
  page: Page;
  capture: Capture;
  /** Presses the first button named `buttonName`, captures its dialog and cancels it. */
  captureDialog(buttonName: string, name: string): Promise<void>;
  /** Fixes a reply, for a state that would disturb the other flows on the shared server. */
  stubRoute<R extends Route>(route: R, reply: RouteOutput<R>): Promise<void>;
}

export const test = screenTest.extend<{
  openStaffPage(options?: ConsoleOptions): Promise<ConsoleDriver>;
}>({
  openStaffPage: ({ openConsole, createPageCapture }, provide) =>
    provide(async options => {
      const page = await openConsole({
        email: 'admin@example.com',
        ...options,
      });
      const capture = createPageCapture(page, CONSOLE_TARGET);
      await page.getByRole('heading', { level: 1 }).waitFor();
      return {
        page,
        capture,
        async captureDialog(buttonName, name) {
          await page
            .getByRole('button', { name: buttonName, exact: true })
            .first()
            .click();
          await capture(`${name}-dialog`);
          await page.getByRole('button', { name: 'Cancel' }).click();
        },
        async stubRoute({ path }, json) {
          await page.route(
            url => url.pathname === path,
            route => route.fulfill({ json }),
          );
        },
      };
    }),
});
