import type { Receipt } from '@orilla/contract/transactions';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';

export async function getBillSection(
  database: Database,
  { id, type }: TransactionRow,
): Promise<Pick<Receipt, 'bill'> | undefined> {
  if (type !== 'bill') {
    return undefined;
  }
  const row = await database
    .selectFrom('billPayments')
    .innerJoin('billers', 'billers.id', 'billPayments.billerId')
    .selectAll('billers')
    .select(['customerRef', 'invoiceNumber'])
    .where('billPayments.id', '=', id)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { customerRef, invoiceNumber, ...biller } = row;
  return { bill: { biller, customerRef, invoiceNumber } };
}
