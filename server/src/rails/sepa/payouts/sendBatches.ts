import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/tables';
import type { BankSession } from '../BankServer';
import { readFileContent, updateFile } from '../files/fileRecords';
import type { BankFileRow } from '../tables';

type Batch = Pick<BankFileRow, 'id' | 'name'>;

async function hasSettledPayment(
  database: Database,
  batchId: string,
): Promise<boolean> {
  const settledPayment = await database
    .selectFrom('sepaPayouts')
    .innerJoin('transactions', 'transactions.id', 'sepaPayouts.id')
    .select('transactions.id')
    .where('batchId', '=', batchId)
    .where('transactions.status', '!=', 'pending')
    .limit(1)
    .executeTakeFirst();
  return settledPayment !== undefined;
}

/** Returns true for exactly one caller, which alone may give the file its final name. */
async function claimBatch(
  database: Database,
  batchId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('bankFiles')
    .set({ status: 'unconfirmed' })
    .where('id', '=', batchId)
    .where('status', '=', 'ready')
    .executeTakeFirst();
  return numUpdatedRows === 1n;
}

/** Records that the bank has the batch, as a rename or any report about its payments proves. */
export async function confirmBatch(
  database: Database,
  batchId: string,
): Promise<void> {
  await database
    .updateTable('bankFiles')
    .set({ status: 'sent', problem: null })
    .where('id', '=', batchId)
    .where('status', 'in', ['ready', 'unconfirmed'])
    .execute();
}

/** The upload can be repeated, since the bank ignores its name. The rename is attempted once. */
async function sendBatch(
  context: ServerContext,
  session: BankSession,
  { id, name }: Batch,
): Promise<void> {
  const { database } = context;
  const temporaryName = `.${randomUUID()}.part`;
  await session.upload(temporaryName, await readFileContent(context, id));
  if (!(await claimBatch(database, id))) {
    return;
  }
  if (await hasSettledPayment(database, id)) {
    return updateFile(database, id, {
      problem:
        'The file was withheld, because one of its payments was settled first. Check with the bank, then settle the others by hand.',
    });
  }
  try {
    await session.rename(temporaryName, name);
  } catch (error) {
    await updateFile(database, id, {
      problem:
        'The bank may or may not have received the file, so it is not sent again. If no reply arrives, ask the bank.',
    });
    throw error;
  }
  await confirmBatch(database, id);
}

export async function sendBatches(
  context: ServerContext,
  session: BankSession,
): Promise<void> {
  const batches = await context.database
    .selectFrom('bankFiles')
    .select(['id', 'name'])
    .where('status', '=', 'ready')
    .orderBy('id')
    .execute();
  for (const batch of batches) {
    await sendBatch(context, session, batch);
  }
}
