import { randomBytes } from 'node:crypto';
import type { PayoutRailName } from '../../server/src/rails/payout/PayoutRail';

/** Returns a transaction hash or a bank reference in the style of `rail`. */
export function generateExternalRef(rail: PayoutRailName): string {
  const hex = randomBytes(32).toString('hex');
  switch (rail) {
    case 'ERC20':
      return `0x${hex}`;
    case 'TRC20':
      return hex;
    default:
      return `${rail}-${hex.slice(0, 12).toUpperCase()}`;
  }
}
