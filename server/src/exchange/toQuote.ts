import type { Quote } from '@orilla/contract/exchange';
import type { QuoteRow } from './tables';
import { toConversion } from './toConversion';

/** `row` has just been built, so it is unused. */
export function toQuote(row: QuoteRow): Quote {
  return {
    id: row.id,
    ...toConversion(row),
    targetAmount: row.targetAmount,
    expiresAt: row.expiresAt.toISOString(),
    used: false,
  };
}
