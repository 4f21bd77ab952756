import { ApiError } from '@orilla/contract/errors';
import { buildPath } from '@orilla/contract/route';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import { uuidv7 } from 'uuidv7';
import { recordAudit, type Actor } from '../audit/recordAudit';
import type { TransactionContext } from '../database/withTransaction';
import {
  decryptBytes,
  encryptBytes,
  type EncryptionScope,
} from '../encryption/encryption';

function getEncryptionScope(imageId: string): EncryptionScope {
  return { purpose: 'identity-image', recordId: imageId };
}

export function getImagePath(id: string): string {
  return buildPath(staffKycRoutes.getImage, { id });
}

/** Stores a result of `normalizePhotos`, encrypted, and returns its id. */
export async function storeImage(
  { database, clock, settings }: TransactionContext,
  profileId: string | null,
  jpeg: Buffer,
): Promise<string> {
  const id = uuidv7();
  const encryptedJpeg = encryptBytes(settings, getEncryptionScope(id), jpeg);
  await database
    .insertInto('identityImages')
    .values({ id, profileId, encryptedJpeg, createdAt: clock.now() })
    .execute();
  return id;
}

export async function readImage(
  { database, settings }: TransactionContext,
  id: string,
): Promise<{ profileId: string | null; jpeg: Buffer }> {
  const { profileId, encryptedJpeg } = await database
    .selectFrom('identityImages')
    .select(['profileId', 'encryptedJpeg'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Image "${id}" does not exist`),
    );
  const jpeg = decryptBytes(settings, getEncryptionScope(id), encryptedJpeg);
  return { profileId, jpeg };
}

/** Records the view in the audit log, then returns the JPEG. */
export async function viewImage(
  context: TransactionContext,
  actor: Actor,
  id: string,
): Promise<Buffer> {
  const { profileId, jpeg } = await readImage(context, id);
  await recordAudit(context, actor, {
    action: 'identity_image_viewed',
    profileId,
    targetId: id,
  });
  return jpeg;
}
