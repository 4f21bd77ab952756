import type { Page } from '@orilla/contract/common';
import type { Approval, ApprovalQuery } from '@orilla/contract/staff/approvals';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import { countRows } from '../overview/countRows';
import { getApprovalKind } from './kinds';

export function isPendingAt(now: Date): RawBuilder<boolean> {
  return sql`(approvals.decision is null and approvals.expires_at > ${now})`;
}

export async function listApprovals(
  { database, clock }: ServerContext,
  { state, ...pageQuery }: ApprovalQuery,
): Promise<Page<Approval>> {
  const isPending = isPendingAt(clock.now());
  const query = database
    .selectFrom('approvals')
    .innerJoin('staffMembers as requester', 'requester.id', 'requesterId')
    .leftJoin('staffMembers as decider', 'decider.id', 'deciderId')
    .leftJoin('profiles', 'profiles.id', 'profileId')
    .selectAll('approvals')
    .select([
      'requester.fullName as requesterName',
      'decider.fullName as deciderName',
      'profiles.fullName as holderName',
    ])
    .where(({ not }) => (state === 'pending' ? isPending : not(isPending)));
  const page = await selectPageById(query, 'approvals.id', pageQuery);
  return mapPage(page, row => ({
    ...row,
    summary: getApprovalKind(row.kind).getSummary(row.payload),
    status: state === 'pending' ? state : (row.decision ?? 'expired'),
    createdAt: row.createdAt.toISOString(),
  }));
}

export function countPendingApprovals({
  database,
  clock,
}: ServerContext): Promise<number> {
  return countRows(
    database,
    database.selectFrom('approvals').where(isPendingAt(clock.now())),
  );
}
