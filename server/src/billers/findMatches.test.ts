import { expect, test } from 'vitest';
import { SAMPLE_BILLERS } from '../../../dev/samples/billers/sampleCatalogue';
import { buildSearchIndex } from './buildSearchIndex';
import { findMatches } from './findMatches';

const billers = SAMPLE_BILLERS.filter(({ country }) => country === 'AR');
const index = await buildSearchIndex(billers);

function searchIndex(q, options = {}) {
  const request = { q, preferredIds: [], startPosition: 0, limit: 30 };
  return findMatches(index, { ...request, ...options }).map(
    match => match.biller,
  );
}

function listDistinct(matches, field) {
  return [...new Set(matches.map(biller => biller[field]))];
}

test.each([
  'energia',
  'ENERGÍA',
  'Energi\u0301a',
  'ener',
  'e',
  'ceibo energia',
])('"%s" finds Energía del Ceibo first', q => {
  expect(searchIndex(q)[0].name).toBe('Energía del Ceibo');
});

test.each([
  ['a missing letter', 'enrgia'],
  ['an extra letter', 'ennergia'],
  ['a wrong letter', 'enerjia'],
  ['swapped letters', 'enregia'],
  ['a typo in an unfinished word', 'enerj'],
  ['a typo in each word', 'enerjia seibo'],
])('tolerates %s', (_name, q) => {
  expect(searchIndex(q)[0].name).toBe('Energía del Ceibo');
});

test('tolerates a typo that spells the start of another word', () => {
  expect(searchIndex('cable salta rosa')[0].name).toMatch(/^Cable /);
});

test('does not correct a word that has matches', () => {
  expect(listDistinct(searchIndex('salta'), 'region')).toEqual([
    'Salta (muestra)',
  ]);
});

test('finds a category by a keyword', () => {
  expect(listDistinct(searchIndex('luz'), 'category')).toEqual(['electricity']);
});

test('ignores stop words that the name lacks', () => {
  expect(searchIndex('el cable de tandil')[0].name).toMatch(
    /^Cable .* Tandil$/,
  );
});

test('ranks a match in the name above a match in the region', () => {
  expect(searchIndex('colegio santa fe')[0].name).toMatch(/de Santa Fe$/);
});

test('ranks every biller first for its own name', () => {
  const outranked = billers.filter(
    biller => searchIndex(biller.name)[0] !== biller,
  );
  expect(outranked.map(({ name }) => name)).toEqual([]);
});

test('limits the matches to a category', () => {
  const matches = searchIndex('rosario', { category: 'water' });
  expect(listDistinct(matches, 'category')).toEqual(['water']);
});

test('leaves out a preferred biller that does not match', () => {
  const matches = searchIndex('gas', { preferredIds: [billers[0].id] });
  expect(matches).not.toContain(billers[0]);
});

test.each(['zzzzzz', '%', '💡'])('"%s" finds nothing', q => {
  expect(searchIndex(q)).toEqual([]);
});

test.each(['', 'c', 'de luz', 'cox'])(
  'the pages of "%s" list each match once, in order',
  q => {
    const preferredIds = [billers[700].id, billers[5].id, billers[700].id];
    const listed = [];
    let startPosition = 0;
    let page;

    do {
      page = findMatches(index, { q, preferredIds, startPosition, limit: 30 });
      listed.push(...page.map(match => match.biller));
      startPosition = page.at(-1)?.position + 1;
    } while (page.length === 30);

    const expected = searchIndex(q, { preferredIds, limit: billers.length });
    expect(listed.length).toBeGreaterThan(100);
    expect(listed).toEqual([...new Set(expected)]);
  },
);

test('building the index lets other work run', async () => {
  let hasRun = false;
  setImmediate(() => (hasRun = true));

  await buildSearchIndex(billers);

  expect(hasRun).toBe(true);
});
