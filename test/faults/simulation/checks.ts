import { Decimal } from '@orilla/contract/amount';
import { expect } from 'vitest';
import { verifyLedger } from '../../../server/src/ledger/verifyLedger';
import { fetchWallets } from '../../server/moneyRequests';
import { formatUnits } from '../minorUnits';
import type { Simulation } from './createSimulation';

export async function checkWallets({ holders }: Simulation) {
  for (const holder of holders) {
    const expectedWallets = Object.entries(holder.wallets).map(
      ([currency, { balance, held }]) => [
        currency,
        {
          balance: formatUnits(balance, currency),
          heldAmount: formatUnits(held, currency),
        },
      ],
    );
    expect(
      await fetchWallets(holder),
      'Wallets differ from the model',
    ).toMatchObject(Object.fromEntries(expectedWallets));
  }
}

/** Call it when nothing is pending: the rail has then paid each completed payment, and no other. */
export async function checkSettledLedger({
  server,
  rail,
  payments,
}: Simulation) {
  const { database } = server.context;
  const listPaid = records =>
    records
      .filter(({ status }) => status === 'completed')
      .map(
        ({ id, currency, amount }) =>
          `${id} ${new Decimal(amount)} ${currency}`,
      )
      .sort();
  const expectedPayments = [...payments.values()].map(payment => ({
    ...payment,
    amount: formatUnits(payment.amount, payment.currency),
  }));
  const storedPayments = await database
    .selectFrom('outgoingPayments')
    .innerJoin('transactions', 'transactions.id', 'outgoingPayments.id')
    .select(['transactions.id', 'status'])
    .orderBy('transactions.id')
    .execute();

  expect(listPaid([...rail.orders.values()])).toEqual(
    listPaid(expectedPayments),
  );
  expect(storedPayments).toEqual(
    expectedPayments.map(({ id, status }) => ({ id, status })),
  );
  expect(await verifyLedger(database)).toEqual([]);
}
