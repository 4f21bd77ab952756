import { sumDecimals, toAmountString } from '@orilla/contract/amount';
import { CURRENCIES } from '@orilla/contract/currency';
import type { Coverage, RailLine } from '@orilla/contract/staff/reconciliation';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** One holder's debt does not reduce what is owed to the others. */
async function getOwedAmounts(
  database: Database,
): Promise<Map<string, string>> {
  const { rows } = await sql<{ currency: string; amount: string }>`
    select currency, sum(amount) as amount
    from (
      select currency collate "C", balance as amount from wallets
      union all
      select currency, amount from transactions where queued
      union all
      select currency, amount from suspense_items where status in ('held', 'returning')
    ) as liabilities
    where amount > 0
    group by currency`.execute(database);
  return new Map(rows.map(row => [row.currency, row.amount]));
}

/** Counts as held only what a rail has confirmed. */
export async function computeCoverage(
  database: Database,
  railLines: RailLine[],
): Promise<Coverage[]> {
  const owedAmounts = await getOwedAmounts(database);
  return CURRENCIES.map(currency => {
    const owedAmount = owedAmounts.get(currency) ?? '0';
    const heldAmount = sumDecimals(
      railLines
        .filter(line => line.currency === currency)
        .map(line => line.railBalance ?? '0'),
    );
    return {
      currency,
      owedAmount: toAmountString(owedAmount, currency),
      heldAmount: toAmountString(heldAmount, currency),
      surplus: toAmountString(heldAmount.minus(owedAmount), currency),
    };
  });
}
