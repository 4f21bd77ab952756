import { expect, test } from 'vitest';
import {
  buildNotification,
  buildStatusReport,
} from '../../../../dev/bankMessages';
import { createSepaTestServer } from '../../../../test/server/createSepaTestServer';
import { requestWithdrawal } from '../../../../test/server/moneyRequests';
import { findOrders } from '../../../../test/server/paymentFiles';
import { COLLECTION_ACCOUNT } from '../../../../test/server/railFixtures';
import { sepaBalanceRail } from './sepaBalanceRail';

const server = await createSepaTestServer();

test('reports after a statement count once, until the next statement includes them', async () => {
  await server.receiveStatement([], {
    date: '2027-01-04',
    closingBalance: '1000.00',
  });
  const credit = { amount: '25.00', bankReference: 'CREDIT' };
  await server.receiveFile(
    buildNotification({
      id: 'NOTIFICATION',
      iban: COLLECTION_ACCOUNT.iban,
      date: '2027-01-05',
      entries: [credit],
    }),
  );
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(holder, '40', 'EUR');
  await server.sendPayouts();
  const [{ messageId, endToEndId }] = findOrders(server.bank.receivedFiles, id);
  await server.receiveFile(
    buildStatusReport({ originalMessageId: messageId, code: 'ACSC' }),
  );
  expect(await sepaBalanceRail.listBalances(server.context)).toEqual([
    { currency: 'EUR', amount: '985.00', statementDate: '2027-01-04' },
  ]);

  await server.receiveStatement(
    [credit, { amount: '-40.00', bankReference: 'DEBIT', endToEndId }],
    { date: '2027-01-05', closingBalance: '985.00' },
  );
  expect(await sepaBalanceRail.listBalances(server.context)).toEqual([
    { currency: 'EUR', amount: '985.00', statementDate: '2027-01-05' },
  ]);
});
