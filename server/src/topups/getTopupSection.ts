import type { Receipt } from '@orilla/contract/transactions';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';

export async function getTopupSection(
  database: Database,
  { id, type }: TransactionRow,
): Promise<Pick<Receipt, 'topup'> | undefined> {
  if (type !== 'topup') {
    return undefined;
  }
  const topup = await database
    .selectFrom('topups')
    .select(['phone', 'carrier'])
    .where('id', '=', id)
    .executeTakeFirst();
  return { topup };
}
