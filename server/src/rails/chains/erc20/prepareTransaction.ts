import {
  encodeFunctionData,
  erc20Abi,
  EstimateGasExecutionError,
  ExecutionRevertedError,
  getAddress,
  keccak256,
  parseTransaction,
  type FeeValuesEIP1559,
  type TransactionSerializableEIP1559,
  type TransactionSerializedEIP1559,
} from 'viem';
import { signTransaction } from 'viem/accounts';
import type { Preparation, TransferOrder } from '../ChainNode';
import type { Ethereum } from './Ethereum';
import { chooseGasPrices } from './gasPrices';

type Call = Pick<TransactionSerializableEIP1559, 'to' | 'data' | 'value'>;

/** A token transfer costs more than estimated if its recipient's balance falls to zero first. */
const GAS_LIMIT_PERCENT = 150n;

function buildCall(
  { contracts }: Ethereum,
  { recipient, asset, units }: TransferOrder,
): Call {
  if (asset === 'coin') {
    return { to: getAddress(recipient), value: units };
  }
  const data = encodeFunctionData({
    abi: erc20Abi,
    functionName: 'transfer',
    args: [getAddress(recipient), units],
  });
  return { to: contracts[asset], data };
}

async function prepareCall(
  ethereum: Ethereum,
  call: Call & { gas: bigint },
  replacedPrices?: FeeValuesEIP1559,
): Promise<Preparation> {
  const prices = await chooseGasPrices(ethereum, replacedPrices);
  if (!prices) {
    return { status: 'above_fee_cap' };
  }
  return {
    status: 'ready',
    maxFee: call.gas * prices.maxFeePerGas,
    async sign(privateKey, nonce) {
      if (nonce === null) {
        throw new Error('An Ethereum transaction requires a nonce');
      }
      const serialized = await signTransaction({
        privateKey: `0x${privateKey}`,
        transaction: { ...call, ...prices, nonce, chainId: ethereum.chainId },
      });
      return { hash: keccak256(serialized), serialized, expiresAt: null };
    },
  };
}

/** Returns undefined if the call reverts. */
async function estimateGas(
  { client }: Ethereum,
  sender: string,
  call: Call,
): Promise<bigint | undefined> {
  try {
    return await client.estimateGas({
      ...call,
      account: getAddress(sender),
      blockTag: 'latest',
      prepare: false,
    });
  } catch (error) {
    if (
      error instanceof EstimateGasExecutionError &&
      error.cause instanceof ExecutionRevertedError
    ) {
      return undefined;
    }
    throw error;
  }
}

export async function prepareTransaction(
  ethereum: Ethereum,
  order: TransferOrder,
): Promise<Preparation> {
  const call = buildCall(ethereum, order);
  const estimate = await estimateGas(ethereum, order.sender, call);
  if (estimate === undefined) {
    return { status: 'rejected' };
  }
  return prepareCall(ethereum, {
    ...call,
    gas: (estimate * GAS_LIMIT_PERCENT) / 100n,
  });
}

export function prepareReplacement(
  ethereum: Ethereum,
  serialized: string,
): Promise<Preparation> {
  // The parser leaves out the fields that are zero.
  const {
    to,
    data,
    value,
    gas = 0n,
    maxFeePerGas = 0n,
    maxPriorityFeePerGas = 0n,
  } = parseTransaction(serialized as TransactionSerializedEIP1559);
  return prepareCall(
    ethereum,
    { to, data, value, gas },
    { maxFeePerGas, maxPriorityFeePerGas },
  );
}
