import { expect, test } from 'vitest';
import { groupIndependentEntries } from './groupIndependentEntries';

const DETAIL = { isReturn: false };

function buildEntry(amount, overrides = {}) {
  return { amount, details: [DETAIL], ...overrides };
}

function groupAmounts(entries, maxGroupSize = 10) {
  return groupIndependentEntries(entries, maxGroupSize).map(group =>
    group.map(entry => entry.amount),
  );
}

test('a group has at most maxGroupSize entries', () => {
  const entries = [buildEntry('1'), buildEntry('-2'), buildEntry('3')];

  expect(groupAmounts(entries, 2)).toEqual([['1', '-2'], ['3']]);
});

test('a repeated amount starts a new group', () => {
  const entries = [buildEntry('1'), buildEntry('2'), buildEntry('1')];

  expect(groupAmounts(entries)).toEqual([['1', '2'], ['1']]);
});

test.each([
  ['a returned entry', { isReturn: true }],
  ['a returned payment', { details: [{ isReturn: true }] }],
  ['a stated batch', { isBatch: true }],
  ["a batch's total", { batchReference: 'BATCH' }],
  ['an entry of two payments', { details: [DETAIL, DETAIL] }],
  ['an entry without payments', { details: [] }],
])('%s is booked alone', (_name, overrides) => {
  const entries = [
    buildEntry('1'),
    buildEntry('2', overrides),
    buildEntry('3'),
  ];

  expect(groupAmounts(entries)).toEqual([['1'], ['2'], ['3']]);
});
