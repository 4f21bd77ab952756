import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { buildJournal } from './journal';
import { verifyLedger } from './verifyLedger';

const server = await createMoneyTestServer();
const { database, pool, clock } = server.context;
const holder = await server.createHolder({ balances: { EUR: '100' } });
await requestWithdrawal(holder, '30', 'EUR');

function insertAlteredJournal(creditChanges) {
  const [debit, credit] = buildJournal(
    [{ from: 'rail:SEPA', to: 'suspense', currency: 'EUR', amount: '5' }],
    clock.now(),
  );
  return database
    .insertInto('journalEntries')
    .values([debit, { ...credit, ...creditChanges }])
    .execute();
}

describe('the database', () => {
  test.each([{ amount: '5.01' }, { currency: 'PEN' }])(
    'refuses a journal unbalanced by %j',
    async changes => {
      await expect(insertAlteredJournal(changes)).rejects.toThrow(
        'must sum to zero',
      );
    },
  );

  test("refuses an entry in another currency than its wallet's", async () => {
    const { PEN } = await fetchWallets(holder);
    await expect(
      insertAlteredJournal({ houseAccount: null, walletId: PEN.id }),
    ).rejects.toThrow('No EUR wallet');
  });

  test.each([
    'update journal_entries set amount = 0',
    'delete from journal_entries',
    'truncate journal_entries',
    'delete from transactions',
  ])('refuses "%s"', async statement => {
    await expect(pool.query(statement)).rejects.toThrow('is not allowed');
  });

  test('refuses to settle a transaction and keep its hold', async () => {
    await expect(
      pool.query(`update transactions set status = 'failed'`),
    ).rejects.toThrow('only_pending_transactions_hold');
  });
});

describe('verifyLedger', () => {
  test.each([
    [
      'journalSumsToZero',
      `alter table journal_entries disable trigger append_only;
       delete from journal_entries where wallet_id is null`,
    ],
    [
      'balanceEqualsEntries',
      `update wallets set balance = 1 where currency = 'PEN'`,
    ],
    ['holdEqualsPendingTransactions', 'update wallets set held_amount = 0'],
    [
      'transactionEqualsEntries',
      `update transactions set status = 'failed' where type = 'deposit'`,
    ],
    ['pendingPaymentIsHeld', 'update transactions set held_amount = 0'],
    [
      'queuedDepositsAreBooked',
      `update transactions set queued = true where type = 'deposit'`,
    ],
  ])('detects a violation of %s', async (invariant, corruption) => {
    const transaction = await database.startTransaction().execute();
    await sql.raw(corruption).execute(transaction);

    const discrepancies = await verifyLedger(transaction);

    await transaction.rollback().execute();
    expect(discrepancies).toMatchObject([{ invariant }]);
  });
});
