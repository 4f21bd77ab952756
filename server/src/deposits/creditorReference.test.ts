import { expect, test } from 'vitest';
import {
  buildCreditorReference,
  extractCreditorReference,
  generateCreditorReference,
} from './creditorReference';

const REFERENCE = buildCreditorReference('7K2MQ9XD4TWA');

test('matches the example of ISO 11649', () => {
  expect(buildCreditorReference('539007547034')).toBe('RF18539007547034');
});

test('extracts a generated reference', () => {
  const reference = generateCreditorReference();
  expect(extractCreditorReference(reference)).toBe(reference);
});

test.each([
  REFERENCE.toLowerCase(),
  REFERENCE.replace(/.{4}/g, '$& '),
  `Rent, ref: ${REFERENCE} thanks`,
  `Surf 24 ${REFERENCE}`,
  `${REFERENCE} ${REFERENCE}`,
])('extracts the reference from "%s"', text => {
  expect(extractCreditorReference(text)).toBe(REFERENCE);
});

test('rejects every single mistyped digit', () => {
  const mistypedReferences = [...REFERENCE.matchAll(/\d/g)]
    .flatMap(({ index }) =>
      [...'0123456789'].map(digit =>
        [...REFERENCE].with(index, digit).join(''),
      ),
    )
    .filter(text => text !== REFERENCE);
  expect(mistypedReferences.filter(extractCreditorReference)).toEqual([]);
});

test('rejects swapped characters', () => {
  expect(extractCreditorReference(REFERENCE.replace('MQ', 'QM'))).toBeNull();
});

test('rejects a text with two different references', () => {
  const text = `${REFERENCE} ${buildCreditorReference('539007547034')}`;
  expect(extractCreditorReference(text)).toBeNull();
});
