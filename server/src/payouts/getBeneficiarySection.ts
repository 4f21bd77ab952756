import type { Receipt } from '@orilla/contract/transactions';
import { BENEFICIARY_COLUMNS } from '../beneficiaries/tables';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';

export async function getBeneficiarySection(
  database: Database,
  { id, counterparty }: TransactionRow,
): Promise<Pick<Receipt, 'beneficiary'> | undefined> {
  const beneficiaryId = database
    .selectFrom('payouts')
    .select('beneficiaryId')
    .where('id', '=', id);
  const beneficiary = await database
    .selectFrom('beneficiaries')
    .select(BENEFICIARY_COLUMNS)
    .where('id', '=', beneficiaryId)
    .executeTakeFirst();
  return (
    beneficiary && {
      beneficiary: { ...beneficiary, name: counterparty ?? beneficiary.name },
    }
  );
}
