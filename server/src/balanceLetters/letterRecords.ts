import type { BalanceLetter } from '@orilla/contract/balanceLetters';
import type { Page, PageQuery } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import type { SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database, Tables } from '../database/tables';
import { buildLinkUrl } from '../publicPages/linkTokens';
import type { Settings } from '../settings';
import { toReference } from '../transactions/reference';
import type { BalanceLetterRow } from './tables';

export const LETTER_PAGE_PATH = '/letters';

export function toBalanceLetter(
  settings: Settings,
  row: BalanceLetterRow,
): BalanceLetter {
  return {
    id: row.id,
    reference: toReference(row.id),
    locale: row.locale,
    url: buildLinkUrl(settings, LETTER_PAGE_PATH, row.id),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

function selectValidLetters({
  database,
  clock,
}: ServerContext): SelectQueryBuilder<
  Tables,
  'balanceLetters',
  BalanceLetterRow
> {
  return database
    .selectFrom('balanceLetters')
    .selectAll()
    .where('expiresAt', '>', clock.now());
}

export async function listLetters(
  context: ServerContext,
  profileId: string,
  query: PageQuery,
): Promise<Page<BalanceLetter>> {
  const page = await selectPageById(
    selectValidLetters(context).where('profileId', '=', profileId),
    'id',
    query,
  );
  return mapPage(page, row => toBalanceLetter(context.settings, row));
}

export function getLetterRow(
  context: ServerContext,
  profileId: string,
  id: string,
): Promise<BalanceLetterRow> {
  return selectValidLetters(context)
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'The balance letter does not exist'),
    );
}

export function findLetterByTokenHash(
  context: ServerContext,
  tokenHash: Buffer,
): Promise<BalanceLetterRow | undefined> {
  return selectValidLetters(context)
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

/** Revokes the letter with `id`, or without it every letter of the holder. */
export async function revokeLetters(
  database: Database,
  filter: { profileId: string; id?: string },
): Promise<void> {
  await database
    .deleteFrom('balanceLetters')
    .where(({ and }) => and(filter))
    .execute();
}
