import type { Page } from '@orilla/contract/common';
import type {
  PhotoPaths,
  Recovery,
  RecoveryQuery,
  RecoverySummary,
} from '@orilla/contract/staff/recoveries';
import type { ServerContext } from '../context';
import { filterInIndexOrder } from '../database/filterInIndexOrder';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import { getImagePath } from '../identityImages/imageStorage';
import { countRows } from '../overview/countRows';
import {
  createNotFoundError,
  findFirstCheck,
  type ImageIds,
} from './recoveryRecords';
import type { RecoveryRow } from './tables';

function selectRecoveries(database: Database) {
  return database
    .selectFrom('recoveries')
    .leftJoin('profiles', 'profiles.id', 'recoveries.profileId')
    .selectAll('recoveries')
    .select('profiles.fullName as holderName');
}

function toSummary(
  row: RecoveryRow & { holderName: string | null },
): RecoverySummary {
  return {
    id: row.id,
    profileId: row.profileId,
    holderName: row.holderName,
    accountEmail: row.accountEmail,
    status: row.status,
    firstApproverId: row.firstApproverId,
    effectiveAt: row.effectiveAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

function toPhotoPaths({
  passportImageId,
  selfieImageId,
}: ImageIds): PhotoPaths {
  return {
    passport: getImagePath(passportImageId),
    selfie: getImagePath(selfieImageId),
  };
}

export async function listRecoveries(
  database: Database,
  { status, ...pageQuery }: RecoveryQuery,
): Promise<Page<RecoverySummary>> {
  const query = selectRecoveries(database);
  const direction = status === 'pending' ? 'asc' : 'desc';
  const page = await selectPageById(
    filterInIndexOrder(query, 'recoveries.status', status, direction),
    'recoveries.id',
    pageQuery,
    direction,
  );
  return mapPage(page, toSummary);
}

export async function getRecovery(
  database: Database,
  id: string,
): Promise<Recovery> {
  const row = await selectRecoveries(database)
    .where('recoveries.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
  const firstCheck = await findFirstCheck(database, row.profileId);
  const refusedRequests = database
    .selectFrom('recoveries')
    .where('profileId', '=', row.profileId)
    .where('id', '<>', id)
    .where('status', 'in', ['rejected', 'cancelled']);
  return {
    ...toSummary(row),
    email: row.email,
    phone: row.phone,
    photos: toPhotoPaths(row),
    firstCheckPhotos: firstCheck ? toPhotoPaths(firstCheck) : null,
    refusedRequestCount: await countRows(database, refusedRequests),
  };
}

export function countPendingRecoveries({
  database,
}: ServerContext): Promise<number> {
  return countRows(
    database,
    database.selectFrom('recoveries').where('status', '=', 'pending'),
  );
}
