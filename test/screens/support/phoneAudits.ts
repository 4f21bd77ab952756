import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Returns the controls that are too small for a thumb. A switch is exempt, because its whole row toggles it. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(minSize => {
    const controls = document.querySelectorAll(
      ':is([role=button], [role=link], [role=radio], [role=checkbox], [role=tab]):not([aria-hidden=true] *)',
    );
    return [...controls]
      .filter(control => control.checkVisibility())
      .flatMap(control => {
        const { width, height } = control.getBoundingClientRect();
        const name = control.ariaLabel ?? control.textContent;
        return Math.round(Math.min(width, height)) < minSize
          ? [`target of ${width}×${height}: ${name}`]
          : [];
      });
  }, MIN_TARGET_SIZE);
}

/** Returns the texts in which a screen reader would spell out `ARS`, `S/` or a mask's dots. */
export function findUnspokenAmounts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const elements = document.querySelectorAll(
      ':is([aria-label], [dir]:not([aria-label] *, :has(*))):not([aria-hidden=true], [aria-hidden=true] *)',
    );
    return [...elements]
      .map(element => element.ariaLabel ?? element.textContent)
      .filter(text => /(ARS|S\/)\s\d|····/.test(text))
      .map(text => `unspoken amount: ${text}`);
  });
}
