import type { DepositKey } from '../incoming/depositRecords';
import type { Ledger } from '../ledger/withLedger';
import { closeItem } from './suspenseRecords';

/** Undoes `holdInSuspense` after a later report from the rail. Returns false if `key` is not held. */
export async function releaseFromSuspense(
  ledger: Ledger,
  { rail, key }: DepositKey,
  status: 'recalled' | 'superseded',
): Promise<boolean> {
  const item = await ledger.database
    .selectFrom('suspenseItems')
    .selectAll()
    .where('rail', '=', rail)
    .where('key', '=', key)
    .where('status', '=', 'held')
    .forUpdate()
    .executeTakeFirst();
  if (item) {
    await closeItem(ledger, item, status);
  }
  return item !== undefined;
}
