import { exchangeRoutes } from '@orilla/contract/exchange';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerPreloadedRoute } from '../http/registerPreloadedRoute';
import { registerRoute } from '../http/registerRoute';
import { createExchangeHandler } from './createExchangeHandler';
import { createQuoteHandler } from './createQuoteHandler';

export function registerExchangeRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, exchangeRoutes.createQuote, createQuoteHandler(context));
  registerPreloadedRoute(
    api,
    exchangeRoutes.createExchange,
    createExchangeHandler(context),
  );
}
