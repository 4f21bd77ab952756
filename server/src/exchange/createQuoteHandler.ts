import type { exchangeRoutes, Quote } from '@orilla/contract/exchange';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../database/createBatchLoader';
import { toRecordsetJson } from '../database/toRecordsetJson';
import type { HandlerInput } from '../http/registerRoute';
import { listPriceRows } from '../rates/getPrices';
import { buildQuote } from './buildQuote';
import type { QuoteRow } from './tables';
import { toQuote } from './toQuote';

type QuoteInput = HandlerInput<typeof exchangeRoutes.createQuote>;

/** The app asks for a quote as an amount is typed, so concurrent requests share both statements. */
export function createQuoteHandler(
  context: ServerContext,
): (input: QuoteInput) => Promise<Quote> {
  const loadPriceRows = createBatchLoader(
    async (inputs: readonly QuoteInput[]) => {
      const priceRows = await listPriceRows(context.database);
      return inputs.map(() => priceRows);
    },
  );
  const insertQuote = createBatchLoader(async (rows: readonly QuoteRow[]) => {
    await context.pool.query({
      name: 'insert_quotes',
      text: 'insert into quotes select * from json_populate_recordset(null::quotes, $1)',
      values: [toRecordsetJson(rows)],
    });
    return rows.map(toQuote);
  });

  return async input => {
    const priceRows = await loadPriceRows(input);
    return insertQuote(
      buildQuote(context, priceRows, input.session.profileId, input.body),
    );
  };
}
