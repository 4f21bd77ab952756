import type { Page } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import type { KycCheckQuery, StaffKycCheck } from '@orilla/contract/staff/kyc';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { filterInIndexOrder } from '../database/filterInIndexOrder';
import { mapPage, selectPageById } from '../database/pagination';
import { toKycCheck } from './toKycCheck';

export async function listChecks(
  { database, clock }: ServerContext,
  { id, status, profileId, ...pageQuery }: KycCheckQuery & { id?: string },
): Promise<Page<StaffKycCheck>> {
  const reviewerId = sql<string>`coalesce(
    reviewed_by, case when claimed_until > ${clock.now()} then claimed_by end
  )`;
  const query = database
    .selectFrom('kycChecks')
    .innerJoin('profiles', 'profiles.id', 'kycChecks.profileId')
    .leftJoin('staffMembers', join =>
      join.on('staffMembers.id', '=', reviewerId),
    )
    .selectAll('kycChecks')
    .select([
      'profiles.fullName as holderName',
      'staffMembers.id as reviewerId',
      'staffMembers.fullName as reviewerName',
    ])
    .where(builder =>
      builder.and({
        'kycChecks.id': id,
        'kycChecks.profileId': profileId,
      }),
    );
  const direction = status === 'pending' ? 'asc' : 'desc';
  const page = await selectPageById(
    filterInIndexOrder(query, 'kycChecks.status', status, direction),
    'kycChecks.id',
    pageQuery,
    direction,
  );
  return mapPage(page, row => ({
    ...toKycCheck(row),
    holderName: row.holderName,
    reviewerId: row.reviewerId,
    reviewerName: row.reviewerName,
  }));
}

export async function getCheck(
  context: ServerContext,
  id: string,
): Promise<StaffKycCheck> {
  const [check] = (await listChecks(context, { id, limit: 1 })).items;
  if (!check) {
    throw new ApiError('not_found', `Identity check "${id}" does not exist`);
  }
  return check;
}
