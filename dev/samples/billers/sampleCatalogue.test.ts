import { expect, test } from 'vitest';
import { SAMPLE_BILLERS } from './sampleCatalogue';

test('has more than 3,000 billers', () => {
  expect(SAMPLE_BILLERS.length).toBeGreaterThan(3000);
});

test.each(['id', 'name'] as const)('gives each biller its own %s', field => {
  const values = new Set(SAMPLE_BILLERS.map(biller => biller[field]));
  expect(values.size).toBe(SAMPLE_BILLERS.length);
});
