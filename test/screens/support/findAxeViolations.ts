import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Returns one line for each element with a serious or critical violation. */
export async function findAxeViolations(
  page: Page,
  ignoredRuleIds: string[],
): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async ruleIds => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      iframes: false,
      rules: Object.fromEntries(ruleIds.map(id => [id, { enabled: false }])),
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
        ),
      );
  }, ignoredRuleIds);
}
