import type { Currency } from '@orilla/contract/currency';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { getLastKnownPrices, requirePrice } from '../rates/getPrices';

interface MonthlySum extends Pick<TransactionRow, 'type' | 'currency'> {
  monthIndex: number;
  /** In `targetCurrency`. */
  value: string;
}

/** Values each UTC day at its closing prices, or at today's if that day had none. */
export async function selectMonthlySums(
  database: Database,
  profileId: string,
  monthStarts: Date[],
  targetCurrency: Currency,
): Promise<MonthlySum[]> {
  const currentPrices = await getLastKnownPrices(database);
  const { rows } = await sql<MonthlySum>`
    with daily_sums as (
      select month_number::int - 1 as month_index, sums.*
      from unnest(${monthStarts}::timestamptz[], ${monthStarts.slice(1)}::timestamptz[])
          with ordinality as month (starts_at, ends_at, month_number),
        lateral (
          select date_bin('24 hours', created_at, 'epoch') as day_start, type, currency,
            sum(amount) as amount
          from transactions
          where profile_id = ${profileId}
            and created_at >= starts_at and created_at < coalesce(ends_at, 'infinity')
            and status = 'completed' and type not in ('exchange_out', 'exchange_in')
          group by day_start, type, currency
        ) as sums
    ), daily_prices as materialized (
      select day_start, jsonb_object_agg(currency, coalesce(
        (
          select units_per_euro from price_history
          where currency = priced.currency and recorded_at <= day_start + '24 hours'
          order by recorded_at desc limit 1
        ),
        (${JSON.stringify(currentPrices)}::jsonb ->> currency)::numeric
      )) as prices
      from (
        select distinct day_start, unnest(array[currency collate "default", ${targetCurrency}]) as currency
        from daily_sums where currency <> ${targetCurrency}
      ) as priced
      group by day_start
    )
    select type, currency, month_index, sum(
      case currency when ${targetCurrency} then amount
        else round(amount, 24) * (prices -> ${targetCurrency})::numeric / (prices -> currency)::numeric
      end
    ) as value
    from daily_sums left join daily_prices using (day_start)
    group by type, currency, month_index`.execute(database);

  // A value is null if one of its two currencies has never had a price.
  for (const { currency } of rows) {
    if (currency !== targetCurrency) {
      requirePrice(currentPrices, targetCurrency);
      requirePrice(currentPrices, currency);
    }
  }
  return rows;
}
