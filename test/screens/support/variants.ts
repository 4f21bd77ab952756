import type { Page, ViewportSize } from '@playwright/test';
import { findAxeViolations } from './findAxeViolations';
import { findSmallTargets, findUnspokenAmounts } from './phoneAudits';

/** Returns one line for each problem on the page. */
type Audit = (page: Page) => Promise<string[]>;

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  /** Extends the viewport to show the content below the fold. */
  isFullLength?: boolean;
  fontScale?: number;
  /** An audit runs only in the variants that can change its result. */
  audits?: Audit[];
}

export interface Target {
  variants: Variant[];
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1360, height: 900 };

const auditAllRules: Audit = page => findAxeViolations(page, 'all');
const auditContrast: Audit = page => findAxeViolations(page, 'contrast');

export const APP_TARGET: Target = {
  variants: [
    { name: 'light-390', colorScheme: 'light', viewport: PHONE },
    {
      name: 'large-text',
      colorScheme: 'light',
      viewport: PHONE,
      fontScale: 1.3,
    },
    {
      name: 'light-320',
      colorScheme: 'light',
      viewport: SMALL_PHONE,
      audits: [auditAllRules, findSmallTargets, findUnspokenAmounts],
    },
    {
      name: 'dark-320',
      colorScheme: 'dark',
      viewport: SMALL_PHONE,
      isFullLength: true,
      audits: [auditContrast],
    },
    { name: 'dark-390', colorScheme: 'dark', viewport: PHONE },
  ],
};

export const CONSOLE_TARGET: Target = {
  variants: [
    {
      name: 'light-1360',
      colorScheme: 'light',
      viewport: DESKTOP,
      isFullLength: true,
      audits: [auditAllRules],
    },
    {
      name: 'dark-1360',
      colorScheme: 'dark',
      viewport: DESKTOP,
      audits: [auditContrast],
    },
  ],
};

export const PAGE_TARGET: Target = {
  variants: [
    {
      name: 'light-390',
      colorScheme: 'light',
      viewport: PHONE,
      isFullLength: true,
      audits: [auditAllRules],
    },
    {
      name: 'dark-320',
      colorScheme: 'dark',
      viewport: SMALL_PHONE,
      isFullLength: true,
      audits: [auditContrast],
    },
  ],
};

/** Keeps the variants whose name matches the regular expression in `VARIANT`. */
export function selectVariants(variants: Variant[]): Variant[] {
  const pattern = new RegExp(process.env.VARIANT ?? '');
  return variants.filter(({ name }) => pattern.test(name));
}
