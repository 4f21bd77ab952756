import { expect, test } from 'vitest';
import { normalizeCustomerRef } from './billers';

const DIGITS = { characters: 'digits', minLength: 6, maxLength: 8 } as const;

test.each(['0012-3456', ' 00 12 34 56 ', '00.123/456', '0012\u200b–3456'])(
  'removes the separators of "%s" and keeps its leading zeros',
  text => {
    expect(normalizeCustomerRef(text, DIGITS)).toBe('00123456');
  },
);

test.each(['12345', '123456789', '12345A', '------'])('refuses "%s"', text => {
  expect(normalizeCustomerRef(text, DIGITS)).toBeNull();
});

test('converts an alphanumeric reference to upper case', () => {
  const format = { ...DIGITS, characters: 'alphanumeric' } as const;
  expect(normalizeCustomerRef('ab-1234', format)).toBe('AB1234');
});
