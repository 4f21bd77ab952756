import { Decimal } from '@orilla/contract/amount';
import { listCandidates, parseAmountInput } from '@orilla/contract/amountInput';
import { CURRENCIES } from '@orilla/contract/currency';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** Starts each term of a query, and stands for the `scope` of `build_search_terms`. */
export const SCOPE_PLACEHOLDER = '@';

const STORED_AMOUNT_PLACES = 8;
const MINUS_PREFIX_PATTERN = /^[-\u2212\u2013]/;

/** Returns every amount that `text` can mean, in any currency and with either separator. */
function parseAmounts(text: string): string[] {
  const unsignedText = text.replace(MINUS_PREFIX_PATTERN, '');
  return CURRENCIES.flatMap(currency =>
    listCandidates(parseAmountInput(unsignedText, currency)),
  );
}

function matchTerm(term: string): string {
  return `'${SCOPE_PLACEHOLDER}${term}'`;
}

function matchPrefix(prefix: string): string {
  return `${matchTerm(prefix)}:*`;
}

/** A whole number also finds the amounts that add a fraction to it. */
function matchAmount(text: string): string {
  const amount = new Decimal(text);
  return amount.eq(amount.round())
    ? matchPrefix(`=${amount.toFixed()}.`)
    : matchTerm(`=${amount.toFixed(STORED_AMOUNT_PLACES)}`);
}

/**
 * Returns a `tsquery` for all the words of `text` or its amount, and for each of `filterValues`.
 * Returns null if `text` has neither words nor an amount.
 */
export async function buildTermQuery(
  database: Database,
  text: string,
  filterValues: string[],
): Promise<string | null> {
  const { words } = await database
    .selectNoFrom(sql<string[]>`split_search_words(${text})`.as('words'))
    .executeTakeFirstOrThrow();
  const alternatives = [
    [...new Set(words)].map(matchPrefix).join(' & '),
    ...new Set(parseAmounts(text).map(matchAmount)),
  ].filter(Boolean);
  if (alternatives.length === 0) {
    return null;
  }
  const filters = filterValues.map(value => matchTerm(`#${value}`));
  return [`(${alternatives.join(' | ')})`, ...filters].join(' & ');
}
