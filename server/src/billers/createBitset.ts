/* eslint-disable no-bitwise */

export interface Bitset {
  has(value: number): boolean;
}

/** Stores `values`, which are integers below `upperBound`, in one bit each. */
export function createBitset(values: number[], upperBound: number): Bitset {
  const bytes = new Uint8Array(Math.ceil(upperBound / 8));
  for (const value of values) {
    bytes[value >> 3]! |= 1 << (value & 7);
  }
  return { has: value => (bytes[value >> 3]! & (1 << (value & 7))) !== 0 };
}
