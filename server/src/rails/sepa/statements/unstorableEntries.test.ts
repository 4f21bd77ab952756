import { expect, test } from 'vitest';
import { createSepaTestServer } from '../../../../../test/server/createSepaTestServer';
import { fetchWallets } from '../../../../../test/server/moneyRequests';
import { ensureDepositReference } from '../../../deposits/depositReferences';

const server = await createSepaTestServer();

test('a credit that overflows its wallet is reported, and the next one is booked', async () => {
  const holder = await server.createHolder({ balances: { EUR: '1' } });
  const remittance = await ensureDepositReference(
    server.context.database,
    holder.profileId,
  );

  const file = await server.receiveStatement([
    { amount: '999999999999.99', bankReference: 'B1', remittance },
    { amount: '25.00', bankReference: 'B2', remittance },
  ]);

  expect(file.problem).toContain('An entry was not fully booked');
  expect((await fetchWallets(holder)).EUR.balance).toBe('26.00');
});

test('a statement dated in the year 0000 is refused', async () => {
  const file = await server.receiveStatement([{ amount: '25.00' }], {
    date: '0000-01-01',
  });

  expect(file).toMatchObject({
    status: 'refused',
    problem: expect.stringContaining('0000-01-01'),
  });
});
