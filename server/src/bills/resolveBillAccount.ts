import { normalizeCustomerRef } from '@orilla/contract/billers';
import type { BillAccount } from '@orilla/contract/bills';
import { ApiError } from '@orilla/contract/errors';
import type { BillerRow } from '../billers/tables';
import type { Database } from '../database/tables';

export interface ResolvedBillAccount {
  biller: BillerRow;
  customerRef: string;
}

/** Loads a listed biller and normalises the reference to its format. */
export async function resolveBillAccount(
  database: Database,
  account: BillAccount,
): Promise<ResolvedBillAccount> {
  const { billerId } = account;
  const biller = await database
    .selectFrom('billers')
    .selectAll()
    .where('id', '=', billerId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Biller "${billerId}" does not exist`),
    );
  if (biller.rank === null) {
    throw new ApiError(
      'biller_delisted',
      `Biller "${billerId}" is no longer in the catalogue`,
    );
  }
  const { referenceFormat } = biller;
  const customerRef = normalizeCustomerRef(
    account.customerRef,
    referenceFormat,
  );
  if (customerRef === null) {
    throw new ApiError(
      'customer_ref_invalid',
      '"customerRef" does not fit the "referenceFormat" of the biller',
      { referenceFormat },
    );
  }
  return { biller, customerRef };
}
