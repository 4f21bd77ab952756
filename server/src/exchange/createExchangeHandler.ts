import { ApiError } from '@orilla/contract/errors';
import { exchangeRoutes, type Exchange } from '@orilla/contract/exchange';
import { toUtcDate } from '../calendar/calendarDates';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../database/createBatchLoader';
import type { HandlerInput } from '../http/registerRoute';
import {
  buildIdempotencyKeyRow,
  type IdempotentResult,
} from '../idempotency/idempotencyKeys';
import { runIdempotent } from '../idempotency/runIdempotent';
import { createOptimisticPoster } from '../ledger/createOptimisticPoster';
import { buildExchange, type ExchangeResult } from './buildExchange';
import {
  SELECT_EXCHANGE_STATES,
  type ExchangeLookup,
  type ExchangeState,
} from './exchangeState';
import { executeQuote } from './executeQuote';

const route = exchangeRoutes.createExchange;
type ExchangeRequest = HandlerInput<typeof route>;

function toIdempotentResult({
  exchange,
}: ExchangeResult): IdempotentResult<Exchange> {
  return { response: exchange, transactionId: exchange.creditTransactionId };
}

function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/**
 * A new, valid exchange of an idle holder takes two statements, each shared with concurrent
 * requests. Repeats, races and refusals are decided again under the holder's lock.
 */
export function createExchangeHandler(
  context: ServerContext,
): (request: ExchangeRequest) => Promise<Exchange> {
  const { pool, settings, clock } = context;
  const loadState = createBatchLoader(
    async (lookups: readonly ExchangeLookup[]) => {
      const { rows } = await pool.query<ExchangeState>({
        name: 'select_exchange_states',
        text: SELECT_EXCHANGE_STATES,
        values: [JSON.stringify(lookups)],
      });
      return rows;
    },
  );
  const postIfUnchanged = createOptimisticPoster(context, 'post_exchanges', [
    'exchanges',
    'transactions',
    'journalEntries',
    'idempotencyKeys',
  ]);

  async function exchangeOptimistically(
    request: ExchangeRequest,
  ): Promise<Exchange | undefined> {
    const now = clock.now();
    const state = await loadState({
      profileId: request.session.profileId,
      quoteId: request.body.quoteId,
      utcDate: toUtcDate(now),
      idempotencyKey: request.idempotencyKey,
    });
    if (state.isKeyKnown) {
      return undefined;
    }
    const plan = buildExchange({ settings, now }, state);
    const keyRow = buildIdempotencyKeyRow(
      route,
      request,
      toIdempotentResult(plan),
      now,
    );
    const isPosted = await postIfUnchanged({
      account: state.account,
      posting: { idempotencyKeys: [keyRow], ...plan.posting },
    });
    return isPosted ? plan.exchange : undefined;
  }

  function exchangeUnderLock(request: ExchangeRequest): Promise<Exchange> {
    const { session, body } = request;
    return runIdempotent(context, route, request, async ledger =>
      toIdempotentResult(
        await executeQuote(ledger, session.profileId, body.quoteId),
      ),
    );
  }

  return async request =>
    (await exchangeOptimistically(request).catch(ignoreRefusal)) ??
    exchangeUnderLock(request);
}
