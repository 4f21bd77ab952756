import { ERC20_CONTRACTS } from '@orilla/contract/accounts/evm';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  createChainTestServer,
  type ChainTestServer,
} from '../../../../../test/server/chains/createChainTestServer';
import {
  startAnvil,
  TEST_TOKEN_ABI,
} from '../../../../../test/server/chains/startAnvil';
import {
  fetchTransactions,
  fetchWallets,
} from '../../../../../test/server/moneyRequests';
import { startChainPollingJob } from '../feature';
import { getChainHoldings } from '../getChainHoldings';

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
});

async function finalizeAndSync() {
  await anvil.finalizeBlocks();
  await server.syncChain();
}

async function fetchBalance(currency = 'USDT') {
  return (await fetchWallets(holder))[currency].balance;
}

async function createPendingDeposit(amount) {
  const hash = await anvil.sendTokens(holder.address, 'USDT', amount);
  await anvil.mineBlock();
  await server.syncChain();
  return hash;
}

function listSuspenseItems() {
  return server.context.database
    .selectFrom('suspenseItems')
    .selectAll()
    .execute();
}

/** Makes the node refuse `eth_getLogs` for more than `maxBlockCount` blocks. */
function limitLogRange(maxBlockCount) {
  const realFetch = globalThis.fetch;
  const spy = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, init) => {
      const { id, method, params } = JSON.parse(init.body);
      if (
        method === 'eth_getLogs' &&
        params[0].toBlock - params[0].fromBlock >= maxBlockCount
      ) {
        return Response.json({
          id,
          error: { code: -32005, message: 'Range too large' },
        });
      }
      return realFetch(url, init);
    });
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('shows a mined deposit as pending and credits nothing', async () => {
  const hash = await createPendingDeposit('25.5');
  expect(await fetchTransactions(holder)).toMatchObject([
    { status: 'pending', amount: '25.500000', externalRef: hash },
  ]);
  expect(await fetchBalance()).toBe('0.000000');
});

test('completes a pending deposit when its block is final', async () => {
  await createPendingDeposit('25.5');
  await finalizeAndSync();
  expect(await fetchTransactions(holder)).toMatchObject([
    { status: 'completed' },
  ]);
  expect(await fetchBalance()).toBe('25.500000');
});

test('the scheduled poll credits a deposit that it never saw as pending', async () => {
  await anvil.sendTokens(holder.address, 'USDC', '0.000001');
  await anvil.finalizeBlocks();
  await server.runJob(startChainPollingJob, {});
  await server.runJobs();
  expect(await fetchBalance('USDC')).toBe('0.000001');
});

test('never credits a deposit that a reorganisation removes', async () => {
  await createPendingDeposit('40');
  await anvil.reorganizeBlocks(1);
  await finalizeAndSync();
  expect(await fetchTransactions(holder)).toMatchObject([
    { status: 'failed', failureReason: 'dropped_by_network' },
  ]);
  expect(await fetchBalance()).toBe('0.000000');
});

test.each([
  ['while it is pending', anvil.mineBlock],
  ['after it was dropped', finalizeAndSync],
])('credits once a deposit that is mined again %s', async (_, advanceChain) => {
  const hash = await createPendingDeposit('40');
  const serializedTransaction = await anvil.client.request({
    method: 'eth_getRawTransactionByHash',
    params: [hash],
  });
  await anvil.reorganizeBlocks(1);
  await advanceChain();
  await anvil.client.sendRawTransaction({ serializedTransaction });
  await anvil.mineBlock();
  await server.syncChain();
  await finalizeAndSync();

  expect(await fetchTransactions(holder)).toMatchObject([
    { status: 'completed', externalRef: hash },
  ]);
  expect(await fetchBalance()).toBe('40.000000');
});

test('credits each of several equal transfers in one transaction', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '5', '5', '5');
  await finalizeAndSync();
  expect(await fetchBalance()).toBe('15.000000');
});

test('counts a deposit once when two workers scan its block', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '5');
  await anvil.finalizeBlocks();
  await Promise.all([server.syncChain(), server.syncChain()]);
  const [usdtHolding] = await getChainHoldings(server.context, 'ERC20');
  expect(await fetchBalance()).toBe('5.000000');
  expect(usdtHolding.unsweptBalance).toBe('5.000000');
});

test('ignores a zero-value transfer that a third party sends from the hot wallet', async () => {
  await anvil.client.writeContract({
    address: ERC20_CONTRACTS.USDT,
    abi: TEST_TOKEN_ABI,
    functionName: 'transferFrom',
    args: [server.hotWalletAddress, holder.address, 0n],
  });
  await finalizeAndSync();
  expect(await fetchTransactions(holder)).toEqual([]);
  expect(await server.listOpenAlerts()).toEqual([]);
});

test('ignores a copy of the token at another address', async () => {
  const address = `0x${'12'.repeat(20)}`;
  const bytecode = await anvil.client.getCode({
    address: ERC20_CONTRACTS.USDT,
  });
  await anvil.client.setCode({ address, bytecode });
  await anvil.client.writeContract({
    address,
    abi: TEST_TOKEN_ABI,
    functionName: 'mint',
    args: [holder.address, [5_000_000n]],
  });
  await finalizeAndSync();
  expect(await fetchTransactions(holder)).toEqual([]);
});

test('holds money for an address without a holder in suspense', async () => {
  await server.context.database
    .updateTable('depositAddresses')
    .set({ profileId: null })
    .execute();
  const hash = await createPendingDeposit('12');
  await finalizeAndSync();
  expect(await listSuspenseItems()).toMatchObject([
    { rail: 'ERC20', amount: '12.00000000', externalRef: hash },
  ]);
});

test('holds money sent to the hot wallet in suspense, except dust', async () => {
  await anvil.sendTokens(server.hotWalletAddress, 'USDT', '30', '0.001');
  await finalizeAndSync();
  expect(await listSuspenseItems()).toMatchObject([{ amount: '30.00000000' }]);
});

test('halves the range until the node accepts it', async () => {
  for (const amount of ['1', '2', '4', '8', '16']) {
    await anvil.sendTokens(holder.address, 'USDT', amount);
    await anvil.mineBlock();
  }
  limitLogRange(2);
  await finalizeAndSync();
  expect(await fetchBalance()).toBe('31.000000');
});

test('skips no block that the node failed to serve, and polls again', async () => {
  await anvil.sendTokens(holder.address, 'USDT', '7');
  await anvil.finalizeBlocks();
  const limit = limitLogRange(0);
  await server.runJob(startChainPollingJob, {});
  await server.runJobs();
  limit.mockRestore();
  await server.advanceTime({
    seconds: server.context.settings.CHAIN_POLL_SECONDS,
  });
  await server.runJobs();
  expect(await fetchBalance()).toBe('7.000000');
});

test("logs a node's error without the node's address", async () => {
  limitLogRange(0);
  await server.runJob(startChainPollingJob, {});
  await server.runJobs();
  const log = server.logLines.join('');
  expect(log).toContain('Range too large');
  expect(log).not.toContain(server.context.settings.ERC20_NODE_URL);
});

test('refuses a node of another chain', async () => {
  server.context.settings.ERC20_CHAIN_ID = 1;
  await expect(server.syncChain()).rejects.toThrow('ERC20_CHAIN_ID is 1');
});
