import { randomUUID } from 'node:crypto';
import { Trx } from 'tronweb';
import { beforeEach, describe, expect, test } from 'vitest';
import { deriveChainAddress } from '../../../../../dev/sandbox/accountNumbers';
import {
  createChainTestServer,
  type ChainTestServer,
} from '../../../../../test/server/chains/createChainTestServer';
import {
  buildSuccessInfo,
  buildTransferInfo,
  startFakeTronNode,
  type FakeTronNode,
} from '../../../../../test/server/chains/startFakeTronNode';
import { describePayoutRail } from '../../../../../test/server/describePayoutRail';
import {
  fetchTransactions,
  fetchWallets,
} from '../../../../../test/server/moneyRequests';

const EXTERNAL_ADDRESS = deriveChainAddress('TRC20', 'external');
const PAYOUT = {
  currency: 'USDT',
  amount: '20.000000',
  payee: {
    kind: 'crypto',
    name: 'Marta Ejemplo',
    accountRef: EXTERNAL_ADDRESS,
    taxId: null,
  },
};
/** A transaction's two minutes, at three seconds a block. */
const LIFETIME_BLOCK_COUNT = 40;

let node: FakeTronNode;
let server: ChainTestServer;
beforeEach(async () => {
  node = await startFakeTronNode();
  server = await createChainTestServer('TRC20', node.environment);
  node.usdtBalances.set(server.hotWalletAddress, 100_000_000n);
  node.trxBalances.set(server.hotWalletAddress, 500_000_000);
  return node.stop;
});

function buildOutOfEnergyInfo({ txID }) {
  return { id: txID, result: 'FAILED', receipt: { result: 'OUT_OF_ENERGY' } };
}

async function solidifyAndSync() {
  node.solidifyBlocks();
  await server.syncChain();
}

async function settleLastTransaction(buildInfo = buildSuccessInfo) {
  node.mineBlock(buildInfo(node.listTransactions().at(-1)));
  await solidifyAndSync();
}

async function mineDeposit(units) {
  const holder = await server.createDepositor();
  node.usdtBalances.set(holder.address, units);
  node.mineBlock(
    buildTransferInfo('d'.repeat(64), EXTERNAL_ADDRESS, holder.address, units),
  );
  return holder;
}

describePayoutRail('The TRC-20 adapter', {
  rail: {
    submit: payout => server.payoutRail.submit(payout),
    enquire: payoutId => server.payoutRail.enquire(payoutId),
  },
  payout: PAYOUT,
  async settle(_, status) {
    await server.syncChain();
    await settleLastTransaction(
      status === 'failed' ? buildOutOfEnergyInfo : buildSuccessInfo,
    );
  },
  async countOrders() {
    await server.syncChain();
    return node.listTransactions().length;
  },
});

describe('a deposit', () => {
  test('is pending until its block is solid', async () => {
    const holder = await mineDeposit(12_500_000n);
    await server.syncChain();
    expect(await fetchTransactions(holder)).toMatchObject([
      { status: 'pending', counterparty: EXTERNAL_ADDRESS },
    ]);
    await solidifyAndSync();
    expect((await fetchWallets(holder)).USDT.balance).toBe('12.500000');
  });

  test('is not skipped when the node answers its block with an empty list', async () => {
    const holder = await mineDeposit(12_500_000n);
    node.replyOverrides.set('gettransactioninfobyblocknum', []);
    await expect(solidifyAndSync()).rejects.toThrow('no receipts for block 2');
    node.replyOverrides.clear();
    await server.syncChain();
    expect((await fetchWallets(holder)).USDT.balance).toBe('12.500000');
  });

  test('is swept with the key of its address, after the address is sent TRX', async () => {
    const holder = await mineDeposit(900_000_000n);
    await solidifyAndSync();
    await server.syncChain();
    await server.syncChain();
    const [gasTransfer] = node.listTransactions();
    node.trxBalances.set(
      holder.address,
      gasTransfer.raw_data.contract[0].parameter.value.amount,
    );
    await settleLastTransaction();

    const [, sweep] = node.listTransactions();
    expect(Trx.ecRecover(gasTransfer)).toBe(server.hotWalletAddress);
    expect(Trx.ecRecover(sweep)).toBe(holder.address);
    expect(buildSuccessInfo(sweep)).toEqual(
      buildTransferInfo(
        sweep.txID,
        holder.address,
        server.hotWalletAddress,
        900_000_000n,
      ),
    );
  });
});

describe('a broadcast withdrawal', () => {
  let withdrawal;
  beforeEach(async () => {
    withdrawal = await server.queueWithdrawal('20');
    await server.syncChain();
  });

  test('completes with the id of its solid transaction', async () => {
    await settleLastTransaction();
    const [{ txID }] = node.listTransactions();
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      status: 'completed',
      externalRef: txID,
    });
  });

  test('is not signed again while only our clock and the latest block are past its expiry', async () => {
    server.clock.advance({ hours: 1 });
    node.mineEmptyBlocks(LIFETIME_BLOCK_COUNT);
    node.solidifyBlocks();
    node.mineEmptyBlocks(19);
    await server.syncChain();
    expect(node.listTransactions()).toHaveLength(1);
  });

  test('is signed again once the solid chain has passed its expiry without it', async () => {
    node.mineEmptyBlocks(LIFETIME_BLOCK_COUNT + 1);
    await solidifyAndSync();
    await settleLastTransaction();
    const [, { txID }] = node.listTransactions();
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      status: 'completed',
      externalRef: txID,
    });
  });

  test('is not signed again when it is in a solid block but the lookup by id misses it', async () => {
    node.mineBlock(buildSuccessInfo(node.listTransactions()[0]));
    node.mineEmptyBlocks(LIFETIME_BLOCK_COUNT);
    node.replyOverrides.set('gettransactioninfobyid', {});
    await solidifyAndSync();
    expect(node.listTransactions()).toHaveLength(1);
  });

  test('is not signed again when the lookup by id answers with an error', async () => {
    node.mineEmptyBlocks(LIFETIME_BLOCK_COUNT + 1);
    node.replyOverrides.set('gettransactioninfobyid', {
      Error: 'Rate limit exceeded',
    });
    await solidifyAndSync();
    expect(node.listTransactions()).toHaveLength(1);
  });

  test('is not signed again by a restored database, however far behind its cursor is', async () => {
    await server.deleteAttempts();
    node.mineEmptyBlocks(120);
    node.mineBlock(buildSuccessInfo(node.listTransactions()[0]));
    await solidifyAndSync();
    await server.syncChain();
    expect(node.listTransactions()).toHaveLength(1);
    expect(await server.listOpenAlerts()).toMatchObject([
      {
        details: {
          kind: 'unknown_transfer',
          recipient: withdrawal.payeeAddress,
        },
      },
    ]);
  });
});

test('sends two transactions for two equal payouts', async () => {
  await server.payoutRail.submit({ ...PAYOUT, id: randomUUID() });
  await server.payoutRail.submit({ ...PAYOUT, id: randomUUID() });
  await server.syncChain();
  server.clock.advance({ seconds: 1 });
  await server.syncChain();
  expect(node.listTransactions()).toHaveLength(2);
});

test('keeps the hold when the node refuses a broadcast', async () => {
  const withdrawal = await server.queueWithdrawal('20');
  node.replyOverrides.set('broadcasttransaction', { code: 'SERVER_BUSY' });
  await server.syncChain();
  expect(await withdrawal.fetchTransaction()).toMatchObject({
    status: 'pending',
  });
});

test('signs nothing while the fee is above the cap', async () => {
  server.context.settings.TRC20_MAX_FEE_TRX = 5;
  await server.queueWithdrawal('20');
  await server.syncChain();
  expect(node.listTransactions()).toEqual([]);
});

test('fails a payout of a token that TRON does not carry', async () => {
  const result = await server.payoutRail.submit({
    ...PAYOUT,
    id: randomUUID(),
    currency: 'USDC',
  });
  expect(result).toEqual({ status: 'failed', reason: 'rejected_by_rail' });
});
