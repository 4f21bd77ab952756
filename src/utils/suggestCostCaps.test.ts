import { suggestCostCaps } from './suggestCostCaps';

test('adds 5, 10 and 20 percent, rounded up', () => {
  expect(suggestCostCaps('377.14')).toEqual(['396', '415', '453']);
});

test('suggests an amount only once', () => {
  expect(suggestCostCaps('1.85')).toEqual(['2', '3']);
});
