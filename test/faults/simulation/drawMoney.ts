import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import type { Simulation } from './createSimulation';
import { convertUnits, getAvailable, type Money } from './model';

export function drawAmount(
  { random, prices }: Simulation,
  currency: Currency,
  maxEuros: number,
): bigint {
  const pair = { from: 'EUR', to: currency, prices };
  const maxAmount = convertUnits(BigInt(maxEuros * 100), pair, 'up');
  return BigInt(random.drawInteger(1, Number(maxAmount)));
}

/** One amount in eight is a boundary: the smallest, all that is available, or one unit more. */
export function drawMoney(simulation: Simulation): Money {
  const { random, holders } = simulation;
  const holder = random.drawItem(holders);
  const currency = random.drawItem(CURRENCIES);
  const available = getAvailable(holder.wallets[currency]);
  const amount =
    available > 0n && random.drawBoolean(1 / 8)
      ? random.drawItem([1n, available, available + 1n])
      : drawAmount(simulation, currency, 100);
  return { holder, currency, amount };
}
