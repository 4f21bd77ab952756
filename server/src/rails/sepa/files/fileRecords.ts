import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../../../database/tables';
import type { TransactionContext } from '../../../database/withTransaction';
import { decryptBytes, encryptBytes } from '../../../encryption/encryption';
import type { BankFileRow } from '../tables';

const PURPOSE = 'bank-file';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/** `content` is the plain file. */
type NewBankFile = Pick<BankFileRow, 'id' | 'name' | 'status'> &
  Partial<BankFileRow>;

export async function insertFile(
  { database, settings, clock }: TransactionContext,
  { content, ...file }: NewBankFile,
): Promise<void> {
  const scope = { purpose: PURPOSE, recordId: file.id };
  await database
    .insertInto('bankFiles')
    .values({
      result: { totals: [], outcomeCounts: {} },
      ...file,
      content:
        content && encryptBytes(settings, scope, await compress(content)),
      createdAt: clock.now(),
    })
    .execute();
}

export async function readFileContent(
  { database, settings }: TransactionContext,
  id: string,
): Promise<Buffer> {
  const file = await database
    .selectFrom('bankFiles')
    .select('content')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!file?.content) {
    throw new ApiError('not_found', `Bank file "${id}" has no stored content`);
  }
  const scope = { purpose: PURPOSE, recordId: id };
  return decompress(decryptBytes(settings, scope, file.content));
}

export async function updateFile(
  database: Database,
  id: string,
  changes: Partial<Omit<BankFileRow, 'content'>>,
): Promise<void> {
  await database
    .updateTable('bankFiles')
    .set(changes)
    .where('id', '=', id)
    .execute();
}
