import { buffer } from 'node:stream/consumers';
import { emptySchema } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import { addYears, subYears } from 'date-fns';
import { recordAudit, type Actor } from '../audit/recordAudit';
import type { TransactionContext } from '../database/withTransaction';
import {
  decryptBytes,
  encryptBytes,
  type EncryptionScope,
} from '../encryption/encryption';
import type { Job } from '../jobs/job';
import { streamIdentityArchive } from './archives';

export const purgeSealedRecordsJob: Job = {
  name: 'purge_sealed_records',
  payloadSchema: emptySchema,
  schedule: '53 3 * * *',
};

function getEncryptionScope(profileId: string): EncryptionScope {
  return { purpose: 'sealed-record', recordId: profileId };
}

export async function sealIdentityRecord(
  context: TransactionContext,
  profileId: string,
): Promise<void> {
  const { database, settings, clock } = context;
  const encryptedArchive = encryptBytes(
    settings,
    getEncryptionScope(profileId),
    await buffer(streamIdentityArchive(context, profileId)),
  );
  await database
    .insertInto('sealedRecords')
    .values({ profileId, encryptedArchive, sealedAt: clock.now() })
    .execute();
}

/** Returns when the holder's sealed record is purged, or undefined if there is none. */
export async function findPurgeDate(
  { database, settings }: TransactionContext,
  profileId: string,
): Promise<Date | undefined> {
  const record = await database
    .selectFrom('sealedRecords')
    .select('sealedAt')
    .where('profileId', '=', profileId)
    .executeTakeFirst();
  return record && addYears(record.sealedAt, settings.RETENTION_YEARS);
}

/** Records the access in the audit log, then returns the ZIP. */
export async function openSealedRecord(
  context: TransactionContext,
  actor: Actor,
  profileId: string,
): Promise<Buffer> {
  const { encryptedArchive } = await context.database
    .selectFrom('sealedRecords')
    .select('encryptedArchive')
    .where('profileId', '=', profileId)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('not_found', `Holder "${profileId}" has no sealed record`),
    );
  await recordAudit(context, actor, {
    action: 'sealed_record_opened',
    profileId,
  });
  return decryptBytes(
    context.settings,
    getEncryptionScope(profileId),
    encryptedArchive,
  );
}

export async function purgeSealedRecords({
  database,
  clock,
  settings,
}: TransactionContext): Promise<void> {
  await database
    .deleteFrom('sealedRecords')
    .where('sealedAt', '<=', subYears(clock.now(), settings.RETENTION_YEARS))
    .execute();
}
