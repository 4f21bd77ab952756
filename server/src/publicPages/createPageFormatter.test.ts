import { expect, test } from 'vitest';
import { createPageFormatter } from './createPageFormatter';

const { formatAmount } = createPageFormatter(
  { locale: 'en', country: 'US' },
  'USDT',
);

test('three decimals are padded, so that they cannot be read as thousands', () => {
  expect(formatAmount('1.125', 'USDT')).toBe('1.125000\u00a0USDT');
});

test('a stablecoin amount in whole cents has two decimals', () => {
  expect(formatAmount('1125.500000', 'USDT')).toBe('1,125.50\u00a0USDT');
});
