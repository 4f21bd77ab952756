import { parseEvmAddress } from '@orilla/contract/accounts/evm';
import { parseTronAddress } from '@orilla/contract/accounts/tron';
import type { Network } from '@orilla/contract/currency';
import { describe, expect, test } from 'vitest';
import type { DepositAddressRail } from '../../server/src/rails/chains/DepositAddressRail';

const ADDRESS_PARSERS = { ERC20: parseEvmAddress, TRC20: parseTronAddress };
const MAX_DERIVATION_INDEX = 2 ** 31 - 1;

/** The contract of `DepositAddressRail`, which every adapter and stand-in must meet. */
export function describeDepositAddressRail(
  name: string,
  network: Network,
  rail: DepositAddressRail,
): void {
  describe(`${name} as the ${network} deposit address rail`, () => {
    test.each([1, MAX_DERIVATION_INDEX])(
      'derives a canonical address for index %i',
      index => {
        const address = rail.deriveAddress(index);
        expect(ADDRESS_PARSERS[network](address)).toMatchObject({
          account: { accountRef: address },
        });
      },
    );

    test('derives the same address for the same index', () => {
      expect(rail.deriveAddress(7)).toBe(rail.deriveAddress(7));
    });

    test('derives another address for another index', () => {
      expect(rail.deriveAddress(7)).not.toBe(rail.deriveAddress(8));
    });
  });
}
