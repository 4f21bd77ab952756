import { NIL as NIL_UUID } from 'uuid';
import type { Database } from '../database/tables';
import type { TransactionContext } from '../database/withTransaction';
import { readImage } from '../identityImages/imageStorage';
import { TABLE_POLICIES } from './personalData';
import { streamZip, type ZipEntry } from './streamZip';
import { toUntypedDatabase, type UntypedPolicy } from './TablePolicy';

export const ROWS_PER_PAGE = 500;

/** One query for each page, so that a slow client holds no database connection. */
async function* readPages(
  database: Database,
  profileId: string,
  table: string,
  { exported = [], ownerColumn = 'profileId' }: UntypedPolicy,
): AsyncGenerator<object[]> {
  const query = toUntypedDatabase(database)
    .selectFrom(table)
    .select(exported)
    .where(ownerColumn, '=', profileId);
  if (!exported.includes('id')) {
    yield await query.execute();
    return;
  }
  let lastId: unknown = NIL_UUID;
  while (lastId) {
    const rows = await query
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(ROWS_PER_PAGE)
      .execute();
    yield rows;
    lastId = rows[ROWS_PER_PAGE - 1]?.id;
  }
}

/** Writes one row on each line. */
async function* streamJsonArray(
  pages: AsyncIterable<object[]>,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const rows of pages) {
    if (rows.length > 0) {
      yield separator + rows.map(row => `\n${JSON.stringify(row)}`).join(',');
      separator = ',';
    }
  }
  yield '\n]\n';
}

async function* listEntries(
  context: TransactionContext,
  profileId: string,
  policies: typeof TABLE_POLICIES,
): AsyncGenerator<ZipEntry> {
  const { database } = context;
  for (const [table, policy] of policies) {
    const pages = readPages(database, profileId, table, policy);
    yield { path: `${table}.json`, content: streamJsonArray(pages) };
  }
  const checks = await database
    .selectFrom('kycChecks')
    .select(['passportImageId', 'selfieImageId'])
    .where('profileId', '=', profileId)
    .execute();
  for (const imageId of checks.flatMap(check => Object.values(check))) {
    const { jpeg } = await readImage(context, imageId);
    yield { path: `photos/${imageId}.jpg`, content: [jpeg] };
  }
}

/** A ZIP of everything that the holder may download. */
export function streamExportArchive(
  context: TransactionContext,
  profileId: string,
): AsyncIterable<Uint8Array> {
  const policies = TABLE_POLICIES.filter(([, policy]) => policy.exported);
  return streamZip(listEntries(context, profileId, policies));
}

/** A ZIP of the holder's identity record. */
export function streamIdentityArchive(
  context: TransactionContext,
  profileId: string,
): AsyncIterable<Uint8Array> {
  const policies = TABLE_POLICIES.filter(([, policy]) => policy.isSealed);
  return streamZip(listEntries(context, profileId, policies));
}
