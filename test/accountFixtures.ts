import { buildCbu } from '@orilla/contract/accounts/cbu';
import { buildCci } from '@orilla/contract/accounts/cci';
import { buildEvmAddress } from '@orilla/contract/accounts/evm';
import { buildIban } from '@orilla/contract/accounts/iban';
import { buildTronAddress } from '@orilla/contract/accounts/tron';

// Made-up accounts with valid check digits.
export const CBU = buildCbu('0079999', '0000000012345');
export const CVU = buildCbu('0000003', '0000000012345');
export const CUIT = '20000000019';
export const CCI = buildCci('003999', '000000012345');
export const IBAN = buildIban('DE', '100110010000012345');
export const EVM_ADDRESS = buildEvmAddress(new Uint8Array(20).fill(0xab));
export const TRON_ADDRESS = buildTronAddress(new Uint8Array(20).fill(0xab));
