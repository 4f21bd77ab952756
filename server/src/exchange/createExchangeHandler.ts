import { ApiError } from '@orilla/contract/errors';
import { exchangeRoutes, type Exchange } from '@orilla/contract/exchange';
import { createSessionLoader } from '../auth/createSessionLoader';
import { toUtcDate } from '../calendar/calendarDates';
import type { ServerContext } from '../context';
import type { PreloadedHandler } from '../http/registerPreloadedRoute';
import type { HandlerInput } from '../http/registerRoute';
import {
  buildIdempotencyKeyRow,
  type IdempotentResult,
} from '../idempotency/idempotencyKeys';
import { runIdempotent } from '../idempotency/runIdempotent';
import { createOptimisticPoster } from '../ledger/createOptimisticPoster';
import { buildExchange, type ExchangeResult } from './buildExchange';
import {
  EXCHANGE_LOOKUP_TYPES,
  EXCHANGE_STATE_COLUMNS,
  type ExchangeLookup,
  type ExchangeState,
} from './exchangeState';
import { executeQuote } from './executeQuote';

const route = exchangeRoutes.createExchange;
type ExchangeRequest = HandlerInput<typeof route>;

interface Snapshot {
  state: ExchangeState;
  /** The time whose UTC date `state.dailyVolume` is for. */
  now: Date;
}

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
 * A new, valid exchange of an idle holder takes two statements, authentication included, each
 * shared with concurrent requests. Repeats, races and refusals are decided again under the holder's lock.
 */
export function createExchangeHandler(
  context: ServerContext,
): PreloadedHandler<typeof route, Snapshot> {
  const { settings, clock } = context;
  const loadState = createSessionLoader<ExchangeLookup, ExchangeState>(
    context,
    {
      statementName: 'select_exchange_states',
      lookupTypes: EXCHANGE_LOOKUP_TYPES,
      columns: [EXCHANGE_STATE_COLUMNS],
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
    { state, now }: Snapshot,
  ): Promise<Exchange | undefined> {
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

  return {
    async preload(token, { body, idempotencyKey }) {
      const now = clock.now();
      const state = await loadState(token, {
        quoteId: body.quoteId,
        utcDate: toUtcDate(now),
        idempotencyKey,
      });
      return { session: state.session, state, now };
    },
    handle: async (request, snapshot) =>
      (await exchangeOptimistically(request, snapshot).catch(ignoreRefusal)) ??
      exchangeUnderLock(request),
  };
}
