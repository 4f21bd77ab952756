import type { Receipt } from '@orilla/contract/transactions';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { findRecipients } from '../usernames/recipients';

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
    .select(['completedAt', 'usernameId'])
    .where('instantTransfers.id', '=', id)
    .executeTakeFirst();
  if (!credit) {
    return undefined;
  }
  const [match] = await findRecipients(database, 'id', [credit.usernameId]);
  return {
    instantTransfer: {
      creditedAt: credit.completedAt?.toISOString() ?? null,
      recipient: match?.recipient,
    },
  };
}
