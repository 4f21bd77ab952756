import { parseGwei } from 'viem';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deriveChainAddress } from '../../../../../dev/sandbox/accountNumbers';
import {
  createChainTestServer,
  type ChainTestServer,
} from '../../../../../test/server/chains/createChainTestServer';
import { startAnvil } from '../../../../../test/server/chains/startAnvil';
import { describePayoutRail } from '../../../../../test/server/describePayoutRail';
import { fetchWallets } from '../../../../../test/server/moneyRequests';
import { settleOutgoingPayment } from '../../../outgoing/settleOutgoingPayment';

const anvil = await startAnvil();
afterAll(anvil.stop);

let server: ChainTestServer;
beforeEach(async () => {
  server = await createChainTestServer(
    'ERC20',
    await anvil.createEnvironment(),
  );
  await anvil.setPaused('USDT', false);
  await anvil.setEtherBalance(server.hotWalletAddress, '1');
  await anvil.setBaseFee('1');
  await anvil.sendTokens(server.hotWalletAddress, 'USDT', '100');
  await anvil.sendTokens(server.hotWalletAddress, 'USDC', '100');
  await anvil.mineBlock();
});

async function sendAndFinalize() {
  await server.syncChain();
  await anvil.finalizeBlocks();
  await server.syncChain();
}

function countUsedNonces() {
  return anvil.client.getTransactionCount({
    address: server.hotWalletAddress,
    blockTag: 'pending',
  });
}

function listAttempts() {
  return server.context.database
    .selectFrom('chainAttempts')
    .selectAll()
    .orderBy('attemptNumber')
    .execute();
}

async function expectPaidOnce(withdrawal, currency = 'USDT') {
  expect(await anvil.getTokenUnits(withdrawal.payeeAddress, currency)).toBe(
    20_000_000n,
  );
  expect((await fetchWallets(withdrawal.holder))[currency]).toMatchObject({
    balance: '980.000000',
    heldAmount: '0.000000',
  });
}

async function expectReleased(withdrawal) {
  expect(await withdrawal.fetchTransaction()).toMatchObject({
    status: 'failed',
    failureReason: 'rejected_by_rail',
  });
  expect((await fetchWallets(withdrawal.holder)).USDT).toMatchObject({
    balance: '1000.000000',
    heldAmount: '0.000000',
  });
}

describePayoutRail('The ERC-20 adapter', {
  rail: {
    submit: payout => server.payoutRail.submit(payout),
    enquire: payoutId => server.payoutRail.enquire(payoutId),
  },
  payout: {
    currency: 'USDT',
    amount: '20.000000',
    payee: {
      kind: 'crypto',
      name: 'Marta Ejemplo',
      accountRef: deriveChainAddress('ERC20', 'payee'),
      taxId: null,
    },
  },
  async settle(_, status) {
    await server.syncChain();
    await anvil.setPaused('USDT', status === 'failed');
    await sendAndFinalize();
    await anvil.setPaused('USDT', false);
  },
  async countOrders() {
    await server.syncChain();
    return countUsedNonces();
  },
});

test.each(['USDT', 'USDC'])('pays a %s withdrawal', async currency => {
  const withdrawal = await server.queueWithdrawal('20', currency);
  await sendAndFinalize();
  await expectPaidOnce(withdrawal, currency);
});

test('keeps a mined withdrawal pending until its block is final', async () => {
  const withdrawal = await server.queueWithdrawal('20');
  await server.syncChain();
  await anvil.mineBlock();
  await server.syncChain();
  expect(await withdrawal.fetchTransaction()).toMatchObject({
    status: 'pending',
  });
});

test('pays each withdrawal once when workers run at the same time', async () => {
  const withdrawals = [];
  for (let count = 0; count < 4; count++) {
    withdrawals.push(await server.queueWithdrawal('20'));
  }
  await Promise.all([
    server.syncChain(),
    server.syncChain(),
    server.syncChain(),
  ]);
  await sendAndFinalize();
  for (const withdrawal of withdrawals) {
    await expectPaidOnce(withdrawal);
  }
  expect(await countUsedNonces()).toBe(4);
});

describe('an interrupted worker', () => {
  const afterSigning = (node, suspendPass) => ({
    async prepareTransaction(order) {
      const prepared = await node.prepareTransaction(order);
      return {
        ...prepared,
        sign: (...args) => prepared.sign(...args).finally(suspendPass),
      };
    },
  });
  const afterRecording = (node, suspendPass) => ({
    broadcastTransaction: serialized =>
      suspendPass().then(() => node.broadcastTransaction(serialized)),
  });
  const afterBroadcasting = (node, suspendPass) => ({
    broadcastTransaction: serialized =>
      node.broadcastTransaction(serialized).finally(suspendPass),
  });
  const INTERRUPTIONS = [
    ['between signing and recording', afterSigning],
    ['between recording and broadcasting', afterRecording],
    ['after broadcasting', afterBroadcasting],
  ];

  /** Runs a pass up to `interruption`. Unless it is resumed, none of its code runs again. */
  function interruptWorker(interruption) {
    return new Promise(onSuspended => {
      const suspendPass = () =>
        new Promise(resume => onSuspended({ resume, pass }));
      const pass = server.syncChain(node => interruption(node, suspendPass));
    });
  }

  test.each(INTERRUPTIONS)(
    'pays once when it is killed %s',
    async (_, interruption) => {
      const withdrawal = await server.queueWithdrawal('20');
      await interruptWorker(interruption);
      await sendAndFinalize();
      await expectPaidOnce(withdrawal);
    },
  );

  test.each(INTERRUPTIONS)(
    'pays once when it stalls %s and resumes after another has paid',
    async (_, interruption) => {
      const withdrawal = await server.queueWithdrawal('20');
      const { resume, pass } = await interruptWorker(interruption);
      await sendAndFinalize();
      resume();
      await pass;
      await sendAndFinalize();
      await expectPaidOnce(withdrawal);
    },
  );
});

test('broadcasts a withdrawal again after a reorganisation removes it', async () => {
  const withdrawal = await server.queueWithdrawal('20');
  await server.syncChain();
  await anvil.mineBlock();
  await server.syncChain();
  await anvil.reorganizeBlocks(1);
  await sendAndFinalize();
  await expectPaidOnce(withdrawal);
});

test.each([
  ['pooled', async () => {}],
  ['mined', anvil.mineBlock],
])(
  'broadcasting a %s transaction again is no error',
  async (_, advanceChain) => {
    await server.queueWithdrawal('20');
    await server.syncChain();
    await advanceChain();
    const [{ serialized }] = await listAttempts();
    const node = await server.context.rails.chains.ERC20.loadNode();
    await expect(
      node.broadcastTransaction(serialized),
    ).resolves.toBeUndefined();
  },
);

test('releases the hold, without signing, when the token refuses the transfer', async () => {
  const withdrawal = await server.queueWithdrawal('20');
  await anvil.setPaused('USDT', true);
  await server.syncChain();
  await expectReleased(withdrawal);
  expect(await countUsedNonces()).toBe(0);
});

test('releases the hold of a reverted transaction only when its block is final', async () => {
  const withdrawal = await server.queueWithdrawal('20');
  await server.syncChain();
  await anvil.setPaused('USDT', true);
  await anvil.mineBlock();
  await server.syncChain();
  expect(await withdrawal.fetchTransaction()).toMatchObject({
    status: 'pending',
  });
  await sendAndFinalize();
  await expectReleased(withdrawal);
});

test('does not sign a queued withdrawal that was failed by hand', async () => {
  const { id } = await server.queueWithdrawal('20');
  await settleOutgoingPayment(server.context, id, {
    status: 'failed',
    reason: 'rejected_by_rail',
  });
  await server.syncChain();
  expect(await listAttempts()).toEqual([]);
});

describe('a hot wallet that is short', () => {
  test('pays the withdrawals that it can cover and keeps the others pending', async () => {
    await server.queueWithdrawal('70');
    const uncovered = await server.queueWithdrawal('70');
    const covered = await server.queueWithdrawal('20');
    await sendAndFinalize();
    await expectPaidOnce(covered);
    expect(await uncovered.fetchTransaction()).toMatchObject({
      status: 'pending',
    });
  });

  test('pays once it has gas again', async () => {
    const withdrawal = await server.queueWithdrawal('20');
    await anvil.setEtherBalance(server.hotWalletAddress, '0');
    await sendAndFinalize();
    expect(await listAttempts()).toEqual([]);
    await anvil.setEtherBalance(server.hotWalletAddress, '1');
    await sendAndFinalize();
    await expectPaidOnce(withdrawal);
  });
});

describe('gas prices', () => {
  async function createUnderpricedWithdrawal(baseFeeGwei) {
    const withdrawal = await server.queueWithdrawal('20');
    await server.syncChain();
    await anvil.setBaseFee(baseFeeGwei);
    server.clock.advance({ minutes: 3 });
    await server.syncChain();
    return withdrawal;
  }

  test('replaces a transaction that the base fee has outpriced', async () => {
    const withdrawal = await createUnderpricedWithdrawal('40');
    await sendAndFinalize();
    const [, replacement] = await listAttempts();
    await expectPaidOnce(withdrawal);
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      externalRef: replacement.hash,
    });
  });

  test('limits the price of a replacement to the cap', async () => {
    await createUnderpricedWithdrawal('40');
    const [, { hash }] = await listAttempts();
    const { maxFeePerGas } = await anvil.client.getTransaction({ hash });
    expect(maxFeePerGas).toBe(parseGwei('50'));
  });

  test('completes a withdrawal whose replaced transaction is the one that is mined', async () => {
    const withdrawal = await createUnderpricedWithdrawal('40');
    const [original, replacement] = await listAttempts();
    await anvil.client.dropTransaction({ hash: replacement.hash });
    await anvil.setBaseFee('1');
    await anvil.client.sendRawTransaction({
      serializedTransaction: original.serialized,
    });
    await anvil.mineBlock();
    await sendAndFinalize();
    await expectPaidOnce(withdrawal);
    expect(await withdrawal.fetchTransaction()).toMatchObject({
      externalRef: original.hash,
    });
  });

  test('signs no replacement while the base fee is above the cap', async () => {
    await createUnderpricedWithdrawal('60');
    expect(await listAttempts()).toHaveLength(1);
  });

  test('signs no withdrawal while the base fee is above the cap', async () => {
    await server.queueWithdrawal('20');
    await anvil.setBaseFee('60');
    await server.syncChain();
    expect(await listAttempts()).toEqual([]);
  });
});
