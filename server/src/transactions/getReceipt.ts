import { ApiError } from '@orilla/contract/errors';
import type { Receipt } from '@orilla/contract/transactions';
import { getBillSection } from '../bills/getBillSection';
import { getCardPaymentSection } from '../cardPayments/readPayments';
import type { Database } from '../database/tables';
import { getConversionSection } from '../exchange/getConversionSection';
import { getInstantTransferSection } from '../instantTransfers/getInstantTransferSection';
import type { TransactionRow } from '../ledger/tables';
import { getProgressSection } from '../outgoing/getProgressSection';
import { getBeneficiarySection } from '../payouts/getBeneficiarySection';
import { getTopupSection } from '../topups/getTopupSection';
import { getTrackingSection } from '../tracking/trackingLinks';
import { toTransaction } from './toTransaction';

/** Returns the fields that a feature adds to the receipt, or undefined if it has none. */
type SectionLoader = (
  database: Database,
  transaction: TransactionRow,
) => Promise<Partial<Receipt> | undefined>;

const SECTION_LOADERS: SectionLoader[] = [
  getProgressSection,
  getConversionSection,
  getBeneficiarySection,
  getBillSection,
  getTopupSection,
  getCardPaymentSection,
  getInstantTransferSection,
  getTrackingSection,
];

export async function getReceipt(
  database: Database,
  profileId: string,
  id: string,
): Promise<Receipt> {
  const row = await database
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .where('profileId', '=', profileId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Transaction "${id}" does not exist`),
    );
  const receipt: Receipt = {
    ...toTransaction(row),
    submittedAt: null,
    expectedAt: null,
    updatedAt: row.updatedAt.toISOString(),
  };
  const sections = await Promise.all(
    SECTION_LOADERS.map(loadSection => loadSection(database, row)),
  );
  return Object.assign(receipt, ...sections);
}
