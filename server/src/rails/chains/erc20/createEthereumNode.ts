import {
  BaseError,
  createPublicClient,
  erc20Abi,
  getAddress,
  http,
  NonceTooLowError,
  parseGwei,
  TransactionReceiptNotFoundError,
  type Hex,
} from 'viem';
import type { Settings } from '../../../settings';
import type {
  Asset,
  ChainHeads,
  ChainNode,
  ChainReceipt,
  Finality,
} from '../ChainNode';
import type { Ethereum } from './Ethereum';
import { prepareReplacement, prepareTransaction } from './prepareTransaction';
import { listTransferLogs, parseTransferLogs } from './transferLogs';

const BLOCK_TAGS = { final: 'finalized', latest: 'latest' } as const;

async function getHeads({ client, chainId }: Ethereum): Promise<ChainHeads> {
  const [nodeChainId, finalBlock, latestBlock] = await Promise.all([
    client.getChainId(),
    client.getBlock({ blockTag: 'finalized' }),
    client.getBlockNumber(),
  ]);
  if (nodeChainId !== chainId) {
    throw new Error(
      `The node serves chain ${nodeChainId}, but ERC20_CHAIN_ID is ${chainId}`,
    );
  }
  return {
    finalBlock: Number(finalBlock.number),
    finalBlockTime: new Date(Number(finalBlock.timestamp) * 1000),
    latestBlock: Number(latestBlock),
  };
}

async function findReceipt(
  ethereum: Ethereum,
  hash: string,
): Promise<ChainReceipt | undefined> {
  try {
    const receipt = await ethereum.client.getTransactionReceipt({
      hash: hash as Hex,
    });
    return {
      hash,
      blockNumber: Number(receipt.blockNumber),
      isSuccessful: receipt.status === 'success',
      logs: parseTransferLogs(ethereum, receipt.logs),
    };
  } catch (error) {
    if (error instanceof TransactionReceiptNotFoundError) {
      return undefined;
    }
    throw error;
  }
}

function getBalance(
  { client, contracts }: Ethereum,
  owner: string,
  asset: Asset,
  finality: Finality,
): Promise<bigint> {
  const blockTag = BLOCK_TAGS[finality];
  if (asset === 'coin') {
    return client.getBalance({ address: getAddress(owner), blockTag });
  }
  return client.readContract({
    address: contracts[asset],
    abi: erc20Abi,
    functionName: 'balanceOf',
    args: [getAddress(owner)],
    blockTag,
  });
}

async function broadcastTransaction(
  { client }: Ethereum,
  serialized: string,
): Promise<void> {
  try {
    await client.sendRawTransaction({
      serializedTransaction: serialized as Hex,
    });
  } catch (error) {
    // The pattern covers "nonce too low" and "already known".
    const isRepeat =
      error instanceof BaseError &&
      NonceTooLowError.nodeMessage.test(error.details);
    if (!isRepeat) {
      throw error;
    }
  }
}

export function createEthereumNode(url: string, settings: Settings): ChainNode {
  const ethereum: Ethereum = {
    // The next poll is the retry.
    client: createPublicClient({
      transport: http(url, { retryCount: 0 }),
      cacheTime: 0,
      ccipRead: false,
    }),
    chainId: settings.ERC20_CHAIN_ID,
    contracts: {
      USDT: getAddress(settings.ERC20_USDT_CONTRACT),
      USDC: getAddress(settings.ERC20_USDC_CONTRACT),
    },
    maxGasPrice: parseGwei(settings.ERC20_MAX_GAS_PRICE_GWEI),
  };
  return {
    blocksPerBatch: 25,
    getHeads: () => getHeads(ethereum),
    listTransferLogs: range => listTransferLogs(ethereum, range),
    findReceipt: hash => findReceipt(ethereum, hash),
    getBalance: (address, asset, finality) =>
      getBalance(ethereum, address, asset, finality),
    prepareTransaction: order => prepareTransaction(ethereum, order),
    broadcastTransaction: serialized =>
      broadcastTransaction(ethereum, serialized),
    nonces: {
      getNextNonce: address =>
        ethereum.client.getTransactionCount({
          address: getAddress(address),
          blockTag: 'pending',
        }),
      getNextNonceAtBlock: (address, blockNumber) =>
        ethereum.client.getTransactionCount({
          address: getAddress(address),
          blockNumber: BigInt(blockNumber),
        }),
      prepareReplacement: serialized =>
        prepareReplacement(ethereum, serialized),
    },
  };
}
