import type { Entry } from '../iso20022/readEntry';

/** A return depends on the balance before it, and a batch holds amounts other than its own. */
function isSinglePayment({
  details,
  isBatch,
  batchReference,
  isReturn,
}: Entry): boolean {
  const [detail, ...otherDetails] = details;
  if (!detail || otherDetails.length > 0 || isBatch) {
    return false;
  }
  const isBatchTotal = batchReference !== undefined && !detail.endToEndId;
  return !isBatchTotal && !isReturn && !detail.isReturn;
}

/** A single payment can repeat or confirm only a payment of the same amount. */
function areIndependent(left: Entry, right: Entry): boolean {
  return (
    isSinglePayment(left) &&
    isSinglePayment(right) &&
    left.amount !== right.amount
  );
}

/** Splits `entries`, in order, into groups whose entries can be booked concurrently. */
export function groupIndependentEntries<Item extends Entry>(
  entries: Item[],
  maxGroupSize: number,
): Item[][] {
  const groups: Item[][] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    if (
      group &&
      group.length < maxGroupSize &&
      group.every(other => areIndependent(entry, other))
    ) {
      group.push(entry);
    } else {
      groups.push([entry]);
    }
  }
  return groups;
}
