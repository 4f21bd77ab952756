import type { Currency } from '@orilla/contract/currency';
import {
  monthlyTotalsRoutes,
  type MonthlyTotalsQuery,
} from '@orilla/contract/monthlyTotals';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import type { TestHolder } from '../../../test/server/createTestHolder';
import {
  requestExchange,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { receiveDeposit } from '../../../test/server/statementRequests';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';
import { setPrices } from '../rates/setPrices';

const server = await createMoneyTestServer();
const { context, clock } = server;

async function fetchMonths(
  holder: TestHolder,
  query: Partial<MonthlyTotalsQuery> = {},
) {
  const { months } = await holder.request(
    monthlyTotalsRoutes.getMonthlyTotals,
    {
      query: { currency: 'EUR', timeZone: 'Europe/Madrid', ...query },
    },
  );
  return months;
}

async function completePayout(
  holder: TestHolder,
  amount: string,
  currency: Currency,
) {
  const { id } = await requestWithdrawal(holder, amount, currency);
  await settleOutgoingPayment(context, id, { status: 'completed' });
}

test('payouts in the home currency are sent home, and others are spent', async () => {
  const holder = await server.createHolder({
    balances: { EUR: '500', ARS: '300000' },
  });
  await completePayout(holder, '150000', 'ARS');
  await completePayout(holder, '40', 'EUR');

  expect((await fetchMonths(holder)).at(-1)).toMatchObject({
    received: '700.00',
    spent: '40.00',
    sentHome: '100.00',
  });
});

test('exchanges and pending payments are not counted', async () => {
  const holder = await server.createHolder({ balances: { EUR: '500' } });
  await requestExchange(holder, { from: 'EUR', to: 'ARS', fromAmount: '50' });
  await requestWithdrawal(holder, '40', 'EUR');

  expect((await fetchMonths(holder)).at(-1)).toMatchObject({
    received: '500.00',
    spent: '0.00',
    sentHome: '0.00',
  });
});

test("months change at midnight in the holder's time zone", async () => {
  const holder = await server.createHolder();
  clock.set('2040-01-31T22:59:59Z');
  await receiveDeposit(server, holder, { amount: '1' });
  clock.set('2040-01-31T23:00:00Z');
  await receiveDeposit(server, holder, { amount: '2' });

  expect((await fetchMonths(holder)).slice(10)).toMatchObject([
    { month: '2040-01', received: '1.00' },
    { month: '2040-02', received: '2.00' },
  ]);
});

test('a later price does not change an earlier day', async () => {
  clock.set('2041-01-10T12:00:00Z');
  const holder = await server.createHolder({ balances: { ARS: '3000' } });
  clock.advance({ days: 1 });
  await setPrices(context, { ARS: '3000' });

  expect(
    (await fetchMonths(holder, { currency: 'PEN' })).at(-1)?.received,
  ).toBe('8.00');
});
