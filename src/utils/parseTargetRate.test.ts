import { parseTargetRate } from './parseTargetRate';

test.each([
  ['1.650', '1600', '1650'],
  ['1,650', '1600', '1650'],
  ['1.650,5', '1600', '1650.5'],
  ['1,095', '1.08', '1.095'],
  ['4.050', '4.05', '4.05'],
  ['', '1600', null],
  ['-1', '1600', null],
])('%j typed at a rate of %s is %j', (text, currentRate, expected) => {
  expect(parseTargetRate(text, currentRate)).toBe(expected);
});
