import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../../../server/src/database/tables';

export async function getProfileId(
  database: Database,
  email: string,
): Promise<string> {
  const { id } = await database
    .selectFrom('profiles')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No holder has the address ${email}`),
    );
  return id;
}
