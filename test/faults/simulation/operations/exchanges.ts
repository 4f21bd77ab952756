import assert from 'node:assert/strict';
import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import type { ErrorCode } from '@orilla/contract/errors';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { setPrices } from '../../../../server/src/rates/setPrices';
import { requestQuote } from '../../../server/moneyRequests';
import { TEST_PRICES } from '../../../server/railFixtures';
import { formatDecimal, formatUnits } from '../../minorUnits';
import type { Simulation } from '../createSimulation';
import { drawMoney } from '../drawMoney';
import {
  getCost,
  predictExchange,
  PRICE_PLACES,
  type ModelWallets,
  type Money,
} from '../model';
import { sendMoneyRequest } from '../sendMoneyRequest';

/** What executing a quote should do: give `refusal`, or leave the holder with `wallets`. */
export interface Funding {
  quoteId?: string;
  refusal?: ErrorCode;
  wallets: ModelWallets;
}

export function drawOtherCurrency({ random }: Simulation, currency: Currency) {
  return random.drawItem(CURRENCIES.filter(other => other !== currency));
}

export function drawFundingCurrency(
  simulation: Simulation,
  currency: Currency,
) {
  return simulation.random.drawBoolean()
    ? currency
    : drawOtherCurrency(simulation, currency);
}

/** Resolves to undefined if `source` is worth less than one unit of `to`. */
async function quoteExchange(
  { random, prices, server }: Simulation,
  source: Money,
  to: Currency,
  requestedAmount: { fromAmount: string } | { toAmount: string },
): Promise<Funding | undefined> {
  const { holder, currency: from } = source;
  const prediction = predictExchange(source, to, prices);
  const response = requestQuote(holder, { from, to, ...requestedAmount });
  if (prediction.refusal === 'amount_too_small') {
    return assert.rejects(response, { code: prediction.refusal });
  }

  const { id: quoteId } = await response;
  if (random.drawBoolean(0.02)) {
    server.clock.advance({ seconds: 31 });
    prediction.refusal = 'quote_expired';
  }
  return { quoteId, ...prediction };
}

/** Pays `money` from its own wallet, or from a quote that buys it with another currency. */
export async function fundPayment(
  simulation: Simulation,
  money: Money,
  from = drawFundingCurrency(simulation, money.currency),
): Promise<Funding> {
  const { holder, currency, amount } = money;
  return from === currency
    ? { wallets: holder.wallets }
    : quoteExchange(
        simulation,
        getCost(money, from, simulation.prices),
        currency,
        {
          toAmount: formatUnits(amount, currency),
        },
      );
}

export async function exchangeMoney(simulation: Simulation) {
  const source = drawMoney(simulation);
  const { holder, currency, amount } = source;
  const funding = await quoteExchange(
    simulation,
    source,
    drawOtherCurrency(simulation, currency),
    { fromAmount: formatUnits(amount, currency) },
  );
  if (!funding) {
    return 'amount_too_small';
  }
  const executeQuote = (expectedRefusal?: ErrorCode) =>
    sendMoneyRequest(simulation, {
      holder,
      route: exchangeRoutes.createExchange,
      body: { quoteId: funding.quoteId },
      expectedRefusal,
    });

  const { outcome, response } = await executeQuote(funding.refusal);
  if (response) {
    holder.wallets = funding.wallets;
    if (simulation.random.drawBoolean(0.05)) {
      await executeQuote('quote_used');
    }
  }
  return outcome;
}

export async function movePrices(simulation: Simulation) {
  const prices = { EUR: 10n ** BigInt(PRICE_PLACES) };
  const decimalPrices = {};
  for (const [currency, basePrice] of Object.entries(TEST_PRICES)) {
    const minPrice = Math.round(Number(basePrice) * 10 ** PRICE_PLACES);
    const maxPrice = Math.round(minPrice * 1.2);
    prices[currency] = BigInt(
      simulation.random.drawInteger(minPrice, maxPrice),
    );
    decimalPrices[currency] = formatDecimal(prices[currency], PRICE_PLACES);
  }
  await setPrices(simulation.server.context, decimalPrices);
  simulation.prices = prices;
}
