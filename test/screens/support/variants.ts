import type { ViewportSize } from '@playwright/test';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  /** Extends the viewport to show the content below the fold. */
  isFullLength?: boolean;
  fontScale?: number;
}

export interface Target {
  variants: Variant[];
  ignoredRuleIds: string[];
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1360, height: 900 };

export const APP_TARGET: Target = {
  variants: [
    { name: 'light-390', colorScheme: 'light', viewport: PHONE },
    {
      name: 'large-text',
      colorScheme: 'light',
      viewport: PHONE,
      fontScale: 1.3,
    },
    { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE },
    {
      name: 'dark-320',
      colorScheme: 'dark',
      viewport: SMALL_PHONE,
      isFullLength: true,
    },
    { name: 'dark-390', colorScheme: 'dark', viewport: PHONE },
  ],
  // Phones have their own autofill hints, and scroll without keyboard focus.
  ignoredRuleIds: ['autocomplete-valid', 'scrollable-region-focusable'],
};

export const CONSOLE_TARGET: Target = {
  variants: [
    { name: 'light-1360', colorScheme: 'light', viewport: DESKTOP },
    { name: 'dark-1360', colorScheme: 'dark', viewport: DESKTOP },
  ],
  ignoredRuleIds: [],
};

/** Keeps the variants whose name matches the regular expression in `VARIANT`. */
export function selectVariants(variants: Variant[]): Variant[] {
  const pattern = new RegExp(process.env.VARIANT ?? '');
  return variants.filter(({ name }) => pattern.test(name));
}
