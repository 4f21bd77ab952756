import { overviewRoutes } from '@orilla/contract/staff/overview';
import { afterEach, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  requestExchange,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';
import { refreshDailyVolumesJob } from './refreshDailyVolumes';

const server = await createMoneyTestServer();
const agent = await server.createStaff();
afterEach(() => server.clock.advance({ days: 31 }));

async function fetchVolumes(currency?) {
  await server.runJob(refreshDailyVolumesJob, {});
  return agent.request(overviewRoutes.getVolumes, { query: { currency } });
}

test('all currencies are summed in euros', async () => {
  await server.createHolder({ balances: { EUR: '100', ARS: '15000' } });
  expect((await fetchVolumes()).total.moneyIn).toBe('110.00');
});

test('one currency is reported in its own units', async () => {
  await server.createHolder({ balances: { EUR: '100', ARS: '15000' } });
  expect((await fetchVolumes('ARS')).total.moneyIn).toBe('15000.00');
});

test('an exchange counts once', async () => {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  await requestExchange(holder, { from: 'EUR', to: 'ARS', fromAmount: '40' });
  expect((await fetchVolumes()).total.exchanged).toBe('40.00');
});

test('a second refresh on one day counts nothing twice', async () => {
  await server.createHolder({ balances: { EUR: '100' } });
  await fetchVolumes();
  await server.createHolder({ balances: { EUR: '5' } });
  expect((await fetchVolumes()).total.moneyIn).toBe('105.00');
});

test('a payout counts on the day on which it completes', async () => {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(holder, '30', 'EUR');
  await fetchVolumes();
  server.clock.advance({ days: 2 });
  await settleOutgoingPayment(server.context, id, { status: 'completed' });
  const { days } = await fetchVolumes();
  expect(days.slice(-3).map(day => day.moneyOut)).toEqual([
    '0.00',
    '0.00',
    '30.00',
  ]);
});
