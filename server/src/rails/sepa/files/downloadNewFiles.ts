import {
  MAX_BANK_FILE_BYTES,
  MAX_BANK_FILE_MEGABYTES,
} from '@orilla/contract/staff/bankFiles';
import { sql } from 'kysely';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../../../context';
import { withTransaction } from '../../../database/withTransaction';
import type { BankSession, RemoteFile } from '../BankServer';
import { insertFile } from './fileRecords';
import { enqueueImport } from './importFile';

const TEMPORARY_NAME_PATTERN = /^\.|\.(part|filepart|tmp)$/i;

function getRemoteVersion({ name, size, modifyTime }: RemoteFile): string {
  return `${name}/${size}/${modifyTime}`;
}

async function downloadFile(
  context: ServerContext,
  session: BankSession,
  remoteFile: RemoteFile,
): Promise<void> {
  const { name, size } = remoteFile;
  const file = {
    id: uuidv7(),
    name,
    remoteVersion: getRemoteVersion(remoteFile),
  };
  if (size > MAX_BANK_FILE_BYTES) {
    return insertFile(context, {
      ...file,
      status: 'refused',
      problem: `The file is larger than ${MAX_BANK_FILE_MEGABYTES} MB. Ask the bank to send it in pages.`,
    });
  }
  const content = await session.download(name);
  await withTransaction(context, async transaction => {
    await insertFile(transaction, { ...file, status: 'queued', content });
    await enqueueImport(transaction.database, file.id);
  });
}

/** Deletes nothing on the bank's server, so a restored database fetches what it has missed. */
export async function downloadNewFiles(
  context: ServerContext,
  session: BankSession,
): Promise<void> {
  const remoteFiles = (await session.listFiles())
    .filter(({ name, size }) => size > 0 && !TEMPORARY_NAME_PATTERN.test(name))
    .sort((first, second) => first.modifyTime - second.modifyTime);
  const storedFiles = await context.database
    .selectFrom('bankFiles')
    .select('remoteVersion')
    .where(
      'remoteVersion',
      '=',
      sql<string>`any(${remoteFiles.map(getRemoteVersion)})`,
    )
    .execute();
  const storedVersions = new Set(storedFiles.map(file => file.remoteVersion));
  for (const remoteFile of remoteFiles) {
    if (!storedVersions.has(getRemoteVersion(remoteFile))) {
      await downloadFile(context, session, remoteFile);
    }
  }
}
