import { describe, expect, test, vi } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  addBeneficiary,
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { createTransfer } from '../payouts/createPayout';
import { getAccount } from './account';
import { createOptimisticPoster } from './createOptimisticPoster';
import { buildJournal } from './journal';
import {
  buildTransaction,
  postRows,
  postJournal,
  updateTransaction,
} from './posting';
import { withLedger } from './withLedger';

const server = await createMoneyTestServer();
const { context, clock } = server;

async function createAccount() {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  const account = await getAccount(
    { database: context.database, now: clock.now() },
    holder.profileId,
  );
  return { holder, account, profileId: holder.profileId };
}

function buildCompleted(account, type, amount) {
  return buildTransaction(
    account.wallets.EUR,
    { type, amount, status: 'completed' },
    clock.now(),
  );
}

function buildDebit(account) {
  const debit = buildCompleted(account, 'adjustment', '-10');
  const movement = {
    from: debit,
    to: 'adjustments',
    currency: 'EUR',
    amount: '10',
  };
  return {
    transactions: [debit],
    journalEntries: buildJournal([movement], clock.now()),
  };
}

describe('withLedger', () => {
  test('discards every payment and event if one payment is refused', async () => {
    const { holder, profileId } = await createAccount();
    const { id: beneficiaryId } = await addBeneficiary(holder, 'EUR');
    const publish = vi.spyOn(context.live, 'publish');

    const payments = withLedger(context, [profileId], async ledger => {
      await createTransfer(ledger, profileId, { beneficiaryId, amount: '60' });
      await createTransfer(ledger, profileId, { beneficiaryId, amount: '60' });
    });

    await expect(payments).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
    expect((await fetchWallets(holder)).EUR.heldAmount).toBe('0.00');
    expect(publish).not.toHaveBeenCalled();
  });

  test('refuses to post for a holder who is not locked', async () => {
    const { account } = await createAccount();
    await expect(
      withLedger(context, [], ledger => postRows(ledger, buildDebit(account))),
    ).rejects.toThrow('was not passed to withLedger');
  });

  test('moves money between two holders in both directions without a deadlock', async () => {
    const [first, second] = [await createAccount(), await createAccount()];
    function moveEuros(sender, recipient, amount) {
      return withLedger(
        context,
        [sender.profileId, recipient.profileId],
        async ledger => {
          const from = buildCompleted(
            sender.account,
            'transfer_out',
            `-${amount}`,
          );
          const to = buildCompleted(recipient.account, 'transfer_in', amount);
          await postRows(ledger, { transactions: [from, to] });
          await postJournal(ledger, { from, to, currency: 'EUR', amount });
        },
      );
    }

    await Promise.all(
      Array.from({ length: 10 }).flatMap(() => [
        moveEuros(first, second, '2'),
        moveEuros(second, first, '1'),
      ]),
    );

    expect((await fetchWallets(second.holder)).EUR.balance).toBe('110.00');
  });

  test("a wallet's held amount follows a hold as it grows, shrinks and ends", async () => {
    const { account, profileId } = await createAccount();
    const heldAmounts = [];

    await withLedger(context, [profileId], async ledger => {
      const details = {
        type: 'card_payment',
        status: 'pending',
        amount: '-20',
        heldAmount: '20',
      };
      const payment = buildTransaction(
        account.wallets.EUR,
        details,
        ledger.now,
      );
      await postRows(ledger, { transactions: [payment] });
      for (const heldAmount of ['35', '5', '0']) {
        await updateTransaction(ledger, payment, { heldAmount });
        heldAmounts.push(
          (await getAccount(ledger, profileId)).wallets.EUR.heldAmount,
        );
      }
    });

    expect(heldAmounts).toEqual(['35.00000000', '5.00000000', '0.00000000']);
  });
});

describe('postIfUnchanged', () => {
  const postIfUnchanged = createOptimisticPoster(context, 'post_debits', [
    'transactions',
    'journalEntries',
  ]);
  const postDebit = ({ account }) =>
    postIfUnchanged({ account, posting: buildDebit(account) });

  test('writes nothing for the one holder of a batch whose snapshot is outdated', async () => {
    const [changed, unchanged] = [await createAccount(), await createAccount()];
    await requestWithdrawal(changed.holder, '95', 'EUR');

    expect(await Promise.all([changed, unchanged].map(postDebit))).toEqual([
      false,
      true,
    ]);
    expect((await fetchWallets(changed.holder)).EUR.balance).toBe('100.00');
  });

  test('skips a locked holder instead of waiting', async () => {
    const locked = await createAccount();
    expect(
      await withLedger(context, [locked.profileId], () => postDebit(locked)),
    ).toBe(false);
  });

  test('posts one snapshot once within a batch', async () => {
    const snapshot = await createAccount();
    const results = await Promise.all([snapshot, snapshot].map(postDebit));
    expect(results.toSorted()).toEqual([false, true]);
  });

  test('posts one snapshot once across concurrent statements', async () => {
    const { account } = await createAccount();
    const posters = Array.from({ length: 50 }, () =>
      createOptimisticPoster(context, 'post_debits', [
        'transactions',
        'journalEntries',
      ]),
    );

    const results = await Promise.all(
      posters.map(poster => poster({ account, posting: buildDebit(account) })),
    );

    expect(results.filter(Boolean)).toHaveLength(1);
  });
});
