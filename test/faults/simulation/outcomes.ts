/** What an operation did: `accepted`, the code of a refusal, or the state that it led to. */
export type Outcome = string;

/** The number of times that each `operation: outcome` occurred. */
export type OutcomeCounts = Map<string, number>;

export function countOutcome(
  counts: OutcomeCounts,
  operationName: string,
  outcome: Outcome,
) {
  const key = `${operationName}: ${outcome}`;
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export function formatOutcomeCounts(counts: OutcomeCounts): string {
  return [...counts.keys()]
    .sort()
    .map(key => `${String(counts.get(key)).padStart(8)} ${key}`)
    .join('\n');
}
