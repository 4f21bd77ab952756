import type { Quote, QuoteRequest } from '@orilla/contract/exchange';
import type { ServerContext } from '../context';
import { listPriceRows } from '../rates/getPrices';
import { buildQuote } from './buildQuote';
import { toQuote } from './toQuote';

/** Stores a quote as part of a larger operation. */
export async function createQuote(
  context: Pick<ServerContext, 'database' | 'settings' | 'clock'>,
  profileId: string,
  request: QuoteRequest,
): Promise<Quote> {
  const priceRows = await listPriceRows(context.database);
  const row = buildQuote(context, priceRows, profileId, request);
  await context.database.insertInto('quotes').values(row).execute();
  return toQuote(row);
}
