import { TRC20_USDT_CONTRACT } from '@orilla/contract/accounts/tron';
import Fastify from 'fastify';
import { utils, type Types } from 'tronweb';
import { TRANSFER_TOPIC } from '../../../server/src/rails/chains/trc20/toReceipt';
import { generateKeySettings } from './generateKeySettings';

type Transaction = Types.SignedTransaction<Types.TriggerSmartContract>;

interface TransactionInfo {
  id: string;
  receipt: { result?: string };
  result?: 'FAILED';
  log?: object[];
}

interface NodeRequest {
  num: number;
  value: string;
  address: string;
  owner_address: string;
  data: string;
}

const BLOCK_INTERVAL_MS = 3000;
const GENESIS_TIMESTAMP = 1_800_000_000_000;
const FEE_PARAMETERS = {
  getEnergyFee: 100,
  getTransactionFee: 1000,
  getCreateNewAccountFeeInSystemContract: 1_000_000,
};

const { toHex, fromHex } = utils.address;
const toWord = (hex: string) => hex.padStart(64, '0');
const toLogAddress = (address: string) => toHex(address).slice(2);

export function buildTransferInfo(
  id: string,
  sender: string,
  recipient: string,
  units: bigint,
): TransactionInfo {
  const log = {
    address: toLogAddress(TRC20_USDT_CONTRACT),
    topics: [
      TRANSFER_TOPIC,
      toWord(toLogAddress(sender)),
      toWord(toLogAddress(recipient)),
    ],
    data: toWord(units.toString(16)),
  };
  return { id, receipt: { result: 'SUCCESS' }, log: [log] };
}

/** Returns the receipt that a broadcast transaction has if it succeeds. */
export function buildSuccessInfo({
  txID,
  raw_data: rawData,
}: Transaction): TransactionInfo {
  const { owner_address: sender, data } = rawData.contract[0]!.parameter.value;
  return data
    ? buildTransferInfo(
        txID,
        sender,
        data.slice(30, 72),
        BigInt(`0x${data.slice(72)}`),
      )
    : { id: txID, receipt: {} };
}

/** Answers the node's HTTP API from blocks that the test writes. It executes nothing. */
export async function startFakeTronNode() {
  const blocks: TransactionInfo[][] = [[], []];
  let solidBlock = 1;
  const transactions = new Map<string, Transaction>();
  const usdtBalances = new Map<string, bigint>();
  const trxBalances = new Map<string, number>();
  const replyOverrides = new Map<string, object>();

  const listInfos = (blockNumber: number) =>
    blocks[blockNumber]!.map(info => ({ ...info, blockNumber }));
  const buildBlock = (number: number) => ({
    blockID: number.toString(16).padStart(16, '0').padEnd(64, 'a'),
    block_header: {
      raw_data: {
        number,
        timestamp: GENESIS_TIMESTAMP + number * BLOCK_INTERVAL_MS,
      },
    },
    transactions: blocks[number],
  });

  const handlers: Record<
    string,
    (request: NodeRequest & Transaction, headBlock: number) => object
  > = {
    getblock: (_, headBlock) => buildBlock(headBlock),
    getblockbynum: ({ num }, headBlock) =>
      num > headBlock ? {} : buildBlock(num),
    gettransactioninfobyblocknum: ({ num }, headBlock) =>
      num > headBlock ? [] : listInfos(num),
    gettransactioninfobyid: ({ value }, headBlock) =>
      blocks
        .slice(0, headBlock + 1)
        .flatMap((_, blockNumber) => listInfos(blockNumber))
        .find(info => info.id === value) ?? {},
    getaccount: ({ address }) =>
      trxBalances.has(address)
        ? { address, balance: trxBalances.get(address) }
        : {},
    getchainparameters: () => ({
      chainParameter: Object.entries(FEE_PARAMETERS).map(([key, value]) => ({
        key,
        value,
      })),
    }),
    triggerconstantcontract({ owner_address: owner, data }) {
      // `balanceOf` returns the balance, and USDT's `transfer` returns false.
      const output = data.startsWith('70a08231')
        ? usdtBalances.get(fromHex(owner))
        : 0n;
      return {
        result: { result: true },
        energy_used: 64_285,
        constant_result: [toWord((output ?? 0n).toString(16))],
        transaction: { ret: [{}] },
      };
    },
    broadcasttransaction(transaction) {
      if (transactions.has(transaction.txID)) {
        return { code: 'DUP_TRANSACTION_ERROR' };
      }
      transactions.set(transaction.txID, transaction);
      return { result: true };
    },
  };

  const api = Fastify({ forceCloseConnections: true });
  api.post<{
    Params: { service: string; method: string };
    Body: NodeRequest & Transaction;
  }>('/:service/:method', async ({ params: { service, method }, body }) => {
    const headBlock =
      service === 'walletsolidity' ? solidBlock : blocks.length - 1;
    return replyOverrides.get(method) ?? handlers[method]!(body, headBlock);
  });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  return {
    environment: {
      ...generateKeySettings('TRC20'),
      TRC20_NODE_URL: url,
      TRC20_START_BLOCK: '1',
    },
    usdtBalances,
    trxBalances,
    /** Fixed replies, by the method's name. */
    replyOverrides,
    /** Returns each distinct transaction that was broadcast, oldest first. */
    listTransactions: () => [...transactions.values()],
    mineBlock(...infos: TransactionInfo[]): void {
      blocks.push(infos);
    },
    mineEmptyBlocks(count: number): void {
      blocks.push(...Array.from({ length: count }, () => []));
    },
    solidifyBlocks(): void {
      solidBlock = blocks.length - 1;
    },
    stop: () => api.close(),
  };
}

export type FakeTronNode = Awaited<ReturnType<typeof startFakeTronNode>>;
