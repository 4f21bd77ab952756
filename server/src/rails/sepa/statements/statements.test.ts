import { randomInt, randomUUID } from 'node:crypto';
import { buildIban } from '@orilla/contract/accounts/iban';
import { describe, expect, test } from 'vitest';
import { IBAN } from '../../../../../test/accountFixtures';
import { createSepaTestServer } from '../../../../../test/server/createSepaTestServer';
import { eraseHolder } from '../../../../../test/server/deletionRequests';
import {
  fetchTransactions,
  fetchWallets,
} from '../../../../../test/server/moneyRequests';
import { resolveSuspenseItem } from '../../../../../test/server/resolveSuspenseItem';
import { ensureDepositReference } from '../../../deposits/depositReferences';

const server = await createSepaTestServer();
const { database } = server.context;

async function prepareCredit() {
  const holder = await server.createHolder();
  const reference = await ensureDepositReference(database, holder.profileId);
  return {
    holder,
    credit: {
      amount: '25.00',
      bankReference: randomUUID(),
      endToEndId: randomUUID(),
      debtorName: 'Iñaki D’Ejemplo & Hijos',
      debtorIban: IBAN,
      remittance: `rent ${reference.toLowerCase()}`,
    },
    getBalance: async () => (await fetchWallets(holder)).EUR.balance,
  };
}

async function addIban({ profileId }, status) {
  const iban = buildIban('LT', `99999${randomInt(1e10, 1e11)}`);
  await database
    .insertInto('ibans')
    .values({
      id: randomUUID(),
      profileId,
      status,
      iban,
      bic: 'TESTLT20',
      locationCountry: 'ES',
      createdAt: new Date(),
    })
    .execute();
  return iban;
}

function buildRecall(credit) {
  return {
    ...credit,
    amount: `-${credit.amount}`,
    bankReference: randomUUID(),
    returnCode: 'FOCR',
  };
}

describe('a credit', () => {
  test("is matched by the holder's reference", async () => {
    const { holder, credit } = await prepareCredit();
    await server.receiveNotification([credit]);
    expect(await fetchTransactions(holder)).toMatchObject([
      {
        amount: '25.00',
        status: 'completed',
        counterparty: 'Iñaki D’Ejemplo & Hijos',
      },
    ]);
  });

  test("is matched by the holder's IBAN before any reference", async () => {
    const { credit } = await prepareCredit();
    const owner = await server.createHolder();
    await server.receiveNotification([
      { ...credit, creditorIban: await addIban(owner, 'active') },
    ]);
    expect((await fetchWallets(owner)).EUR.balance).toBe('25.00');
  });

  test('to a closed IBAN is held', async () => {
    const { holder, credit } = await prepareCredit();
    await server.receiveNotification([
      { ...credit, creditorIban: await addIban(holder, 'closed') },
    ]);
    expect((await server.getLatestSuspenseItem()).reason).toBe(
      'closed_account',
    );
  });

  test("to an erased holder's IBAN and reference is held with its sender", async () => {
    const { holder, credit } = await prepareCredit();
    const creditorIban = await addIban(holder, 'closed');
    await eraseHolder(server, holder);
    await server.receiveNotification([{ ...credit, creditorIban }]);
    expect(await server.getLatestSuspenseItem()).toMatchObject({
      externalRef: credit.bankReference,
      senderAccount: IBAN,
    });
  });

  test('without a reference is held with its sender', async () => {
    const { credit } = await prepareCredit();
    await server.receiveNotification([{ ...credit, remittance: 'rent' }]);
    expect(await server.getLatestSuspenseItem()).toMatchObject({
      amount: '25.00',
      reason: 'unknown_recipient',
      senderAccount: IBAN,
      description: 'rent',
    });
  });

  test('is not credited while the bank shows it as pending', async () => {
    const { credit, getBalance } = await prepareCredit();
    await server.receiveNotification([{ ...credit, status: 'PDNG' }]);
    expect(await getBalance()).toBe('0.00');
  });

  test('on another account is not credited, and the file needs a review', async () => {
    const { credit, getBalance } = await prepareCredit();
    const file = await server.receiveStatement([credit], { iban: IBAN });
    expect(file.needsReview).toBe(true);
    expect(await getBalance()).toBe('0.00');
  });
});

describe('a repeated report', () => {
  test.each([
    ['receiveNotification', 'receiveNotification'],
    ['receiveNotification', 'receiveStatement'],
    ['receiveStatement', 'receiveNotification'],
    ['receiveStatement', 'receiveStatement'],
  ])('credits once: %s, then %s', async (first, second) => {
    const { credit, getBalance } = await prepareCredit();
    await server[first]([credit]);
    const file = await server[second]([credit]);
    expect(file.result.outcomeCounts).toEqual({ repeated: 1 });
    expect(await getBalance()).toBe('25.00');
  });

  test.each([
    ['another bank reference', { bankReference: 'OTHER' }, {}],
    ['no bank reference', { bankReference: undefined }, {}],
    ['another date', {}, { date: '2027-01-05' }],
  ])(
    'with %s is held as a possible duplicate',
    async (_name, changes, options) => {
      const { credit, getBalance } = await prepareCredit();
      await server.receiveNotification([credit]);
      const file = await server.receiveStatement(
        [{ ...credit, ...changes }],
        options,
      );
      expect(file.result.outcomeCounts).toEqual({ held: 1 });
      expect(await getBalance()).toBe('25.00');
    },
  );

  test('credits once when no file has a bank reference', async () => {
    const { credit, getBalance } = await prepareCredit();
    const entries = [{ ...credit, bankReference: undefined }];
    await server.receiveNotification(entries);
    await server.receiveStatement(entries);
    await server.receiveStatement(entries);
    expect(await getBalance()).toBe('25.00');
  });

  test('is not confused with a second, identical payment', async () => {
    const { credit, getBalance } = await prepareCredit();
    await server.receiveNotification([credit]);
    await server.receiveStatement([
      credit,
      { ...credit, bankReference: randomUUID() },
    ]);
    expect(await getBalance()).toBe('50.00');
  });

  test('within one statement is held', async () => {
    const { credit } = await prepareCredit();
    const file = await server.receiveStatement([credit, credit]);
    expect(file.result.outcomeCounts).toEqual({ credited: 1, held: 1 });
  });
});

describe('an entry with several payments', () => {
  async function prepareBatch() {
    const { holder, credit, getBalance } = await prepareCredit();
    const total = {
      amount: '50.00',
      bankReference: credit.bankReference,
      payments: [],
    };
    return {
      holder,
      total,
      batch: { ...total, payments: [credit, credit] },
      getBalance,
    };
  }

  test('credits each once, though the statement repeats only the total', async () => {
    const { total, batch, getBalance } = await prepareBatch();
    await server.receiveNotification([batch]);
    const file = await server.receiveStatement([total]);
    expect(file.result.outcomeCounts).toEqual({ repeated: 1 });
    expect(await getBalance()).toBe('50.00');
  });

  test('replaces its held total when the payments are reported', async () => {
    const { total, batch, getBalance } = await prepareBatch();
    await server.receiveStatement([total]);
    await server.receiveNotification([batch]);
    expect((await server.getLatestSuspenseItem()).status).toBe('superseded');
    expect(await getBalance()).toBe('50.00');
  });

  test('credits nothing more once staff have assigned its total', async () => {
    const { holder, total, batch, getBalance } = await prepareBatch();
    await server.receiveStatement([total]);
    const { id } = await server.getLatestSuspenseItem();
    await resolveSuspenseItem(server, id, {
      action: 'assign',
      profileId: holder.profileId,
    });
    await server.receiveNotification([batch]);
    expect(await getBalance()).toBe('50.00');
  });

  test('is held whole if the payments do not add up to it', async () => {
    const { batch } = await prepareBatch();
    await server.receiveStatement([{ ...batch, amount: '49.00' }]);
    expect(await server.getLatestSuspenseItem()).toMatchObject({
      amount: '49.00',
      reason: 'missing_details',
    });
  });
});

describe('a recall', () => {
  test('takes the deposit back', async () => {
    const { holder, credit } = await prepareCredit();
    await server.receiveStatement([credit, buildRecall(credit)]);
    expect(await fetchTransactions(holder)).toMatchObject([
      { status: 'reversed', failureReason: 'recalled' },
    ]);
  });

  test('takes back a deposit of the same file', async () => {
    const { holder, credit } = await prepareCredit();
    await server.receiveNotification([credit, buildRecall(credit)]);
    expect(await fetchTransactions(holder)).toMatchObject([
      { status: 'reversed' },
    ]);
  });

  test('takes held money out of suspense', async () => {
    const { credit } = await prepareCredit();
    await server.receiveStatement([
      { ...credit, remittance: 'rent' },
      buildRecall(credit),
    ]);
    expect((await server.getLatestSuspenseItem()).status).toBe('recalled');
  });

  test('that fits two deposits is held', async () => {
    const { credit } = await prepareCredit();
    const file = await server.receiveStatement([
      credit,
      { ...credit, bankReference: randomUUID() },
      buildRecall(credit),
    ]);
    expect(file.result.outcomeCounts).toEqual({ credited: 2, held: 1 });
  });

  test('of a recalled deposit is held', async () => {
    const { credit } = await prepareCredit();
    const file = await server.receiveStatement([
      credit,
      buildRecall(credit),
      buildRecall(credit),
    ]);
    expect(file.result.outcomeCounts).toEqual({
      credited: 1,
      recalled: 1,
      held: 1,
    });
  });
});

test('returned suspense money is paid by a batch and completed by its debit', async () => {
  const { credit } = await prepareCredit();
  await server.receiveStatement([{ ...credit, remittance: 'rent' }]);
  const { id } = await server.getLatestSuspenseItem();
  await resolveSuspenseItem(server, id, { action: 'return' });
  await server.sendPayouts();
  const [, endToEndId] = /<EndToEndId>(\w+)</.exec(
    server.bank.receivedFiles.at(-1),
  );
  await server.receiveStatement([
    { amount: '-25.00', bankReference: randomUUID(), endToEndId },
  ]);
  await server.runJobs({ includeDelayed: true });
  expect(await server.getLatestSuspenseItem()).toMatchObject({
    id,
    status: 'returned',
  });
});

describe('a closing balance', () => {
  test('is stored by date', async () => {
    await server.receiveStatement([], {
      date: '2027-02-01',
      closingBalance: '-12.50',
    });
    expect(
      await database
        .selectFrom('sepaBalances')
        .select('amount')
        .where('date', '=', '2027-02-01')
        .execute(),
    ).toEqual([{ amount: '-12.50' }]);
  });

  test('that the entries do not lead to needs a review', async () => {
    const { credit } = await prepareCredit();
    const file = await server.receiveStatement([credit], {
      openingBalance: '100.00',
      closingBalance: '130.00',
    });
    expect(file.problem).toContain('do not add up');
  });
});
