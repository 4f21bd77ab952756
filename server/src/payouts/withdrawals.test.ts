import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { payoutRoutes } from '@orilla/contract/payouts';
import { describe, expect, onTestFinished, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  addBeneficiary,
  fetchReceipt,
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';

const server = await createMoneyTestServer({
  settings: { STABLECOIN_MINIMUM_PAYOUT: '5', STABLECOIN_PAYOUTS_PER_DAY: 2 },
});
const { context, payoutRail } = server;
delete context.rails.payouts.PE;

function createFundedHolder() {
  return server.createHolder({ balances: { USDC: '20' } });
}

function withdrawTo(holder, beneficiary) {
  return holder.request(payoutRoutes.createWithdrawal, {
    body: {
      currency: 'USDC',
      amount: '5',
      beneficiaryId: beneficiary.id,
      confirmation: { pin: holder.pin },
    },
  });
}

test('holds the amount and leaves the balance until the rail confirms', async () => {
  const holder = await createFundedHolder();

  const withdrawal = await requestWithdrawal(holder, '15', 'USDC');

  expect(withdrawal).toMatchObject({
    type: 'withdrawal',
    status: 'pending',
    amount: '-15.000000',
    counterparty: 'Marta Ejemplo',
  });
  expect((await fetchWallets(holder)).USDC).toMatchObject({
    balance: '20.000000',
    heldAmount: '15.000000',
    availableBalance: '5.000000',
  });
});

test('accepts the whole available balance to the last digit', async () => {
  const holder = await server.createHolder({ balances: { USDT: '20.999999' } });
  await requestWithdrawal(holder, '5', 'USDT');

  await requestWithdrawal(holder, '15.999999', 'USDT');

  expect((await fetchWallets(holder)).USDT.availableBalance).toBe('0.000000');
});

test('fifty concurrent withdrawals spend one balance once', async () => {
  const holder = await createFundedHolder();
  const outcomes = await countOutcomes(
    Array.from({ length: 50 }, () => requestWithdrawal(holder, '15', 'USDC')),
  );
  expect(outcomes).toEqual({ ok: 1, insufficient_balance: 49 });
});

test.each([
  ['insufficient_balance', '25', 'USDC'],
  ['insufficient_balance', '20.000001', 'USDC'],
  ['amount_precision', '10.0000001', 'USDC'],
  ['amount_too_small', '4.999999', 'USDC'],
  ['invalid_request', '-10', 'USDC'],
  ['rail_unavailable', '10', 'PEN'],
])('answers %s to %s %s', async (code, amount, currency) => {
  await expect(
    requestWithdrawal(await createFundedHolder(), amount, currency),
  ).rejects.toMatchObject({ code });
});

test('holds nothing after a wrong PIN', async () => {
  const holder = await createFundedHolder();
  await expect(
    requestWithdrawal({ ...holder, pin: '000000' }, '15', 'USDC'),
  ).rejects.toMatchObject({ code: 'pin_invalid' });
  expect((await fetchWallets(holder)).USDC.heldAmount).toBe('0.000000');
});

test('lists each payout method with its availability and minimum', async () => {
  const holder = await server.createHolder();
  const { items } = await holder.request(payoutRoutes.listPayoutMethods);
  expect(
    items.map(item => [
      item.currency,
      item.network,
      item.available,
      item.minimumAmount,
    ]),
  ).toEqual([
    ['EUR', null, true, '0.01'],
    ['ARS', null, true, '0.01'],
    ['PEN', null, false, '0.01'],
    ['USDT', 'TRC20', true, '5.000000'],
    ['USDT', 'ERC20', true, '5.000000'],
    ['USDC', 'ERC20', true, '5.000000'],
  ]);
});

describe('the beneficiary', () => {
  test("cannot be another holder's", async () => {
    const beneficiary = await addBeneficiary(
      await server.createHolder(),
      'USDC',
    );
    await expect(
      withdrawTo(await createFundedHolder(), beneficiary),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test("must receive the withdrawal's currency", async () => {
    const holder = await createFundedHolder();
    await expect(
      withdrawTo(holder, await addBeneficiary(holder, 'EUR')),
    ).rejects.toMatchObject({ code: 'currency_mismatch' });
  });

  test("cannot be a holder's deposit address", async () => {
    const holder = await createFundedHolder();
    const beneficiary = await addBeneficiary(holder, 'USDC');
    const { profileId } = await server.createHolder();
    await context.database
      .insertInto('depositAddresses')
      .values({
        profileId,
        network: 'ERC20',
        address: beneficiary.accountRef,
        derivationIndex: 1,
      })
      .execute();
    onTestFinished(() =>
      context.database.deleteFrom('depositAddresses').execute(),
    );

    await expect(withdrawTo(holder, beneficiary)).rejects.toMatchObject({
      code: 'own_address',
    });
  });

  test('cannot be the address that the rail pays from', async () => {
    const holder = await createFundedHolder();
    const beneficiary = await addBeneficiary(holder, 'USDC');
    payoutRail.senderAddress = beneficiary.accountRef;
    onTestFinished(() => delete payoutRail.senderAddress);

    await expect(withdrawTo(holder, beneficiary)).rejects.toMatchObject({
      code: 'own_address',
    });
  });

  test('is paid under the confirmed name after a rename and a removal', async () => {
    const holder = await createFundedHolder();
    const beneficiary = await addBeneficiary(holder, 'USDC');
    const { id } = await withdrawTo(holder, beneficiary);
    const params = { id: beneficiary.id };
    await holder.request(beneficiaryRoutes.renameBeneficiary, {
      params,
      body: { name: 'Otra' },
    });
    await holder.request(beneficiaryRoutes.deleteBeneficiary, { params });

    await server.runJobs();

    expect(payoutRail.getSubmissions(id)).toMatchObject([
      { payee: { name: beneficiary.name } },
    ]);
    expect((await fetchReceipt(holder, id)).beneficiary).toEqual(beneficiary);
  });
});

describe('the daily count of stablecoin payouts', () => {
  async function reachDailyCount() {
    const holder = await createFundedHolder();
    await requestWithdrawal(holder, '5', 'USDC');
    return { holder, withdrawal: await requestWithdrawal(holder, '5', 'USDC') };
  }

  test('refuses one more', async () => {
    const { holder } = await reachDailyCount();
    await expect(requestWithdrawal(holder, '5', 'USDC')).rejects.toMatchObject({
      code: 'withdrawal_count_exceeded',
    });
  });

  test('starts again after 24 hours', async () => {
    const { holder } = await reachDailyCount();
    server.clock.advance({ hours: 24 });
    expect(await requestWithdrawal(holder, '5', 'USDC')).toMatchObject({
      status: 'pending',
    });
  });

  test('leaves out a failed payout', async () => {
    const { holder, withdrawal } = await reachDailyCount();
    await settleOutgoingPayment(context, withdrawal.id, {
      status: 'failed',
      reason: 'rejected_by_rail',
    });
    expect(await requestWithdrawal(holder, '5', 'USDC')).toMatchObject({
      status: 'pending',
    });
  });
});
