import { expect, it } from 'vitest';
import { normalizePastedText, normalizeSearchText } from './text';

it('removes invisible characters and folds spaces and full-width digits', () => {
  expect(normalizePastedText('\ufeff １２\u200b3\u00a0\n4 ')).toBe('123 4');
});

it.each(['Energía', 'ENERGÍA', 'energi\u0301a', ' energia '])(
  'normalizes %j for search',
  text => {
    expect(normalizeSearchText(text)).toBe('energia');
  },
);
