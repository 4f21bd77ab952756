import { expect, it } from 'vitest';
import { CUIT } from '../../../test/accountFixtures';
import { formatCuit, normalizeCuit } from './cuit';

it.each(['20-00000001-9', '20 00.000.001 9', 'CUIT/CUIL: 20000000019'])(
  'accepts %j',
  input => {
    expect(normalizeCuit(input)).toBe(CUIT);
  },
);

it.each([
  ['a wrong check digit', '20-00000001-8'],
  ['an unknown type', '10-00000001-4'],
  ['a missing digit', '20-0000001-9'],
])('rejects %s', (_description, input) => {
  expect(normalizeCuit(input)).toBeNull();
});

it('formats with hyphens', () => {
  expect(formatCuit(CUIT)).toBe('20-00000001-9');
});
