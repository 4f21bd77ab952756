import { extractCode } from './extractCode';

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['012-345', '012345'],
  ['01 23 45\n', '012345'],
  ['99012345', '012345'],
  ['Your code is 012345. It expires in 10 minutes.', '012345'],
])('extracts the code from %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
