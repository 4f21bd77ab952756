import { randomUUID } from 'node:crypto';
import type { ValidRequest } from '../../routes/ValidRequest';
import { TEST_PIN } from '../../server/createTestHolder';
import type { Random } from '../createRandom';
import { listLeaves } from './listLeaves';
import { EDGE_TIMESTAMPS, EDGE_VALUES } from './values';

const ID_FIELD_PATTERN = /^id$|Ids?$/;

/** Cursors are JSON sort keys, which a client can decode and edit. */
function generateCursor(random: Random): string {
  const value = random.drawItem(EDGE_VALUES);
  const id = randomUUID();
  const sortKey = random.drawItem([
    id,
    value,
    [value, id],
    [random.drawItem(EDGE_TIMESTAMPS), id],
    Number.MAX_SAFE_INTEGER,
  ]);
  return Buffer.from(String(JSON.stringify(sortKey))).toString('base64url');
}

/** A field's known values are those that `request` gives it. An id may also be one of `storedIds`. */
export function createGenerator(
  random: Random,
  { params, query, body }: ValidRequest,
  storedIds: string[],
): Generator {
  const leaves = listLeaves([params, query, body, { pin: TEST_PIN }]);

  function listKnownValues(name: string) {
    if (name === 'cursor') {
      return [generateCursor(random)];
    }
    const values = leaves
      .filter(leaf => leaf.name === name)
      .map(leaf => leaf.value);
    return ID_FIELD_PATTERN.test(name)
      ? [...values, random.drawItem(storedIds)]
      : values;
  }

  return { random, listKnownValues };
}
