import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test as browserTest } from '../../browser/support/test';
import { createCapture, type Capture } from './createCapture';
import { createTranslator, type Translate } from './createTranslator';
import { createUser, type User } from './createUser';
import { recordCapturedRoute } from './routes';
import { APP_TARGET, type Target } from './variants';

const OUTPUT_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../screenshots',
);

export interface ScreenOptions {
  /** Whether captures run the audits of their variants. */
  isAudited: boolean;
}

interface ScreenFixtures extends ScreenOptions {
  t: Translate;
  user: User;
  /** Captures the app's page. */
  capture: Capture;
  /** The test fails at its end if any capture found an overflow or failed an audit. */
  createPageCapture(page: Page, target: Target): Capture;
}

export const test = browserTest.extend<ScreenFixtures>({
  isAudited: [true, { option: true }],

  urls: [
    ({}, provide) => provide(JSON.parse(process.env.SAMPLE_STACK_URLS!)),
    { scope: 'worker' },
  ],

  t: async ({ locale }, provide) =>
    provide(await createTranslator(new Intl.Locale(locale!).language)),

  user: ({ page, t }, provide) => provide(createUser(page, t)),

  createPageCapture: async ({ isAudited }, provide, { project, file }) => {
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
        isAudited,
        onProblem: problem => problems.push(problem),
      }),
    );
    expect(problems).toEqual([]);
  },

  capture: ({ page, createPageCapture }, provide, testInfo) => {
    const capturePage = createPageCapture(page, APP_TARGET);
    return provide(async (name, options) => {
      await capturePage(name, options);
      await recordCapturedRoute(page, testInfo);
    });
  },
});
