import type { Page } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import type { BankFile, BankFileQuery } from '@orilla/contract/staff/bankFiles';
import { sql, type InferResult } from 'kysely';
import { isPendingAt } from '../../../approvals/listApprovals';
import type { ServerContext } from '../../../context';
import { mapPage, selectPageById } from '../../../database/pagination';
import { countRows } from '../../../overview/countRows';
import { toReference } from '../../../transactions/reference';

const NEEDS_REVIEW = sql<boolean>`(problem is not null and reviewed_at is null)`;

function selectFiles({ database, clock }: ServerContext) {
  return database
    .selectFrom('bankFiles')
    .leftJoin('approvals', 'approvals.id', 'bankFiles.approvalId')
    .leftJoin('staffMembers', 'staffMembers.id', 'approvals.requesterId')
    .select([
      'bankFiles.id',
      'bankFiles.name',
      'bankFiles.messageType',
      'bankFiles.status',
      'bankFiles.result',
      'bankFiles.problem',
      'bankFiles.createdAt',
      'staffMembers.fullName as uploaderName',
      NEEDS_REVIEW.as('needsReview'),
      sql<boolean>`content is not null`.as('isDownloadable'),
      isPendingAt(clock.now()).as('isApprovalPending'),
    ]);
}

function toBankFile(
  row: InferResult<ReturnType<typeof selectFiles>>[number],
): BankFile {
  const isNotApproved =
    row.status === 'awaiting_approval' && !row.isApprovalPending;
  return {
    ...row,
    reference: toReference(row.id),
    status: isNotApproved ? 'not_approved' : row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listFiles(
  context: ServerContext,
  { needsReview, ...pageQuery }: BankFileQuery,
): Promise<Page<BankFile>> {
  const allFiles = selectFiles(context);
  const page = await selectPageById(
    needsReview ? allFiles.where(NEEDS_REVIEW) : allFiles,
    'bankFiles.id',
    pageQuery,
  );
  return mapPage(page, toBankFile);
}

export async function getFile(
  context: ServerContext,
  id: string,
): Promise<BankFile> {
  const row = await selectFiles(context)
    .where('bankFiles.id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Bank file "${id}" does not exist`),
    );
  return toBankFile(row);
}

export function countFilesToReview({
  database,
}: ServerContext): Promise<number> {
  return countRows(
    database,
    database.selectFrom('bankFiles').where(NEEDS_REVIEW),
  );
}
