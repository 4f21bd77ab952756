import type { Random } from '../createRandom';
import { EDGE_STRINGS } from './values';

/** Deletes, repeats or replaces one span of `text`. */
export function mutateText(random: Random, text: string): string {
  const start = random.drawInteger(0, text.length);
  const end = start + random.drawItem([0, 1, 5, text.length]);
  const replacement = random.drawItem([
    '',
    text.slice(start, end).repeat(random.drawItem([2, 100])),
    String.fromCharCode(random.drawInteger(0, 0x7f)),
    random.drawItem(EDGE_STRINGS),
  ]);
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Deletes, repeats or refills one leaf element, which mostly keeps `xml` well-formed. */
export function mutateXml(random: Random, xml: string): string {
  const match = random.drawItem([
    ...xml.matchAll(/(<\w[^>]*>)[^<]*(<\/\w+>)/g),
  ]);
  const [element, openingTag, closingTag] = match;
  const replacement = random.drawBoolean(0.7)
    ? openingTag + random.drawItem(EDGE_STRINGS) + closingTag
    : random.drawItem(['', element.repeat(2), mutateText(random, element)]);
  return (
    xml.slice(0, match.index) +
    replacement +
    xml.slice(match.index + element.length)
  );
}
