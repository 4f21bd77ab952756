import { ACCOUNT_COLUMN, type AccountJson } from '../ledger/account';
import type { QuoteRow } from './tables';

export interface ExchangeLookup {
  quoteId: string;
  utcDate: string;
  idempotencyKey?: string;
}

export const EXCHANGE_LOOKUP_TYPES: Record<keyof ExchangeLookup, string> = {
  quoteId: 'uuid',
  utcDate: 'date',
  idempotencyKey: 'text',
};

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
 * The select list of an `ExchangeState`, for a row `lookup` with an `ExchangeLookup` and a "profileId".
 * Scalar subqueries stay index lookups in a cached plan, which joins and `exists` may not.
 */
export const EXCHANGE_STATE_COLUMNS = `
  ${ACCOUNT_COLUMN},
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
  ) is true as "isKeyKnown"`;
