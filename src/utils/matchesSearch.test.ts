import { matchesSearch } from './matchesSearch';

test.each([
  ['energia', true],
  ['SUR energía', true],
  [' sur ', true],
  ['energia norte', false],
])('searching "Energía del Sur" for "%s" gives %s', (searchText, expected) => {
  expect(matchesSearch('Energía del Sur', searchText)).toBe(expected);
});
