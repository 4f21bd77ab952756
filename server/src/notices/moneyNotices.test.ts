import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchNoticeKinds,
  fetchNotices,
} from '../../../test/server/fetchNotices';
import {
  requestExchange,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { completeDeposit, recallDeposit } from '../incoming/deposits';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';

const server = await createMoneyTestServer();
const { context } = server;

async function createFundedHolder() {
  const holder = await server.createHolder();
  const deposit = {
    rail: 'SEPA',
    key: randomUUID(),
    profileId: holder.profileId,
    currency: 'EUR',
    amount: '100',
  } as const;
  await completeDeposit(context, deposit);
  return { holder, deposit };
}

test('a deposit that is reported twice leaves one notice', async () => {
  const { holder, deposit } = await createFundedHolder();
  await completeDeposit(context, deposit);
  expect(await fetchNoticeKinds(holder)).toEqual(['money_received']);
});

test('an exchange leaves no notice', async () => {
  const { holder } = await createFundedHolder();
  await requestExchange(holder, { from: 'EUR', to: 'USDT', fromAmount: '30' });
  expect(await fetchNoticeKinds(holder)).toEqual(['money_received']);
});

test.each(['completed', 'failed', 'reversed'])(
  'a %s payment leaves one notice',
  async status => {
    const { holder } = await createFundedHolder();
    const { id } = await requestWithdrawal(holder, '40', 'EUR');
    const outcome = { status, reason: 'account_closed' };
    await settleOutgoingPayment(context, id, outcome);
    await settleOutgoingPayment(context, id, outcome);

    expect((await fetchNotices(holder)).slice(1)).toMatchObject([
      {
        kind: `payment_${status}`,
        params: { transactionId: id, amount: '40' },
      },
    ]);
  },
);

test('a recall that the balance covers reports no debt', async () => {
  const { holder, deposit } = await createFundedHolder();
  await recallDeposit(context, deposit);
  expect(await fetchNoticeKinds(holder)).toEqual([
    'money_received',
    'deposit_recalled',
  ]);
});

test('a recall of spent money reports the debt', async () => {
  const { holder, deposit } = await createFundedHolder();
  await requestExchange(holder, { from: 'EUR', to: 'USDT', fromAmount: '30' });
  await recallDeposit(context, deposit);

  expect((await fetchNotices(holder)).at(-1)).toMatchObject({
    kind: 'wallet_in_debt',
    params: { amount: '30', currency: 'EUR' },
  });
});
