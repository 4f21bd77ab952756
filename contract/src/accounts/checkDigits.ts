/** Multiplies each digit by the weight at its index; `weights` repeats as needed. */
export function applyWeights(digits: string, weights: number[]): number[] {
  return Array.from(
    digits,
    (digit, index) => Number(digit) * (weights[index % weights.length] ?? 0),
  );
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the digit that raises the sum of `values` to a multiple of ten. */
export function getMod10CheckDigit(values: number[]): number {
  return (10 - (sumValues(values) % 10)) % 10;
}
