import { privateKeyToAccount } from 'viem/accounts';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createChainTestServer,
  type ChainTestServer,
} from '../../../../../test/server/chains/createChainTestServer';
import { startAnvil } from '../../../../../test/server/chains/startAnvil';
import { withTransaction } from '../../../database/withTransaction';
import { prepareChainsAfterRestore } from '../prepareChainsAfterRestore';
import { resolveAlert } from '../resolveAlert';

const anvil = await startAnvil();
afterAll(anvil.stop);

let server: ChainTestServer;
beforeEach(async () => {
  server = await createChainTestServer(
    'ERC20',
    await anvil.createEnvironment(),
  );
  await anvil.setEtherBalance(server.hotWalletAddress, '1');
  await anvil.sendTokens(server.hotWalletAddress, 'USDT', '100');
  await anvil.mineBlock();
});

async function sendAndFinalize() {
  await server.syncChain();
  await anvil.finalizeBlocks();
  await server.syncChain();
}

async function resolveOpenAlert(paidPayoutId?) {
  const [alert] = await server.listOpenAlerts();
  await withTransaction(server.context, transaction =>
    resolveAlert(transaction, alert.id, paidPayoutId),
  );
}

describe('a backup from before a payout was signed', () => {
  let withdrawal;
  beforeEach(async () => {
    withdrawal = await server.queueWithdrawal('20');
    await server.syncChain();
    await server.deleteAttempts();
  });

  test.each([
    ['pooled', 'unknown_nonce', async () => {}],
    ['mined', 'unknown_transfer', anvil.mineBlock],
    ['final', 'unknown_transfer', anvil.finalizeBlocks],
  ])(
    'does not sign a %s payout again, and raises %s',
    async (_, kind, advanceChain) => {
      await advanceChain();
      await server.syncChain();
      expect(await server.listOpenAlerts()).toMatchObject([
        { details: { kind } },
      ]);
      await sendAndFinalize();
      expect(await anvil.getTokenUnits(withdrawal.payeeAddress, 'USDT')).toBe(
        20_000_000n,
      );
    },
  );

  test('refuses to close the alert without naming the payout', async () => {
    await anvil.finalizeBlocks();
    await server.syncChain();
    await expect(resolveOpenAlert()).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('completes the payout that the alert is resolved with', async () => {
    await anvil.finalizeBlocks();
    await server.syncChain();
    await resolveOpenAlert(withdrawal.id);
    await server.runJobs();
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      status: 'completed',
    });
  });

  test('completes a payout that the backup has not submitted to the rail', async () => {
    await server.context.database.deleteFrom('chainTransfers').execute();
    await anvil.finalizeBlocks();
    await server.syncChain();
    await resolveOpenAlert(withdrawal.id);
    await server.runJobs();
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      status: 'completed',
    });
  });

  test('pays later withdrawals once the transfer and its nonce are accounted for', async () => {
    await anvil.finalizeBlocks();
    const laterWithdrawal = await server.queueWithdrawal('30');
    await server.syncChain();
    await resolveOpenAlert(withdrawal.id);
    await server.syncChain();
    await resolveOpenAlert();
    await sendAndFinalize();
    expect(await laterWithdrawal.fetchTransaction()).toMatchObject({
      status: 'completed',
    });
    expect(await anvil.getTokenUnits(server.hotWalletAddress, 'USDT')).toBe(
      50_000_000n,
    );
  });
});

test('signs a payout again, once the alert is resolved, if another transaction took its nonce', async () => {
  const withdrawal = await server.queueWithdrawal('20');
  await server.syncChain(() => ({ broadcastTransaction: async () => {} }));
  const { keys } = server.context.rails.chains.ERC20;
  const account = privateKeyToAccount(`0x${keys.derivePrivateKey(null)}`);
  await anvil.client.sendTransaction({ account, to: account.address });
  await sendAndFinalize();
  await resolveOpenAlert();
  await sendAndFinalize();
  expect(await anvil.getTokenUnits(withdrawal.payeeAddress, 'USDT')).toBe(
    20_000_000n,
  );
});

describe('prepareChainsAfterRestore', () => {
  async function loseAddress() {
    const { address } = await server.createDepositor();
    await server.context.pool.query(
      'delete from deposit_addresses; alter sequence deposit_address_indexes restart',
    );
    return address;
  }

  test('gives a lost address to no other holder', async () => {
    const lostAddress = await loseAddress();
    await prepareChainsAfterRestore(server.context, 3);
    expect((await server.createDepositor()).address).not.toBe(lostAddress);
  });

  test('holds money sent to a lost address in suspense', async () => {
    await anvil.sendTokens(await loseAddress(), 'USDC', '9');
    await prepareChainsAfterRestore(server.context, 3);
    await sendAndFinalize();
    const items = await server.context.database
      .selectFrom('suspenseItems')
      .select('amount')
      .where('currency', '=', 'USDC')
      .execute();
    expect(items).toEqual([{ amount: '9.00000000' }]);
  });

  test('stops signing until its alert is resolved', async () => {
    const withdrawal = await server.queueWithdrawal('20');
    await prepareChainsAfterRestore(server.context, 0);
    await sendAndFinalize();
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      status: 'pending',
    });
    await resolveOpenAlert();
    await sendAndFinalize();
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      status: 'completed',
    });
  });
});
