import { ECDH } from 'node:crypto';
import { keccak_256 as keccak256 } from '@noble/hashes/sha3.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buildEvmAddress } from '@orilla/contract/accounts/evm';
import { buildTronAddress } from '@orilla/contract/accounts/tron';
import type { Network } from '@orilla/contract/currency';
import { HDKey } from '@scure/bip32';
import type { DepositAddressRail } from './DepositAddressRail';

export interface ChainKeys extends DepositAddressRail {
  hotWalletAddress: string;
  /** Returns the key of a deposit address, or of the hot wallet for null, in hex. */
  derivePrivateKey(derivationIndex: number | null): string;
}

const ADDRESS_BUILDERS = { ERC20: buildEvmAddress, TRC20: buildTronAddress };
const ADDRESS_BYTE_COUNT = 20;
const DEPOSIT_BRANCH_PATH = 'm/0';
const HOT_WALLET_PATH = 'm/1/0';

function toAddress(network: Network, key: HDKey): string {
  const point = ECDH.convertKey(key.publicKey!, 'secp256k1') as Buffer;
  const hash = keccak256(point.subarray(1));
  return ADDRESS_BUILDERS[network](hash.subarray(-ADDRESS_BYTE_COUNT));
}

/** `xpub` and `xprv` are the extended keys of one BIP-44 account. Addresses need only `xpub`. */
export function createChainKeys(
  network: Network,
  xpub: string,
  xprv?: string,
): ChainKeys {
  const account = HDKey.fromExtendedKey(xprv ?? xpub);
  if (account.publicExtendedKey !== xpub) {
    throw new Error(
      `Invalid settings: ${network}_XPRV is not the key of ${network}_XPUB`,
    );
  }
  const depositBranch = account.derive(DEPOSIT_BRANCH_PATH);
  const hotWallet = account.derive(HOT_WALLET_PATH);
  return {
    hotWalletAddress: toAddress(network, hotWallet),
    deriveAddress: index =>
      toAddress(network, depositBranch.deriveChild(index)),
    derivePrivateKey(index) {
      const { privateKey } =
        index === null ? hotWallet : depositBranch.deriveChild(index);
      if (!privateKey) {
        throw new Error(`Signing requires ${network}_XPRV`);
      }
      return bytesToHex(privateKey);
    },
  };
}
