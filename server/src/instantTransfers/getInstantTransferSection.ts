import type { Receipt } from '@orilla/contract/transactions';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';

export async function getInstantTransferSection(
  database: Database,
  { id, type }: TransactionRow,
): Promise<Pick<Receipt, 'instantTransfer'> | undefined> {
  if (type !== 'transfer_out') {
    return undefined;
  }
  const credit = await database
    .selectFrom('instantTransfers')
    .innerJoin('transactions', 'transactions.id', 'creditTransactionId')
    .select('completedAt')
    .where('instantTransfers.id', '=', id)
    .executeTakeFirst();
  return (
    credit && {
      instantTransfer: {
        creditedAt: credit.completedAt?.toISOString() ?? null,
      },
    }
  );
}
