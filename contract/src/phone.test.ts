import { expect, it } from 'vitest';
import { formatPhone, isEuPhone, normalizePhone } from './phone';

it.each([
  ['011 15-2345-6789', 'AR', '+5491123456789'],
  ['+54 11 2345-6789', undefined, '+5491123456789'],
  ['+54 9 11 2345-6789', 'ES', '+5491123456789'],
  ['612 34 56 78', 'ES', '+34612345678'],
  ['0034 612345678', undefined, '+34612345678'],
  ['\u202a+51\u00a0912 345 678\u202c', undefined, '+51912345678'],
])('normalizes %j in %s to %s', (input, country, expected) => {
  expect(normalizePhone(input, country)).toBe(expected);
});

it.each([
  ['a landline', '+34 912 345 678'],
  ['a short number', '+34 612 345'],
  ['a number without a country', '612 34 56 78'],
  ['text', 'call me'],
])('rejects %s', (_description, input) => {
  expect(normalizePhone(input)).toBeNull();
});

it.each([
  ['+34612345678', true],
  ['+4915123456789', true],
  ['+41781234567', false],
  ['+447400123456', false],
  ['+4740612345', false],
  ['+5491123456789', false],
])('isEuPhone(%s) is %s', (phone, expected) => {
  expect(isEuPhone(phone)).toBe(expected);
});

it('groups a number for display', () => {
  expect(formatPhone('+34612345678')).toBe('+34 612 34 56 78');
});
