import type { FeeValuesEIP1559 } from 'viem';
import type { Ethereum } from './Ethereum';

const NO_PRICES = { maxFeePerGas: 0n, maxPriorityFeePerGas: 0n };

const getMaximum = (left: bigint, right: bigint) =>
  left > right ? left : right;
const getMinimum = (left: bigint, right: bigint) =>
  left < right ? left : right;

/** Nodes accept a replacement only if both of its prices are at least 10% higher. */
function bumpPrice(price: bigint): bigint {
  return price + price / 8n + 1n;
}

/**
 * Returns market prices that also outbid `replaced`, or undefined if the cap allows none that
 * could be mined now.
 */
export async function chooseGasPrices(
  { client, maxGasPrice }: Ethereum,
  replaced: FeeValuesEIP1559 = NO_PRICES,
): Promise<FeeValuesEIP1559 | undefined> {
  const [block, marketTip] = await Promise.all([
    client.getBlock(),
    client.estimateMaxPriorityFeePerGas(),
  ]);
  const baseFee = block.baseFeePerGas ?? 0n;
  const tip = getMaximum(marketTip, bumpPrice(replaced.maxPriorityFeePerGas));
  const lowestPrice = getMaximum(
    baseFee + tip,
    bumpPrice(replaced.maxFeePerGas),
  );
  if (lowestPrice > maxGasPrice) {
    return undefined;
  }
  // Twice the base fee outlasts five full blocks, and what is not needed is not charged.
  const preferredPrice = getMaximum(lowestPrice, 2n * baseFee + tip);
  return {
    maxFeePerGas: getMinimum(preferredPrice, maxGasPrice),
    maxPriorityFeePerGas: tip,
  };
}
