import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../database/tables';

export async function assertHolderExists(
  database: Database,
  profileId: string,
): Promise<void> {
  await database
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', profileId)
    .where('erasedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Holder "${profileId}" does not exist`),
    );
}
