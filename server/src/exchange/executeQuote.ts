import assert from 'node:assert';
import { CompiledQuery } from 'kysely';
import { toUtcDate } from '../calendar/calendarDates';
import { postRows } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import { buildExchange, type ExchangeResult } from './buildExchange';
import {
  SELECT_EXCHANGE_STATES,
  type ExchangeLookup,
  type ExchangeState,
} from './exchangeState';

/** Posts both legs of the holder's quote as part of a larger operation. */
export async function executeQuote(
  ledger: Ledger,
  profileId: string,
  quoteId: string,
): Promise<ExchangeResult> {
  const lookup: ExchangeLookup = {
    profileId,
    quoteId,
    utcDate: toUtcDate(ledger.now),
  };
  const { rows } = await ledger.database.executeQuery<ExchangeState>(
    CompiledQuery.raw(SELECT_EXCHANGE_STATES, [JSON.stringify([lookup])]),
  );
  const [state] = rows;
  assert(state);
  const { posting, ...result } = buildExchange(ledger, state);
  await postRows(ledger, posting);
  return result;
}
