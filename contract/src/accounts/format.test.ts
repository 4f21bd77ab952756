import { expect, it } from 'vitest';
import { groupAccountRef, maskAccount } from './format';

it.each([
  ['iban', 'DE00111122223333444455', 'IBAN ···· 4455'],
  ['ar_cbu', '0071111222233334445201', 'CBU ···· 5201'],
  ['ar_cbu', '0001111222233334445201', 'CVU ···· 5201'],
  ['ar_cbu', 'casa.sol.rio', 'Alias casa.sol.rio'],
  ['pe_cci', '00311122222222222233', 'CCI ···· 2233'],
  ['crypto', `0x1234${'0'.repeat(32)}abcd`, 'ERC20 0x1234…abcd'],
])('masks %s %s as %s', (kind, accountRef, expected) => {
  expect(maskAccount({ kind, accountRef })).toBe(expected);
});

it.each([
  ['iban', 'DE00111122223333444455', 'DE00 1111 2222 3333 4444 55'],
  ['ar_cbu', 'casa.sol.rio', 'casa.sol.rio'],
  ['pe_cci', '00311122222222222233', '003 111 222222222222 33'],
  ['crypto', `0x${'abcd'.repeat(10)}`, `0xabcd${' abcd'.repeat(9)}`],
])('groups %s %s as %s', (kind, accountRef, expected) => {
  expect(groupAccountRef({ kind, accountRef })).toBe(expected);
});
