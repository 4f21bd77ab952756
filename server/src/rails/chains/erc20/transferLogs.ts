import { STABLECOINS } from '@orilla/contract/currency';
import {
  erc20Abi,
  getAbiItem,
  isAddressEqual,
  parseEventLogs,
  type Log,
} from 'viem';
import type { BlockRange, TransferLog } from '../ChainNode';
import type { Ethereum } from './Ethereum';

const TRANSFER_EVENT = getAbiItem({ abi: erc20Abi, name: 'Transfer' });

type TransferEvent = Log<bigint, number, false, typeof TRANSFER_EVENT, true>;

function toTransferLogs(
  { contracts }: Ethereum,
  events: TransferEvent[],
): TransferLog[] {
  return events.flatMap(({ address, args, transactionHash, blockNumber }) => {
    const asset = STABLECOINS.find(coin =>
      isAddressEqual(contracts[coin], address),
    );
    if (!asset) {
      return [];
    }
    return {
      hash: transactionHash,
      blockNumber: Number(blockNumber),
      sender: args.from,
      recipient: args.to,
      asset,
      units: args.value,
    };
  });
}

export function parseTransferLogs(
  ethereum: Ethereum,
  logs: Log[],
): TransferLog[] {
  return toTransferLogs(
    ethereum,
    parseEventLogs({ abi: [TRANSFER_EVENT], logs }),
  );
}

/** Nodes limit `eth_getLogs` in different ways and with different errors, so any error halves the range. */
export async function listTransferLogs(
  ethereum: Ethereum,
  { fromBlock, toBlock }: BlockRange,
): Promise<TransferLog[]> {
  try {
    const events = await ethereum.client.getLogs({
      address: Object.values(ethereum.contracts),
      event: TRANSFER_EVENT,
      strict: true,
      fromBlock: BigInt(fromBlock),
      toBlock: BigInt(toBlock),
    });
    return toTransferLogs(ethereum, events);
  } catch (error) {
    if (fromBlock === toBlock) {
      throw error;
    }
    const middleBlock = Math.floor((fromBlock + toBlock) / 2);
    return [
      ...(await listTransferLogs(ethereum, {
        fromBlock,
        toBlock: middleBlock,
      })),
      ...(await listTransferLogs(ethereum, {
        fromBlock: middleBlock + 1,
        toBlock,
      })),
    ];
  }
}
