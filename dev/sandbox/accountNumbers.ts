import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { buildCbu } from '@orilla/contract/accounts/cbu';
import { buildCci } from '@orilla/contract/accounts/cci';
import { buildEvmAddress } from '@orilla/contract/accounts/evm';
import { buildIban } from '@orilla/contract/accounts/iban';
import { buildTronAddress } from '@orilla/contract/accounts/tron';
import type { Network } from '@orilla/contract/currency';

// Well-formed numbers, derived from a seed, with invented bank codes or with no known private key.

export const SANDBOX_BANK_NAME = 'Sandbox Bank';
export const SANDBOX_BIC = 'SNDBLT20';

const ADDRESS_BUILDERS = { TRC20: buildTronAddress, ERC20: buildEvmAddress };

export function deriveDigits(seed: string, digitCount: number): string {
  const hash = bytesToHex(sha256(utf8ToBytes(seed)));
  return BigInt(`0x${hash}`).toString().slice(-digitCount);
}

export function deriveIban(seed: string): string {
  return buildIban('LT', `99999${deriveDigits(seed, 11)}`);
}

export function deriveCbu(seed: string): string {
  return buildCbu('9990001', deriveDigits(seed, 13));
}

export function deriveCci(seed: string): string {
  return buildCci('999001', deriveDigits(seed, 12));
}

export function deriveChainAddress(network: Network, seed: string): string {
  return ADDRESS_BUILDERS[network](sha256(utf8ToBytes(seed)).slice(0, 20));
}
