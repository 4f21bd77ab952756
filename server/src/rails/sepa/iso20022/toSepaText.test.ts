import { expect, test } from 'vitest';
import { toSepaText } from './toSepaText';

test.each([
  ['Iñaki D’Ejemplo-Güemes', "Inaki D'Ejemplo-Guemes"],
  ['Łukasz Straße & Søn', 'Lukasz Strasse + Son'],
  ['<b>李</b>', '.b.../b.'],
])('writes %s as %s', (text, expected) => {
  expect(toSepaText(text, 70)).toBe(expected);
});

test('truncates after replacing characters', () => {
  expect(toSepaText('ßßß', 4)).toBe('ssss');
});
