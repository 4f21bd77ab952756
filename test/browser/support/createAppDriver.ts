import type { Locator, Page } from '@playwright/test';
import type {
  PhoneSettings,
  PhoneSettingsMessage,
} from '../../../dev/app/device/PhoneSettings';
import type { Urls } from '../../../dev/ports';
import {
  accountCalls,
  buildSignedInUrl,
  SANDBOX_PIN,
  type AccountRequest,
} from '../../../dev/sandbox/accounts/contract';
import type { Holder, SandboxDriver } from './createSandboxDriver';

export interface AppDriver {
  /** Creates a holder and opens the app signed in. */
  openAsNewHolder(account?: AccountRequest): Promise<Holder>;
  openAs(holder: { email: string }): Promise<void>;
  /** Closes the app, opens it again and unlocks it. */
  restart(pin?: string): Promise<void>;
  /** Waits for the confirmation sheet and presses the PIN on its keypad. */
  enterPin(pin?: string): Promise<void>;
  /** Presses the keys of an amount such as `12.50`, or of a PIN, on a screen's own keypad. */
  pressKeys(keys: string): Promise<void>;
  setPhone(settings: Partial<PhoneSettings>): Promise<void>;
}

export async function pressKeys(
  scope: Page | Locator,
  keys: string,
): Promise<void> {
  for (const key of keys) {
    const name = key === '.' ? /decimal/i : key;
    await scope.getByRole('button', { name, exact: true }).click();
  }
}

export function createAppDriver(
  page: Page,
  sandbox: SandboxDriver,
  urls: Urls,
): AppDriver {
  async function openAs({ email }: { email: string }): Promise<void> {
    const tokens = await sandbox.request(accountCalls.createSession, {
      body: { email },
    });
    // A change of the fragment alone would not reload an open app.
    await page.goto('about:blank');
    await page.goto(buildSignedInUrl(urls.app, tokens));
  }

  return {
    openAs,
    async openAsNewHolder(account) {
      const holder = await sandbox.createHolder(account);
      await openAs(holder);
      return holder;
    },
    async restart(pin = SANDBOX_PIN) {
      const lockHeading = page.getByRole('heading', {
        name: /^(Unlock|Desbloquea) Orilla$/,
      });
      await page.reload();
      await lockHeading.waitFor();
      await pressKeys(page, pin);
      await lockHeading.waitFor({ state: 'detached' });
    },
    enterPin: (pin = SANDBOX_PIN) => pressKeys(page.getByRole('dialog'), pin),
    pressKeys: keys => pressKeys(page, keys),
    async setPhone(settings) {
      const message: PhoneSettingsMessage = {
        type: 'phone-settings',
        settings,
      };
      await page.evaluate(data => window.postMessage(data), message);
    },
  };
}
