import type { Locator, Page } from '@playwright/test';
import type { Translate } from './createTranslator';

/** A translation key, or a pattern for a name that is not translated. */
type ControlName = string | RegExp;

export interface User {
  /** Presses each button, radio button, tab or link in turn. */
  press(...names: ControlName[]): Promise<void>;
  /** Like `press`, for controls whose name only starts with the text. */
  pressRow(...keys: string[]): Promise<void>;
  fillField(name: ControlName, text: string): Promise<void>;
  waitForText(key: string): Promise<void>;
}

const CONTROL_ROLES = ['button', 'radio', 'tab', 'link'] as const;

function createPrefixPattern(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.?()]/g, '\\$&')}`);
}

export function createUser(page: Page, t: Translate): User {
  function getNameFilter(name: ControlName) {
    return { name: typeof name === 'string' ? t(name) : name, exact: true };
  }

  async function findControl(name: ControlName): Promise<Locator> {
    const controls = CONTROL_ROLES.map(role =>
      page.getByRole(role, getNameFilter(name)),
    ).reduce((union, locator) => union.or(locator));
    await controls.first().waitFor();
    const sheetControls = controls.and(
      page.locator(':is(dialog, [role=dialog]) *'),
    );
    return (await sheetControls.count()) > 0
      ? sheetControls.last()
      : controls.first();
  }

  async function press(...names: ControlName[]): Promise<void> {
    for (const name of names) {
      await (await findControl(name)).click();
    }
  }

  return {
    press,
    pressRow: (...keys) =>
      press(...keys.map(key => createPrefixPattern(t(key)))),
    fillField: (name, text) =>
      page.getByRole('textbox', getNameFilter(name)).fill(text),
    waitForText: key =>
      page.getByText(t(key)).filter({ visible: true }).first().waitFor(),
  };
}
