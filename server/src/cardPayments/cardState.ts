import assert from 'node:assert';
import type { Card } from '@orilla/contract/cards';
import type { PurchaseMessage } from '@orilla/contract/partner/cards';
import { CompiledQuery } from 'kysely';
import {
  ACCOUNT_JSON_SQL,
  parseAccountJson,
  type Account,
  type AccountJson,
} from '../ledger/account';
import type { Ledger } from '../ledger/withLedger';
import type { PriceRow } from '../rates/tables';
import { IS_OUTGOING_PAUSED_SQL } from '../restore/pause';

export interface CardLookup extends Pick<
  PurchaseMessage,
  'cardId' | 'purchaseId'
> {
  now: Date;
}

/** Everything that decides an authorization, read from one snapshot. */
export interface CardState {
  card: Omit<
    Card,
    'last4' | 'fundingWalletId' | 'deliveryAddress' | 'createdAt' | 'shippedAt'
  >;
  account: Account;
  prices: PriceRow[];
  /** Whether any event of the looked-up purchase is stored. */
  isPurchaseKnown: boolean;
  isOutgoingPaused: boolean;
}

export interface CardStateJson extends Omit<CardState, 'account' | 'prices'> {
  account: AccountJson;
  prices: (Omit<PriceRow, 'recordedAt'> & { recordedAt: string })[];
}

/**
 * Takes a JSON array of `CardLookup` and returns a `state` for each, in order: a `CardStateJson`,
 * or null for an unknown card.
 */
export const SELECT_CARD_STATES = `
  select (
    select json_build_object(
      'card', json_build_object(
        'id', id, 'profileId', profile_id, 'program', program, 'status', status,
        'isBlocked', is_blocked, 'expiry', expiry, 'fundingCurrency', funding_currency,
        'allowsOnline', allows_online, 'allowsCash', allows_cash, 'allowsAbroad', allows_abroad,
        'monthlyLimit', monthly_limit::text,
        'monthlySpent', (
          select coalesce(sum(spent_amount), 0)::text from card_payments
          where card_id = cards.id and created_at >= date_trunc('month', lookup.now, 'UTC')
        )
      ),
      'account', (select ${ACCOUNT_JSON_SQL} from profiles where id = cards.profile_id),
      'prices', array(
        select json_build_object(
          'currency', currency, 'unitsPerEuro', units_per_euro::text, 'recordedAt', recorded_at
        )
        from prices
      ),
      'isOutgoingPaused', ${IS_OUTGOING_PAUSED_SQL},
      'isPurchaseKnown', (
        select true from card_events
        where card_id = cards.id and purchase_id = lookup."purchaseId" limit 1
      ) is true
    )
    from cards where id = lookup."cardId"
  ) as state
  from rows from (
    json_to_recordset($1) as ("cardId" uuid, "purchaseId" text, now timestamptz)
  ) with ordinality as lookup
  order by ordinality`;

export function parseCardState(json: CardStateJson, now: Date): CardState {
  return {
    ...json,
    account: parseAccountJson(json.account, now),
    prices: json.prices.map(price => ({
      ...price,
      recordedAt: new Date(price.recordedAt),
    })),
  };
}

export async function getCardState(
  { database, now }: Ledger,
  { cardId, purchaseId }: PurchaseMessage,
): Promise<CardState> {
  const lookup: CardLookup = { cardId, purchaseId, now };
  const { rows } = await database.executeQuery<{ state: CardStateJson | null }>(
    CompiledQuery.raw(SELECT_CARD_STATES, [JSON.stringify([lookup])]),
  );
  const state = rows[0]?.state;
  assert(state);
  return parseCardState(state, now);
}
