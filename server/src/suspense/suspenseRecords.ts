import { toAmountString } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import type { SuspenseStatus } from '@orilla/contract/staff/suspense';
import type { Database } from '../database/tables';
import type { Movement } from '../ledger/journal';
import { postJournal } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import type { SuspenseItemRow } from './tables';

export function createItemNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `Suspense item "${id}" does not exist`);
}

export async function lockHeldItem(
  database: Database,
  id: string,
): Promise<SuspenseItemRow> {
  const item = await database
    .selectFrom('suspenseItems')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createItemNotFoundError(id));
  if (item.status !== 'held') {
    throw new ApiError('conflict', 'This money is no longer held');
  }
  return { ...item, amount: toAmountString(item.amount, item.currency) };
}

export async function updateItem(
  database: Database,
  id: string,
  changes: Partial<SuspenseItemRow>,
): Promise<void> {
  await database
    .updateTable('suspenseItems')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

/** Moves a locked item's amount out of suspense, by default back to its rail's account. */
export async function closeItem(
  ledger: Ledger,
  { id, rail, currency, amount }: SuspenseItemRow,
  status: SuspenseStatus,
  to: Movement['to'] = `rail:${rail}`,
): Promise<void> {
  await postJournal(ledger, { from: 'suspense', to, currency, amount });
  await updateItem(ledger.database, id, { status, resolvedAt: ledger.now });
}
