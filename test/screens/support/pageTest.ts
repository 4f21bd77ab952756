import { test as screenTest } from './test';
import { PAGE_TARGET } from './variants';

/** For the HTML that the server renders. It is small enough to audit in both languages. */
export const test = screenTest.extend({
  isAudited: ({}, provide) => provide(true),
  capture: ({ page, createPageCapture }, provide) =>
    provide(createPageCapture(page, PAGE_TARGET)),
});
