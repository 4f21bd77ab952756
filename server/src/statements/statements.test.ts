import { CURRENCIES } from '@orilla/contract/currency';
import {
  MAX_PDF_LINE_COUNT,
  type StatementQuery,
} from '@orilla/contract/statements';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import type { TestHolder } from '../../../test/server/createTestHolder';
import {
  fetchWallets,
  requestExchange,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { seedDeposits } from '../../../test/server/seedDeposits';
import {
  buildStatementUrl,
  downloadFile,
  receiveDeposit,
} from '../../../test/server/statementRequests';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';
import { setPrices } from '../rates/setPrices';
import { openStatement } from './openStatement';
import { streamCsv } from './streamCsv';

const server = await createMoneyTestServer();
const { context, clock } = server;

async function fetchCsv(holder: TestHolder, query?: Partial<StatementQuery>) {
  const url = buildStatementUrl('csv', query);
  return (await downloadFile(server, holder, url)).body;
}

/** For files with no quoted comma. */
async function fetchRows(holder: TestHolder, query?: Partial<StatementQuery>) {
  const [, ...lines] = (await fetchCsv(holder, query)).trim().split('\r\n');
  return lines.map(line => {
    const [date, type, description, , currency, amount, balance, euroValue] =
      line.split(',');
    return { date, type, description, currency, amount, balance, euroValue };
  });
}

test('every closing balance equals its wallet to the last digit', async () => {
  const holder = await server.createHolder({
    balances: { EUR: '1000.01', USDC: '99999999999.999999' },
  });
  for (const to of ['ARS', 'PEN', 'USDT', 'USDC'] as const) {
    await requestExchange(holder, { from: 'EUR', to, fromAmount: '33.37' });
  }
  await requestExchange(holder, {
    from: 'ARS',
    to: 'USDT',
    fromAmount: '777.77',
  });

  const rows = await fetchRows(holder);

  const wallets = await fetchWallets(holder);
  expect(rows.filter(row => row.type === 'Closing balance')).toMatchObject(
    CURRENCIES.map(currency => ({
      currency,
      balance: wallets[currency].balance,
    })),
  );
});

test("a period runs from midnight to midnight in the holder's time zone", async () => {
  const holder = await server.createHolder();
  for (const [time, amount] of [
    ['2040-03-01T04:59:59.999Z', '1'],
    ['2040-03-01T05:00:00.000Z', '20'],
    ['2040-04-01T04:59:59.999Z', '300'],
    ['2040-04-01T05:00:00.000Z', '4000'],
  ] as const) {
    clock.set(time);
    await receiveDeposit(server, holder, { amount });
  }

  const rows = await fetchRows(holder, {
    from: '2040-03-01',
    to: '2040-03-31',
    timeZone: 'America/Lima',
  });

  expect(rows).toMatchObject([
    { date: '2040-03-01', type: 'Opening balance', balance: '1.00' },
    { date: '2040-03-01 00:00:00', amount: '20.00', balance: '21.00' },
    { date: '2040-03-31 23:59:59', amount: '300.00', balance: '321.00' },
    { date: '2040-03-31', type: 'Closing balance', balance: '321.00' },
  ]);
});

test('a pending payment is not on the statement', async () => {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  await requestWithdrawal(holder, '30', 'EUR');

  expect(await fetchRows(holder)).toMatchObject([
    { type: 'Opening balance' },
    { type: 'Deposit' },
    { type: 'Closing balance', balance: '100.00' },
  ]);
});

test('a returned payment has a line for the debit and one for the return', async () => {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(holder, '30', 'EUR');
  await settleOutgoingPayment(context, id, {
    status: 'reversed',
    reason: 'account_closed',
  });

  const rows = await fetchRows(holder, { locale: 'es' });

  expect(rows.slice(2)).toMatchObject([
    { type: 'Retiro', amount: '-30.00', balance: '70.00' },
    { type: 'Retiro (devolución)', amount: '30.00', balance: '100.00' },
    { type: 'Saldo final', balance: '100.00' },
  ]);
});

test('a line keeps the euro value that it had when it was booked', async () => {
  const holder = await server.createHolder({ balances: { ARS: '3000' } });
  clock.advance({ days: 1 });
  await setPrices(context, { ARS: '2000' });
  await receiveDeposit(server, holder, { currency: 'ARS', amount: '3000' });

  const rows = await fetchRows(holder, { currency: 'ARS' });

  expect(rows.map(row => row.euroValue)).toEqual(['', '2.00', '1.50', '']);
});

test.each([
  ['=1+1', "'=1+1"],
  [' +54 11', "'+54 11"],
  ['-2', "'-2"],
  ['\t@SUM(A1)', "'@SUM(A1)"],
  ['Ana;=1+1', "Ana;'=1+1"],
  ['Pérez, "Ana"', '"Pérez, ""Ana"""'],
])('the name %j stays text in CSV', async (counterparty, expected) => {
  const holder = await server.createHolder();
  await receiveDeposit(server, holder, { amount: '1', counterparty });

  expect(await fetchCsv(holder)).toContain(`,Deposit,${expected},`);
});

test('a statement too long for a PDF is complete as CSV', async () => {
  const holder = await server.createHolder();
  await seedDeposits(context, holder.profileId, MAX_PDF_LINE_COUNT + 1);

  const pdfResponse = await downloadFile(
    server,
    holder,
    buildStatementUrl('pdf'),
  );
  const rows = await fetchRows(holder);

  expect(pdfResponse.json().code).toBe('statement_too_long');
  expect(rows).toHaveLength(MAX_PDF_LINE_COUNT + 3);
  expect(rows.at(-1)?.balance).toBe((await fetchWallets(holder)).EUR.balance);
});

test('a CSV that waits for its client holds no database connection', async () => {
  const { profileId } = await server.createHolder();
  await seedDeposits(context, profileId, 1200);
  const statement = await openStatement(context, profileId, {
    from: '2020-01-01',
    to: '2999-12-31',
    timeZone: 'UTC',
    locale: 'en',
  });

  const busyCounts = new Set<number>();
  const chunks = streamCsv(context.database, statement);
  while (!(await chunks.next()).done) {
    busyCounts.add(context.pool.totalCount - context.pool.idleCount);
  }

  expect(busyCounts).toEqual(new Set([0]));
});

test.each([
  { from: '2026-02-01', to: '2026-01-31' },
  { from: '2026-02-30' },
  { from: '2998-01-01' },
  { from: '0000-01-01' },
  { timeZone: 'Europe/Nowhere' },
])('%j is refused', async query => {
  const holder = await server.createHolder();

  const response = await downloadFile(
    server,
    holder,
    buildStatementUrl('csv', query),
  );

  expect(response.json().code).toBe('invalid_request');
});
