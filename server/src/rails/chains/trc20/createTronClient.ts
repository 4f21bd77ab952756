import axios from 'axios';
import type { z } from 'zod';
import type { Finality } from '../ChainNode';
import {
  accountBalanceSchema,
  blockSchema,
  broadcastResultSchema,
  feeParametersSchema,
  optionalTransactionInfoSchema,
  simulationSchema,
  transactionInfoListSchema,
  type FeeParameters,
  type Simulation,
  type TransactionInfo,
  type TronBlock,
} from './replies';

export interface TronClient {
  getHead(finality: Finality): Promise<TronBlock>;
  listTransactionInfos(
    blockNumber: number,
    finality: Finality,
  ): Promise<TransactionInfo[]>;
  findSolidTransactionInfo(hash: string): Promise<TransactionInfo | undefined>;
  getTrxBalance(address: string, finality: Finality): Promise<bigint>;
  getFeeParameters(): Promise<FeeParameters>;
  simulateCall(call: object, finality: Finality): Promise<Simulation>;
  /** Resolving only means that the transaction is in the node's pool. */
  broadcastTransaction(serialized: string): Promise<void>;
}

const API_PATHS = { final: '/walletsolidity', latest: '/wallet' };
const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

export function createTronClient(url: string): TronClient {
  const http = axios.create({
    baseURL: url,
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    proxy: false,
  });

  async function callNode<Reply>(
    finality: Finality,
    method: string,
    body: object,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const { data } = await http.post(`${API_PATHS[finality]}/${method}`, body, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return schema.parse(data);
  }

  /** A node that lacks a block, or its receipts, also answers with an empty list. */
  async function assertSolidBlockIsEmpty(blockNumber: number): Promise<void> {
    const block = await callNode(
      'final',
      'getblockbynum',
      { num: blockNumber },
      blockSchema,
    );
    if (block.transactionCount > 0) {
      throw new Error(`The TRON node has no receipts for block ${blockNumber}`);
    }
  }

  return {
    getHead: finality =>
      callNode(finality, 'getblock', { detail: false }, blockSchema),
    async listTransactionInfos(blockNumber, finality) {
      const infos = await callNode(
        finality,
        'gettransactioninfobyblocknum',
        { num: blockNumber },
        transactionInfoListSchema,
      );
      if (infos.length === 0 && finality === 'final') {
        await assertSolidBlockIsEmpty(blockNumber);
      }
      return infos;
    },
    findSolidTransactionInfo: hash =>
      callNode(
        'final',
        'gettransactioninfobyid',
        { value: hash },
        optionalTransactionInfoSchema,
      ),
    getTrxBalance: (address, finality) =>
      callNode(
        finality,
        'getaccount',
        { address, visible: true },
        accountBalanceSchema,
      ),
    getFeeParameters: () =>
      callNode('latest', 'getchainparameters', {}, feeParametersSchema),
    simulateCall: (call, finality) =>
      callNode(finality, 'triggerconstantcontract', call, simulationSchema),
    async broadcastTransaction(serialized) {
      const { isPooled, error } = await callNode(
        'latest',
        'broadcasttransaction',
        JSON.parse(serialized),
        broadcastResultSchema,
      );
      if (!isPooled) {
        throw new Error(`The TRON node refused the transaction: ${error}`);
      }
    },
  };
}
