import { exchangeRoutes } from '@orilla/contract/exchange';
import { rateAlertRoutes } from '@orilla/contract/rateAlerts';
import { rateHistoryRoutes } from '@orilla/contract/rateHistory';
import { treasuryRoutes } from '@orilla/contract/staff/treasury';
import { requestQuote } from '../../server/moneyRequests';
import { defineHolderRequest, defineStaffRequest } from '../defineRequest';

const QUOTE_REQUEST = { from: 'EUR', to: 'ARS', fromAmount: '10' } as const;
const ALERT = { base: 'EUR', counter: 'ARS', targetRate: '1600' } as const;

export const RATE_REQUESTS = [
  defineHolderRequest(exchangeRoutes.createQuote, () => ({
    body: QUOTE_REQUEST,
  })),
  defineHolderRequest(exchangeRoutes.createExchange, async holder => ({
    body: { quoteId: (await requestQuote(holder, QUOTE_REQUEST)).id },
  })),
  defineHolderRequest(rateHistoryRoutes.getRateHistory, () => ({
    query: { from: 'EUR', to: 'ARS', range: 'month' } as const,
  })),

  defineHolderRequest(rateAlertRoutes.listAlerts),
  defineHolderRequest(rateAlertRoutes.createAlert, () => ({ body: ALERT })),
  defineHolderRequest(rateAlertRoutes.deleteAlert, async ({ request }) => {
    const { id } = await request(rateAlertRoutes.createAlert, { body: ALERT });
    return { params: { id } };
  }),

  defineStaffRequest(treasuryRoutes.listPositions),
  defineStaffRequest(treasuryRoutes.listPriceChanges),
  defineStaffRequest(treasuryRoutes.setPrice, () => ({
    body: { currency: 'ARS', unitsPerEuro: '1510' } as const,
  })),
  defineStaffRequest(treasuryRoutes.recordTrade, () => ({
    body: { currency: 'ARS', side: 'bought', amount: '150000' } as const,
  })),
];
