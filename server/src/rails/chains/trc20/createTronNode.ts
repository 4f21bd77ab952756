import { utils } from 'tronweb';
import type { Clock } from '../../../clock';
import type { Settings } from '../../../settings';
import type { ChainNode } from '../ChainNode';
import { createTronClient } from './createTronClient';
import { prepareTransaction } from './prepareTransaction';
import { toReceipt } from './toReceipt';
import { buildBalanceCall } from './transactions';

export function createTronNode(
  url: string,
  settings: Settings,
  clock: Clock,
): ChainNode {
  const client = createTronClient(url);
  const usdtHexAddress = utils.address.toHex(settings.TRC20_USDT_CONTRACT);
  return {
    // One request for each block, all at once.
    blocksPerBatch: 10,
    async getHeads() {
      const solidHead = await client.getHead('final');
      const latestHead = await client.getHead('latest');
      return {
        finalBlock: solidHead.number,
        finalBlockTime: new Date(solidHead.timestamp),
        latestBlock: latestHead.number,
      };
    },
    async listTransferLogs({ fromBlock, toBlock }, finality) {
      const blocks = await Promise.all(
        Array.from({ length: toBlock - fromBlock + 1 }, (_, offset) =>
          client.listTransactionInfos(fromBlock + offset, finality),
        ),
      );
      return blocks
        .flat()
        .flatMap(info => toReceipt(info, usdtHexAddress).logs);
    },
    async findReceipt(hash) {
      const info = await client.findSolidTransactionInfo(hash);
      return info && toReceipt(info, usdtHexAddress);
    },
    async getBalance(address, asset, finality) {
      if (asset === 'coin') {
        return client.getTrxBalance(address, finality);
      }
      const call = buildBalanceCall(settings.TRC20_USDT_CONTRACT, address);
      const { output } = await client.simulateCall(call.value, finality);
      return BigInt(`0x${output}`);
    },
    prepareTransaction: order =>
      prepareTransaction({ client, settings, clock }, order),
    broadcastTransaction: client.broadcastTransaction,
  };
}
