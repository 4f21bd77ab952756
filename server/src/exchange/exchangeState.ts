import { ACCOUNT_JSON_SQL, type AccountJson } from '../ledger/account';
import type { QuoteRow } from './tables';

export interface ExchangeLookup {
  profileId: string;
  quoteId: string;
  utcDate: string;
  idempotencyKey?: string;
}

/** Everything that decides an exchange, read from one snapshot. */
export interface ExchangeState {
  account: AccountJson;
  /** Null unless the quote belongs to the holder. */
  quote:
    | (Omit<QuoteRow, 'profileId' | 'expiresAt'> & {
        expiresAt: string;
        isUsed: boolean;
      })
    | null;
  dailyVolume: string;
  isKeyKnown: boolean;
}

/**
 * Takes a JSON array of `ExchangeLookup` and returns an `ExchangeState` for each, in order.
 * Scalar subqueries stay index lookups in a cached plan, which joins and `exists` may not.
 */
export const SELECT_EXCHANGE_STATES = `
  select
    (select ${ACCOUNT_JSON_SQL} from profiles where id = lookup."profileId") as account,
    (
      select json_build_object(
        'id', id, 'fromCurrency', from_currency, 'toCurrency', to_currency,
        'fromAmount', from_amount::text, 'toAmount', to_amount::text,
        'targetAmount', target_amount::text, 'rate', rate::text,
        'euroValue', euro_value::text, 'expiresAt', expires_at,
        'isUsed', (select true from exchanges where id = quotes.id) is true
      )
      from quotes where id = lookup."quoteId" and profile_id = lookup."profileId"
    ) as quote,
    coalesce((
      select daily_volume from exchanges
      where profile_id = lookup."profileId" and utc_date = lookup."utcDate"
      order by daily_volume desc limit 1
    ), 0) as "dailyVolume",
    (
      select true from idempotency_keys
      where profile_id = lookup."profileId" and key = lookup."idempotencyKey"
    ) is true as "isKeyKnown"
  from rows from (
    json_to_recordset($1) as ("profileId" uuid, "quoteId" uuid, "utcDate" date, "idempotencyKey" text)
  ) with ordinality as lookup
  order by ordinality`;
