import { depositRoutes } from '@orilla/contract/deposits';
import { restoreRoutes } from '@orilla/contract/staff/restore';
import { afterEach, expect, test } from 'vitest';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { createPurchase } from '../../../test/server/createPurchase';
import { markAsRestored } from '../../../test/server/markAsRestored';
import {
  fetchReceipt,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';

const UNAVAILABLE = { code: 'rail_unavailable' };

const server = await createCardTestServer();
const { context, payoutRail } = server;
context.rails.depositAddresses = { TRC20: { deriveAddress: String } };

const originalEpochs = await context.database
  .selectFrom('databaseEpochs')
  .selectAll()
  .execute();
afterEach(() =>
  context.database
    .insertInto('databaseEpochs')
    .values(originalEpochs)
    .execute(),
);

async function restoreWithUnsubmittedPayment() {
  const holder = await server.createHolder({ balances: { ARS: '100' } });
  const { id } = await requestWithdrawal(holder, '40', 'ARS');
  await markAsRestored(context);
  return { holder, id };
}

test('a pending payment is not submitted', async () => {
  await restoreWithUnsubmittedPayment();
  await server.runJobs();
  await server.runJobs({ includeDelayed: true });
  expect(payoutRail.submit).not.toHaveBeenCalled();
});

test('a pending payment that its rail has paid is completed', async () => {
  const { holder, id } = await restoreWithUnsubmittedPayment();
  payoutRail.setResult(id, { status: 'completed' });
  await server.runJobs();
  await server.runJobs({ includeDelayed: true });
  expect((await fetchReceipt(holder, id)).status).toBe('completed');
});

test('a new payment is refused', async () => {
  const { holder } = await restoreWithUnsubmittedPayment();
  await expect(requestWithdrawal(holder, '10', 'ARS')).rejects.toMatchObject(
    UNAVAILABLE,
  );
});

test('a card authorization is declined', async () => {
  const { card } = await server.createActiveCard();
  await markAsRestored(context);
  expect(
    await server.sendEvent(createPurchase(card)('authorization', '10')),
  ).toEqual({
    approved: false,
    reason: 'wallet_maintenance',
  });
});

test('no deposit address is allocated', async () => {
  const holder = await server.createHolder();
  await markAsRestored(context);
  await expect(
    holder.request(depositRoutes.getDepositInstructions, {
      query: { currency: 'USDT' },
    }),
  ).rejects.toThrow('paused');
});

test('resuming is refused before a reconciliation', async () => {
  const staff = await server.createStaff();
  await markAsRestored(context);
  await expect(staff.request(restoreRoutes.requestResumption)).rejects.toThrow(
    'not reconciled',
  );
});
