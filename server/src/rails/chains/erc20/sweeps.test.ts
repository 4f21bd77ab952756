import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createChainTestServer,
  type ChainTestServer,
} from '../../../../../test/server/chains/createChainTestServer';
import { startAnvil } from '../../../../../test/server/chains/startAnvil';
import { fetchTransactions } from '../../../../../test/server/moneyRequests';
import { getChainHoldings } from '../getChainHoldings';

/** A sweep is queued, asks for gas, is sent gas, is signed and becomes final. */
const PASSES_PER_SWEEP = 5;

const anvil = await startAnvil();
afterAll(anvil.stop);

let server: ChainTestServer;
let holder;
beforeEach(async () => {
  server = await createChainTestServer(
    'ERC20',
    await anvil.createEnvironment(),
  );
  holder = await server.createDepositor();
  await anvil.setEtherBalance(server.hotWalletAddress, '1');
  await anvil.setBaseFee('1');
});

async function runPasses(passCount = PASSES_PER_SWEEP) {
  for (let count = 0; count < passCount; count++) {
    await anvil.finalizeBlocks();
    await server.syncChain();
  }
}

function getHotWalletUnits(currency = 'USDT') {
  return anvil.getTokenUnits(server.hotWalletAddress, currency);
}

function countGasTransfers() {
  return anvil.client.getTransactionCount({
    address: server.hotWalletAddress,
    blockTag: 'pending',
  });
}

test('sends gas to a deposit address once, then sweeps it', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '500');
  await runPasses();
  expect(await getHotWalletUnits()).toBe(500_000_000n);
  expect(await countGasTransfers()).toBe(1);
});

test('sends no more gas while the first gas transfer is unmined', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '500');
  await runPasses(3);
  await server.syncChain();
  await server.syncChain();
  expect(await countGasTransfers()).toBe(1);
});

test('treats a sweep as neither new money nor an unknown transfer', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '500');
  await runPasses();
  const { database } = server.context;
  expect(await fetchTransactions(holder)).toHaveLength(1);
  expect(
    await database.selectFrom('suspenseItems').selectAll().execute(),
  ).toEqual([]);
  expect(await server.listOpenAlerts()).toEqual([]);
});

test('sweeps small deposits only when together they are worth the fee', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '5');
  await runPasses();
  expect(await countGasTransfers()).toBe(0);
  await anvil.sendTokens(holder.address, 'USDT', '495');
  await runPasses();
  expect(await getHotWalletUnits()).toBe(500_000_000n);
});

test('sends no gas for a queued sweep after fees have risen', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '500');
  await runPasses(1);
  await anvil.setBaseFee('20');
  await server.syncChain();
  await server.syncChain();
  expect(await countGasTransfers()).toBe(0);
});

test('sweeps both tokens from one address', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '500');
  await anvil.sendTokens(holder.address, 'USDC', '400');
  await runPasses(2 * PASSES_PER_SWEEP);
  expect(await getHotWalletUnits('USDT')).toBe(500_000_000n);
  expect(await getHotWalletUnits('USDC')).toBe(400_000_000n);
});

test('reports what is held after deposits, a sweep and a withdrawal', async () => {
  const otherHolder = await server.createDepositor();
  await anvil.sendTokens(holder.address, 'USDT', '500');
  await anvil.sendTokens(otherHolder.address, 'USDT', '3');
  await server.queueWithdrawal('20');
  await runPasses(PASSES_PER_SWEEP + 1);
  expect(await getChainHoldings(server.context, 'ERC20')).toMatchObject([
    {
      currency: 'USDT',
      hotWalletBalance: '480.000000',
      unsweptBalance: '3.000000',
      totalBalance: '483.000000',
    },
    { currency: 'USDC', totalBalance: '0.000000' },
  ]);
});
