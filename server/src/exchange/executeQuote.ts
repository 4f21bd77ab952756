import assert from 'node:assert';
import { sql } from 'kysely';
import { toUtcDate } from '../calendar/calendarDates';
import { postRows } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import { buildExchange, type ExchangeResult } from './buildExchange';
import { EXCHANGE_STATE_COLUMNS, type ExchangeState } from './exchangeState';

async function getExchangeState(
  { database, now }: Ledger,
  profileId: string,
  quoteId: string,
): Promise<ExchangeState> {
  const { rows } = await sql<ExchangeState>`
    select ${sql.raw(EXCHANGE_STATE_COLUMNS)}
    from (values (${profileId}::uuid, ${quoteId}::uuid, ${toUtcDate(now)}::date, null))
      as lookup ("profileId", "quoteId", "utcDate", "idempotencyKey")`.execute(
    database,
  );
  const [state] = rows;
  assert(state);
  return state;
}

/** Posts both legs of the holder's quote as part of a larger operation. */
export async function executeQuote(
  ledger: Ledger,
  profileId: string,
  quoteId: string,
): Promise<ExchangeResult> {
  const state = await getExchangeState(ledger, profileId, quoteId);
  const { posting, ...result } = buildExchange(ledger, state);
  await postRows(ledger, posting);
  return result;
}
