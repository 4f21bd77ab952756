import type { NewStaffMember } from '@orilla/contract/staff/members';
import type { Browser, Page } from '@playwright/test';
import type { Urls } from '../../../dev/ports';
import { staffCalls } from '../../../dev/sandbox/staff/contract';

const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

export interface ConsoleOptions extends Partial<NewStaffMember> {
  /** A path within the console, such as `/holders`. */
  path?: string;
}

/** Signs a new staff member, an agent by default, in to a browser context of their own. */
export async function openConsole(
  browser: Browser,
  urls: Urls,
  { path = '/', ...member }: ConsoleOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: DESKTOP_VIEWPORT,
    baseURL: urls.console,
  });
  await page.request.post(urls.sandbox + staffCalls.signInStaff.path, {
    data: member,
    failOnStatusCode: true,
  });
  await page.goto(`#${path}`);
  return page;
}
