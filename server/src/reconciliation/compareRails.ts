import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import {
  RAIL_CURRENCIES,
  railNameSchema,
  type RailLine,
} from '@orilla/contract/staff/reconciliation';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { RailBalance } from '../rails/balances/BalanceRail';
import { describeError } from '../rails/chains/describeError';

interface BookBalance {
  rail: string;
  currency: Currency;
  amount: string;
}

async function listBookBalances(database: Database): Promise<BookBalance[]> {
  const { rows } = await sql<BookBalance>`
    select split_part(house_account, ':', 2) as rail, currency, -sum(amount) as amount
    from journal_entries where house_account like 'rail:%'
    group by house_account, currency having sum(amount) <> 0`.execute(database);
  return rows;
}

/** A rail that did not answer is absent from the result. */
async function fetchRailBalances(
  context: ServerContext,
): Promise<Map<string, RailBalance[]>> {
  const balancesByRail = new Map<string, RailBalance[]>();
  await Promise.all(
    Object.entries(context.rails.balances ?? {}).map(async ([name, rail]) => {
      try {
        balancesByRail.set(name, await rail.listBalances(context));
      } catch (error) {
        context.logger.error(
          { rail: name, cause: describeError(error) },
          'Rail reported no balance',
        );
      }
    }),
  );
  return balancesByRail;
}

function buildLine(
  { rail, currency, amount }: BookBalance,
  railBalances: RailBalance[] | undefined,
): RailLine {
  const line = {
    rail,
    currency,
    bookBalance: toAmountString(amount, currency),
  };
  if (!railBalances) {
    return {
      ...line,
      status: 'unavailable',
      railBalance: null,
      difference: null,
      statementDate: null,
    };
  }
  const reported = railBalances.find(balance => balance.currency === currency);
  const railAmount = new Decimal(reported?.amount ?? '0');
  return {
    ...line,
    status: railAmount.eq(amount) ? 'matched' : 'different',
    railBalance: toAmountString(railAmount, currency),
    difference: toAmountString(railAmount.minus(amount), currency),
    statementDate: reported?.statementDate ?? null,
  };
}

/** Returns a line for each currency of a configured rail, and for any other balance in the books. */
export async function compareRails(
  context: ServerContext,
): Promise<RailLine[]> {
  const balancesByRail = await fetchRailBalances(context);
  const bookBalances = await listBookBalances(context.database);

  const emptyBalances = railNameSchema.options
    .filter(rail => context.rails.balances?.[rail])
    .flatMap(rail =>
      RAIL_CURRENCIES[rail].map(currency => ({ rail, currency, amount: '0' })),
    );
  const balancesByAccount = new Map(
    [...emptyBalances, ...bookBalances].map(balance => [
      `${balance.rail}/${balance.currency}`,
      balance,
    ]),
  );
  return [...balancesByAccount.values()].map(balance =>
    buildLine(balance, balancesByRail.get(balance.rail)),
  );
}
