import { correctionRoutes } from '@orilla/contract/staff/corrections';
import { overviewRoutes } from '@orilla/contract/staff/overview';
import { reconciliationRoutes } from '@orilla/contract/staff/reconciliation';
import { beforeEach, expect, test, vi } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { requestAndApprove } from '../../../test/server/requestAndApprove';
import { completeDeposit } from '../incoming/deposits';

const listBalances = vi.fn();

let server;
let staff;
beforeEach(async () => {
  server = await createTestServer({
    rails: { balances: { AR: { listBalances } } },
  });
  staff = await server.createStaff();
  const { profileId } = await server.createHolder();
  await completeDeposit(server.context, {
    rail: 'AR',
    key: 'deposit',
    profileId,
    currency: 'ARS',
    amount: '100',
  });
  return server.close;
});

function reconcileWithBalance(amount) {
  listBalances.mockResolvedValue([{ currency: 'ARS', amount }]);
  return staff.request(reconciliationRoutes.createReconciliation);
}

test.each([
  ['100', 'matched', '0.00'],
  ['99.99', 'different', '-0.01'],
])('a rail balance of %s is %s', async (amount, status, difference) => {
  const { railLines } = await reconcileWithBalance(amount);
  expect(railLines).toMatchObject([
    { rail: 'AR', bookBalance: '100.00', status, difference },
  ]);
});

test('a shortfall is reported and counted on the front page', async () => {
  const { coverage } = await reconcileWithBalance('70');
  expect(coverage).toContainEqual({
    currency: 'ARS',
    owedAmount: '100.00',
    heldAmount: '70.00',
    surplus: '-30.00',
  });
  expect(await staff.request(overviewRoutes.getAttentionCounts)).toMatchObject({
    shortfalls: 1,
    reconciliationProblems: 1,
  });
});

test('a rail that does not answer is unavailable, not matched', async () => {
  listBalances.mockRejectedValue(new Error('Timeout'));
  const { railLines } = await staff.request(
    reconciliationRoutes.createReconciliation,
  );
  expect(railLines).toMatchObject([
    { status: 'unavailable', railBalance: null },
  ]);
});

test("booking the operator's own funding makes the rail match", async () => {
  await requestAndApprove(server, correctionRoutes.correctRail, {
    body: {
      rail: 'AR',
      currency: 'ARS',
      direction: 'increase',
      amount: '900',
      evidence: 'Funding',
    },
  });
  const { railLines } = await reconcileWithBalance('1000');
  expect(railLines).toMatchObject([{ status: 'matched' }]);
});

test('a balance that was changed outside the ledger fails the ledger check', async () => {
  await server.context.pool.query(
    "update wallets set balance = 1 where currency = 'PEN'",
  );
  expect((await reconcileWithBalance('100')).ledgerDiscrepancyCount).toBe(1);
});
