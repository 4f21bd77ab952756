import type { Receipt } from '@orilla/contract/transactions';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { toConversion } from './toConversion';

export async function getConversionSection(
  database: Database,
  { exchangeId }: TransactionRow,
): Promise<Pick<Receipt, 'conversion'> | undefined> {
  if (!exchangeId) {
    return undefined;
  }
  const exchange = await database
    .selectFrom('exchanges')
    .selectAll()
    .where('id', '=', exchangeId)
    .executeTakeFirstOrThrow();
  return { conversion: toConversion(exchange) };
}
