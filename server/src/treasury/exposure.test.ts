import { approvalRoutes } from '@orilla/contract/staff/approvals';
import { treasuryRoutes } from '@orilla/contract/staff/treasury';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  requestExchange,
  requestQuote,
} from '../../../test/server/moneyRequests';
import { refreshDailyVolumesJob } from '../overview/refreshDailyVolumes';

const server = await createMoneyTestServer({
  settings: { HOUSE_EXPOSURE_LIMIT_EUR: '100' },
});
const agent = await server.createStaff();
const approver = await server.createStaff();
const holder = await server.createHolder({
  balances: { EUR: '1000', USDC: '1000' },
});

async function exceedExposureLimit(from, to) {
  await requestExchange(holder, { from, to, fromAmount: '200' });
  await server.runJob(refreshDailyVolumesJob, {});
  await server.runJobs();
}

function quotePair(from, to) {
  return requestQuote(holder, { from, to, fromAmount: '100' });
}

function approveTrade({ approvalId }) {
  return approver.request(approvalRoutes.decideApproval, {
    params: { id: approvalId },
    body: { decision: 'approved' },
  });
}

test.each([
  ['EUR', 'ARS'],
  ['USDC', 'EUR'],
])('an exposure from %s to %s pauses only that direction', async (from, to) => {
  await exceedExposureLimit(from, to);
  await expect(quotePair(from, to)).rejects.toMatchObject({
    code: 'rate_unavailable',
  });
  await expect(quotePair(to, from)).resolves.toMatchObject({ used: false });
});

test('an approved trade resumes the quotes', async () => {
  await exceedExposureLimit('EUR', 'PEN');
  await approveTrade(
    await agent.request(treasuryRoutes.recordTrade, {
      body: { currency: 'PEN', side: 'bought', amount: '800' },
    }),
  );
  await server.runJobs();
  expect((await quotePair('EUR', 'PEN')).toAmount).toBe('400.00');
});

test('concurrent approvals record a trade once', async () => {
  const trade = await agent.request(treasuryRoutes.recordTrade, {
    body: { currency: 'USDT', side: 'sold', amount: '54' },
  });
  await Promise.allSettled([approveTrade(trade), approveTrade(trade)]);
  const { items } = await agent.request(treasuryRoutes.listPositions);
  expect(items).toContainEqual(
    expect.objectContaining({
      currency: 'USDT',
      exposure: '-54.000000',
      exposureEuroValue: '50.00',
    }),
  );
});
