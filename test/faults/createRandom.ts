import { hash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number | string) {
  let counter = 0;

  function drawFraction(): number {
    const digest = hash('sha1', `${seed}:${counter++}`, 'buffer');
    return digest.readUIntBE(0, 6) / 2 ** 48;
  }

  /** Both bounds are included. */
  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawItem: <Item>(items: readonly Item[]): Item =>
      items[drawInteger(0, items.length - 1)],
  };
}
