import {
  MAX_SAVED_BILLS,
  type BillAccount,
  type SavedBill,
} from '@orilla/contract/bills';
import { ApiError } from '@orilla/contract/errors';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';
import {
  resolveBillAccount,
  type ResolvedBillAccount,
} from './resolveBillAccount';

export async function listSavedBills(
  database: Database,
  profileId: string,
): Promise<SavedBill[]> {
  const rows = await database
    .selectFrom('savedBills')
    .innerJoin('billers', 'billers.id', 'savedBills.billerId')
    .selectAll('billers')
    .select(({ selectFrom }) => [
      'savedBills.id as savedBillId',
      'customerRef',
      'nickname',
      selectFrom('billPayments')
        .select('amount')
        .where('billPayments.profileId', '=', profileId)
        .whereRef('billPayments.billerId', '=', 'savedBills.billerId')
        .whereRef('billPayments.customerRef', '=', 'savedBills.customerRef')
        .where('isVoided', '=', false)
        .orderBy('billPayments.id', 'desc')
        .limit(1)
        .as('lastAmount'),
    ])
    .where('profileId', '=', profileId)
    .orderBy('savedBills.id')
    .execute();
  return rows.map(
    ({ savedBillId, customerRef, nickname, lastAmount, ...biller }) => ({
      id: savedBillId,
      biller,
      customerRef,
      nickname,
      lastAmount,
    }),
  );
}

export async function getSavedBill(
  database: Database,
  profileId: string,
  id: string,
): Promise<SavedBill> {
  const savedBills = await listSavedBills(database, profileId);
  const savedBill = savedBills.find(candidate => candidate.id === id);
  if (!savedBill) {
    throw new ApiError('not_found', `Saved bill "${id}" does not exist`);
  }
  return savedBill;
}

export function findSavedBillRow(
  database: Database,
  profileId: string,
  { biller, customerRef }: ResolvedBillAccount,
): Promise<Pick<SavedBill, 'id' | 'nickname'> | undefined> {
  return database
    .selectFrom('savedBills')
    .select(['id', 'nickname'])
    .where('profileId', '=', profileId)
    .where('billerId', '=', biller.id)
    .where('customerRef', '=', customerRef)
    .executeTakeFirst();
}

export async function renameSavedBill(
  database: Database,
  profileId: string,
  { id, nickname }: Pick<SavedBill, 'id' | 'nickname'>,
): Promise<SavedBill> {
  await database
    .updateTable('savedBills')
    .set({ nickname })
    .where('id', '=', id)
    .where('profileId', '=', profileId)
    .execute();
  return getSavedBill(database, profileId, id);
}

/** Saving a bill again keeps its nickname, unless `request` has a new one. */
export async function saveBill(
  { database }: Ledger,
  profileId: string,
  request: BillAccount & { nickname?: string | null },
): Promise<SavedBill> {
  const { billerId, nickname } = request;
  const account = await resolveBillAccount(database, request);
  const existingRow = await findSavedBillRow(database, profileId, account);
  if (existingRow) {
    return renameSavedBill(database, profileId, {
      id: existingRow.id,
      nickname: nickname ?? existingRow.nickname,
    });
  }

  const savedBills = await listSavedBills(database, profileId);
  if (savedBills.length >= MAX_SAVED_BILLS) {
    throw new ApiError(
      'saved_bill_limit_reached',
      `At most ${MAX_SAVED_BILLS} bills can be saved`,
    );
  }
  const id = uuidv7();
  const { customerRef } = account;
  await database
    .insertInto('savedBills')
    .values({ id, profileId, billerId, customerRef, nickname })
    .execute();
  return getSavedBill(database, profileId, id);
}

export async function deleteSavedBill(
  database: Database,
  profileId: string,
  id: string,
): Promise<void> {
  await getSavedBill(database, profileId, id);
  await database.deleteFrom('savedBills').where('id', '=', id).execute();
}
