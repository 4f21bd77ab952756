import type { Currency } from '@orilla/contract/currency';

/** Round everyday amounts, ascending. */
export const PRESET_AMOUNTS: Record<Currency, readonly [string, ...string[]]> =
  {
    EUR: ['20', '50', '100'],
    ARS: ['20000', '50000', '100000'],
    PEN: ['50', '200', '500'],
    USDT: ['20', '50', '100'],
    USDC: ['20', '50', '100'],
  };
