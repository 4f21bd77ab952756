import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test as browserTest } from '../../browser/support/test';
import { createCapture, type Capture } from './createCapture';
import { createTranslator, type Translate } from './createTranslator';
import { createUser, type User } from './createUser';
import { APP_TARGET, type Target } from './variants';

const OUTPUT_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../screenshots',
);

interface ScreenFixtures {
  t: Translate;
  user: User;
  /** Captures the app's page. */
  capture: Capture;
  /** The test fails at its end if any capture found an overflow or an axe violation. */
  createPageCapture(page: Page, target: Target): Capture;
}

export const test = browserTest.extend<ScreenFixtures>({
  urls: [
    ({}, provide) => provide(JSON.parse(process.env.SAMPLE_STACK_URLS!)),
    { scope: 'worker' },
  ],

  t: async ({ locale }, provide) =>
    provide(await createTranslator(new Intl.Locale(locale!).language)),

  user: ({ page, t }, provide) => provide(createUser(page, t)),

  createPageCapture: async ({}, provide, { project, file }) => {
    const problems: string[] = [];
    const outputDirectory = path.join(
      OUTPUT_DIRECTORY,
      project.name,
      path.basename(file, '.spec.ts'),
    );
    await provide((page, target) =>
      createCapture(page, {
        ...target,
        outputDirectory,
        onProblem: problem => problems.push(problem),
      }),
    );
    expect(problems).toEqual([]);
  },

  capture: ({ page, createPageCapture }, provide) =>
    provide(createPageCapture(page, APP_TARGET)),
});
