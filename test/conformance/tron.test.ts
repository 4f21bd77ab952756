import { TRC20_USDT_CONTRACT } from '@orilla/contract/accounts/tron';
import { utils } from 'tronweb';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { systemClock } from '../../server/src/clock';
import { createTronNode } from '../../server/src/rails/chains/trc20/createTronNode';
import {
  buildBalanceCall,
  buildTokenTransfer,
  buildTrxTransfer,
  signContract,
} from '../../server/src/rails/chains/trc20/transactions';
import { startFakeTronNode } from '../server/chains/startFakeTronNode';
import { readJsonData } from './dataFiles';

const { fromHex } = utils.address;
const TEST_PRIVATE_KEY = '01'.repeat(32);

const fakeNode = await startFakeTronNode();
const node = createTronNode(
  fakeNode.environment.TRC20_NODE_URL,
  { TRC20_USDT_CONTRACT },
  systemClock,
);
beforeEach(() => fakeNode.replyOverrides.clear());
afterAll(fakeNode.stop);

function replayReply(method, fileName) {
  const reply = readJsonData(`tron/${fileName}`);
  fakeNode.replyOverrides.set(method, reply);
  return reply;
}

/** Signs `contract` with the header of a recorded transaction. */
function signLike({ raw_data: rawData }, contract) {
  const terms = {
    referenceBlockId:
      rawData.ref_block_bytes.padStart(16, '0') + rawData.ref_block_hash,
    timestamp: rawData.timestamp,
    expiration: rawData.expiration,
    feeLimit: rawData.fee_limit,
  };
  return JSON.parse(signContract(contract, terms, TEST_PRIVATE_KEY).serialized);
}

test('finds the two USDT transfers among the 21 logs of a swap', async () => {
  const { id } = replayReply(
    'gettransactioninfobyid',
    'gettransactioninfobyid-swap.json',
  );
  const router = fromHex('41f742f4589459f0923fa579600815763d1646bec3');
  const transfer = {
    hash: id,
    blockNumber: 77_641_497,
    asset: 'USDT',
    units: 2_916_449n,
  };
  expect((await node.findReceipt(id)).logs).toEqual([
    {
      ...transfer,
      sender: fromHex('41dd038f617a057cd1ad6fa795f026265bed391a67'),
      recipient: router,
    },
    {
      ...transfer,
      sender: router,
      recipient: fromHex('41b7dee733611e26b1876a8c353e4e5ec023530ac7'),
    },
  ]);
});

test('reads a block made of the recorded receipts', async () => {
  fakeNode.replyOverrides.set('gettransactioninfobyblocknum', [
    readJsonData('tron/transaction_coin_transfer_receipt.json'),
    readJsonData('tron/gettransactioninfobyid-swap.json'),
  ]);
  expect(
    await node.listTransferLogs({ fromBlock: 1, toBlock: 1 }, 'final'),
  ).toHaveLength(2);
});

test('reads the receipt of a TRX transfer, which has no result, as successful', async () => {
  const { id } = replayReply(
    'gettransactioninfobyid',
    'transaction_coin_transfer_receipt.json',
  );
  expect(await node.findReceipt(id)).toEqual({
    hash: id,
    blockNumber: 75_772_270,
    isSuccessful: true,
    logs: [],
  });
});

test('reads a token balance', async () => {
  replayReply('triggerconstantcontract', 'balance_token.json');
  expect(await node.getBalance(TRC20_USDT_CONTRACT, 'USDT', 'final')).toBe(
    136_389_002n,
  );
});

test('builds the recorded balance call', () => {
  const { transaction } = readJsonData('tron/balance_token.json');
  const { value } = transaction.raw_data.contract[0].parameter;
  expect(
    buildBalanceCall(TRC20_USDT_CONTRACT, fromHex(value.owner_address)).value,
  ).toEqual(value);
});

test('accepts the reply to a successful broadcast', async () => {
  replayReply('broadcasttransaction', 'transaction_broadcast_success.json');
  await expect(node.broadcastTransaction('{}')).resolves.toBeUndefined();
});

test('decodes the message of a refused broadcast', async () => {
  replayReply('broadcasttransaction', 'transaction_broadcast_error.json');
  await expect(node.broadcastTransaction('{}')).rejects.toThrow(
    'Cannot transfer TRX to yourself',
  );
});

test('rebuilds a recorded USDT transfer to its exact bytes and id', () => {
  const recorded = readJsonData('tron/transaction_token_transfer.json');
  const contract = buildTokenTransfer(TRC20_USDT_CONTRACT, {
    sender: fromHex('412e1d447fa4169390cf5f5b3d12d380decfbfe20f'),
    recipient: fromHex('416e2cf2878020b966786f01ab45ea1fcef6880092'),
    units: 25_000_000n,
  });
  expect(recorded).toMatchObject({
    ...signLike(recorded, contract),
    signature: recorded.signature,
  });
});

test('rebuilds a recorded TRX transfer to its exact bytes and id', () => {
  const recorded = readJsonData('tron/transaction_coin_transfer.json');
  const { value } = recorded.raw_data.contract[0].parameter;
  const contract = buildTrxTransfer({
    sender: fromHex(value.owner_address),
    recipient: fromHex(value.to_address),
    units: BigInt(value.amount),
  });
  expect(recorded).toMatchObject({
    ...signLike(recorded, contract),
    signature: recorded.signature,
  });
});
