import { sha256 } from '@noble/hashes/sha2.js';
import { createBase58check } from '@scure/base';
import { acceptAccount, rejectAccount, type ParsedAccount } from './account';

export const TRC20_USDT_CONTRACT = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';

const VERSION_BYTE = 0x41;
const ADDRESS_BYTE_COUNT = 20;
const base58check = createBase58check(sha256);

/** Encodes 20 bytes as a Base58Check address. */
export function buildTronAddress(bytes: Uint8Array): string {
  return base58check.encode(Uint8Array.of(VERSION_BYTE, ...bytes));
}

export function parseTronAddress(text: string): ParsedAccount {
  const bytes = decodeAddress(text);
  if (bytes?.length !== ADDRESS_BYTE_COUNT) {
    return rejectAccount('tron_checksum');
  }
  if (bytes.every(byte => byte === 0)) {
    return rejectAccount('zero_account');
  }
  if (text === TRC20_USDT_CONTRACT) {
    return rejectAccount('token_contract');
  }
  return acceptAccount({
    kind: 'crypto',
    accountRef: text,
    country: null,
    network: 'TRC20',
  });
}

function decodeAddress(text: string): Uint8Array | null {
  try {
    const payload = base58check.decode(text);
    return payload[0] === VERSION_BYTE ? payload.subarray(1) : null;
  } catch {
    return null;
  }
}
