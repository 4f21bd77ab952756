import { keccak_256 as keccak256 } from '@noble/hashes/sha3.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { STABLECOINS, type Stablecoin } from '../currency';
import { acceptAccount, rejectAccount, type ParsedAccount } from './account';

/** The token contracts on Ethereum mainnet. */
export const ERC20_CONTRACTS = {
  USDT: '0xdAC17F958D2ee523a2206206994597C13D831ec7',
  USDC: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48',
} as const satisfies Record<Stablecoin, string>;

export function findErc20Token(address: string): Stablecoin | undefined {
  return STABLECOINS.find(
    coin => ERC20_CONTRACTS[coin].toLowerCase() === address.toLowerCase(),
  );
}

/** Encodes 20 bytes as an EIP-55 address. */
export function buildEvmAddress(bytes: Uint8Array): string {
  return `0x${applyChecksumCase(bytesToHex(bytes))}`;
}

export function parseEvmAddress(text: string): ParsedAccount {
  if (!/^0x[0-9a-f]{40}$/i.test(text)) {
    return rejectAccount('evm_format');
  }
  const hex = text.slice(2);
  const checksummedHex = applyChecksumCase(hex.toLowerCase());
  // An address written in a single case carries no checksum.
  if (![checksummedHex, hex.toLowerCase(), hex.toUpperCase()].includes(hex)) {
    return rejectAccount('evm_checksum');
  }
  if (/^0+$/.test(hex)) {
    return rejectAccount('zero_account');
  }
  if (findErc20Token(text)) {
    return rejectAccount('token_contract');
  }
  return acceptAccount({
    kind: 'crypto',
    accountRef: `0x${checksummedHex}`,
    country: null,
    network: 'ERC20',
  });
}

function applyChecksumCase(lowerCaseHex: string): string {
  const hash = bytesToHex(keccak256(utf8ToBytes(lowerCaseHex)));
  return lowerCaseHex.replace(/[a-f]/g, (letter, index: number) =>
    parseInt(hash.charAt(index), 16) >= 8 ? letter.toUpperCase() : letter,
  );
}
