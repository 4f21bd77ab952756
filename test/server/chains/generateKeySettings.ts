import { randomBytes } from 'node:crypto';
import type { Network } from '@orilla/contract/currency';
import { HDKey } from 'viem/accounts';

export function generateKeySettings(network: Network): Record<string, string> {
  const account = HDKey.fromMasterSeed(randomBytes(32));
  return {
    [`${network}_XPUB`]: account.publicExtendedKey,
    [`${network}_XPRV`]: account.privateExtendedKey,
  };
}
