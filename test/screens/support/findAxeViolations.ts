import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export type AxeRules = 'all' | 'contrast';

/** Returns one line for each element with a serious or critical violation. */
export async function findAxeViolations(
  page: Page,
  rules: AxeRules,
): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async isContrastOnly => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      iframes: false,
      selectors: false,
      elementRef: true,
      ...(isContrastOnly && { runOnly: ['color-contrast'] }),
    });

    // react-native-web renders a ScrollView as a `div` that scrolls on one axis and has no
    // `tabindex`. On a phone it is a native scroll view, which needs no focus to scroll.
    function isScrollView(element: Element): boolean {
      const { overflow } = getComputedStyle(element);
      return (
        document.getElementById('react-native-stylesheet') !== null &&
        ['hidden auto', 'auto hidden'].includes(overflow)
      );
    }

    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(
            ({ element }) =>
              id !== 'scrollable-region-focusable' || !isScrollView(element!),
          )
          .map(
            ({ html }) =>
              `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
          ),
      );
  }, rules === 'contrast');
}
