import { expect, it } from 'vitest';
import { CBU, CCI, CVU, IBAN } from '../../../test/accountFixtures';
import { getBankName } from './bankNames';
import { buildCbu } from './cbu';
import { buildIban } from './iban';

it.each([
  ['ar_cbu', CBU, 'Banco Galicia'],
  ['ar_cbu', CVU, 'Mercado Pago'],
  ['ar_cbu', buildCbu('9999999', '0000000012345'), null],
  ['ar_cbu', '007.casa.sol', null],
  ['pe_cci', CCI, 'Interbank'],
  ['iban', IBAN, 'N26'],
  ['iban', buildIban('IT', 'X0306999999000000012345'), 'Intesa Sanpaolo'],
  ['iban', buildIban('AT', '9999900000012345'), null],
])('names the bank of %s %s as %s', (kind, accountRef, expected) => {
  expect(getBankName({ kind, accountRef })).toBe(expected);
});
