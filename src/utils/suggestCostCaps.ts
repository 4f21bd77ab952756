import { Decimal } from '@orilla/contract/amount';

const COST_MULTIPLIERS = ['1.05', '1.1', '1.2'];

/** Returns whole amounts a little above `cost`, which leave room for the rate to move. */
export function suggestCostCaps(cost: string): string[] {
  const costCaps = COST_MULTIPLIERS.map(multiplier =>
    new Decimal(cost).times(multiplier).toFixed(0, Decimal.roundUp),
  );
  return [...new Set(costCaps)];
}
