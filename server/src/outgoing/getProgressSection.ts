import type { Receipt } from '@orilla/contract/transactions';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';

export async function getProgressSection(
  database: Database,
  { id }: TransactionRow,
): Promise<Pick<Receipt, 'submittedAt' | 'expectedAt'> | undefined> {
  const payment = await database
    .selectFrom('outgoingPayments')
    .select(['submittedAt', 'expectedAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  return (
    payment && {
      submittedAt: payment.submittedAt?.toISOString() ?? null,
      expectedAt: payment.expectedAt.toISOString(),
    }
  );
}
